import {
  type ParsedInput,
  type Route,
  type RouteName,
  type RouteOutput,
  ROUTES,
  type Routes,
} from '@kikir/common';
import type { Express, Request } from 'express';
import type { ServerContext } from '../context';
import { authorizeRequest } from '../middleware/authorize';
import {
  type BodyReader,
  parseInput,
  readJsonBody,
} from '../middleware/parseInput';
import type { Session } from '../services/auth/sessions';

interface RouteCall<Name extends RouteName> {
  input: ParsedInput<Name>;
  session: Routes[Name]['access'] extends 'public' ? null : Session;
  request: Request;
}

export interface ApiRouter {
  /** Serves the named route of the contract, with the access rule and validation that it declares. */
  handle<Name extends RouteName>(
    name: Name,
    handler: (
      call: RouteCall<Name>,
    ) => RouteOutput<Name> | Promise<RouteOutput<Name>>,
    readBody?: BodyReader,
  ): void;
}

export function createApiRouter(
  app: Express,
  context: ServerContext,
): ApiRouter {
  return {
    handle(name, handler, readBody = readJsonBody) {
      const route: Route = ROUTES[name];
      app[route.method](route.path, async (request, response) => {
        // Authorization comes first, so that no unauthorized body is buffered.
        const session = await authorizeRequest(context, request, route.access);
        if (route.method !== 'get') {
          await readBody(request, response);
        }
        const input = parseInput(route, request);
        const output = await handler({ input, session, request } as RouteCall<
          typeof name
        >);

        response.setHeader('Cache-Control', 'no-store');
        if (output === undefined) {
          response.status(204).end();
        } else {
          response.json(output);
        }
      });
    },
  };
}

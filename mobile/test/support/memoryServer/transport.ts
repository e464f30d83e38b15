import {
  type ErrorCode,
  type RouteName,
  ROUTES,
  STATUS_BY_ERROR_CODE,
} from '@kikir/common';
import type { InternalAxiosRequestConfig } from 'axios';
import { type MemoryServer, RouteError } from '.';
import { MemorySocket } from './socket';

/** Wraps a request. It can fail or delay, before or after `respond`. */
type Interceptor = (respond: () => unknown) => unknown;

class NetworkError extends Error {}

/** An interceptor that fails as a lost connection does. */
export function failRequest() {
  throw new NetworkError();
}

/** Returns an interceptor that responds with the error `code`. */
export function respondWithError(code: ErrorCode) {
  return () => {
    throw new RouteError(code);
  };
}

/** Reverses `encodeRequest`. */
function decodeRequest({
  method,
  url,
  params,
  data,
}: InternalAxiosRequestConfig) {
  const body =
    typeof data === 'string'
      ? JSON.parse(data)
      : Object.fromEntries(data ?? []);
  for (const [name, route] of Object.entries(ROUTES)) {
    const match = url.match(
      `^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    );
    if (match && route.method === method) {
      return {
        name: name as RouteName,
        input: { ...match.groups, ...params, ...body },
      };
    }
  }
  throw new Error(`No route matches ${method} ${url}`);
}

/** One phone's `Transport` to an in-memory server. */
export function createMemoryTransport(server: MemoryServer) {
  const requests: ReturnType<typeof decodeRequest>[] = [];
  const interceptors: Partial<Record<RouteName, Interceptor>> = {};
  const sockets: MemorySocket[] = [];
  let isReachable = true;

  function checkImage(url: string) {
    const meme = server.records.memes.find(({ imageUrl }) => imageUrl === url);
    if (meme?.status !== 'live') {
      throw new RouteError('not_found');
    }
  }

  function sendRequest(config: InternalAxiosRequestConfig) {
    if (!isReachable) {
      throw new NetworkError();
    }
    if (config.method === 'head') {
      return checkImage(config.url);
    }
    const { name, input } = decodeRequest(config);
    requests.push({ name, input });
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const respond = () => server.handleRequest(name, input, token);
    return interceptors[name] ? interceptors[name](respond) : respond();
  }

  return {
    interceptors,

    async httpAdapter(config: InternalAxiosRequestConfig) {
      try {
        const data = await sendRequest(config);
        return { config, status: data === undefined ? 204 : 200, data };
      } catch (error) {
        if (error instanceof RouteError) {
          const { code, message } = error;
          return {
            config,
            status: STATUS_BY_ERROR_CODE[code],
            data: { error: { code, message } },
          };
        }
        if (!(error instanceof NetworkError)) {
          // The app would report a faulty handler only as "unreachable".
          console.error(error);
        }
        throw error;
      }
    },

    createSocket(_serverUrl: string, token: string) {
      const socket = new MemorySocket(server, token, isReachable);
      sockets.push(socket);
      return socket;
    },

    setReachable(value: boolean) {
      isReachable = value;
      sockets.forEach(socket => socket.setReachable(value));
    },

    /** Lets the server handle requests to `name`, but delays each response until the returned function is called. */
    holdResponses(name: RouteName) {
      const deliveries = [];
      interceptors[name] = respond => {
        const output = respond();
        return new Promise(resolve => deliveries.push(() => resolve(output)));
      };
      return () => deliveries.splice(0).forEach(deliver => deliver());
    },

    /** Returns the input of each request to the route `name`, oldest first. */
    listRequests: (name: RouteName) =>
      requests
        .filter(request => request.name === name)
        .map(({ input }) => input),
  };
}

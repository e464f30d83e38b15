import {
  encodeRequest,
  type ErrorBody,
  type ErrorCode,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  ROUTES,
} from '@kikir/common';

export class ResponseError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly status: number,
    { error }: ErrorBody,
  ) {
    super(error.message);
    this.code = error.code;
    this.retryAfterSeconds = error.retryAfterSeconds;
  }
}

/** A Node client of the API, for sample data, tests and benchmarks. */
export interface ApiClient {
  /** Rejects with a ResponseError on an error status, and with a ZodError if the response violates the contract. */
  call<Name extends RouteName>(
    this: void,
    name: Name,
    input?: RouteInput<Name>,
  ): Promise<RouteOutput<Name>>;
}

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  return {
    async call(name, input) {
      const route = ROUTES[name];
      const {
        method,
        path,
        query = {},
        body,
      } = encodeRequest(route, input ?? {});
      const url = new URL(path, serverUrl);
      for (const [key, value] of Object.entries(query).filter(
        entry => entry[1] !== undefined,
      )) {
        url.searchParams.set(key, String(value));
      }
      const response = await fetch(url, {
        method: method.toUpperCase(),
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
      });
      const payload =
        response.status === 204 ? undefined : await response.json();
      if (!response.ok) {
        throw new ResponseError(response.status, payload as ErrorBody);
      }
      return route.output.parse(payload) as RouteOutput<typeof name>;
    },
  };
}

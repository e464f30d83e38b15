import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type RequestHandler } from 'express';

export interface HttpStandIn {
  url: string;
  /** Every request so far, oldest first. */
  requests: Pick<Request, 'path' | 'query' | 'headers'>[];
  /** Runs `handler` before the routes, to simulate a failure. No argument removes it. */
  setInterceptor(handler?: RequestHandler): void;
  stop(): Promise<void>;
}

/** Serves `routes` on a free loopback port. */
export async function startHttpStandIn(
  routes: RequestHandler,
): Promise<HttpStandIn> {
  const requests: HttpStandIn['requests'] = [];
  let interceptor: RequestHandler | undefined;
  const server = express()
    .use((request, response, next) => {
      const { path, query, headers } = request;
      requests.push({ path, query, headers });
      return interceptor ? interceptor(request, response, next) : next();
    })
    .use(routes)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setInterceptor(handler) {
      interceptor = handler;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

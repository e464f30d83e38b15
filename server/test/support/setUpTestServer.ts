import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from './testServer';

/** Starts a server for the current test file. Call it at the top level. */
export async function setUpTestServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}

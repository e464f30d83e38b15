import { createApiClient } from '@kikir/dev/apiClient';
import { createSandbox } from '@kikir/dev/sandbox';
import { createDevelopmentDependencies } from '@kikir/dev/serverDependencies';
import type { ServerDependencies } from '../../src/dependencies';
import { startServer } from '../../src/server';
import type { Environment } from '../../src/settings';

export interface TestServerOptions {
  environment?: Environment;
  dependencies?: Partial<ServerDependencies>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server, without its job runner, on a database of its own. */
export async function startTestServer({
  environment,
  dependencies,
}: TestServerOptions = {}) {
  const sandbox = await createSandbox();
  const server = await startServer({
    ...createDevelopmentDependencies({
      ...sandbox.environment,
      LOG_LEVEL: 'error',
      ...environment,
    }),
    ...dependencies,
  });
  const url = server.context.settings.publicUrl;

  return {
    url,
    sandbox,
    context: server.context,
    database: server.context.database,
    /** Calls a route without a session. */
    call: createApiClient(url).call,
    async stop() {
      await server.stop();
      await sandbox.destroy();
    },
  };
}

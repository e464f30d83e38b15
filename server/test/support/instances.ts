import { createApiClient } from '@kikir/dev/apiClient';
import { startServerProcess } from '@kikir/dev/serverProcess';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

/** Returns a copy of `user` whose requests go to `serverUrl`. */
export function bindUser(user: TestUser, serverUrl: string) {
  return { ...user, ...createApiClient(serverUrl, user.token) };
}

/** Starts another instance on the database of `server`, as a child process that ends with the current test. */
export async function startInstance({ sandbox, database }: TestServer) {
  const port = await getPort({ host: '127.0.0.1' });
  const applicationName = `instance-${port}`;
  const databaseUrl = new URL(sandbox.environment.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', applicationName);
  const instance = await startServerProcess({
    ...sandbox.environment,
    PORT: String(port),
    DATABASE_URL: databaseUrl.href,
    ACCOUNT_REQUESTS_PER_MINUTE: '1000000',
  });
  onTestFinished(() => instance.stop());

  return {
    ...instance,
    bindUser: (user: TestUser) => bindUser(user, instance.url),
    terminateConnections: () =>
      database.execute(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1`,
        [applicationName],
      ),
  };
}

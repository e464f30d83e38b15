import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from '../assetPaths';
import { ConfigurationError, getErrorMessage } from '../errors';
import type { Logger } from '../logger';
import { runWithAdvisoryLock } from './advisoryLock';

/** Applies pending migrations. Instances that start together take turns. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  try {
    await runWithAdvisoryLock(
      { name: 'migrate', databaseUrl, logger },
      async client => {
        await migrateJobQueue({ connectionString: databaseUrl });
        await runMigrations({
          dbClient: client,
          dir: MIGRATIONS_DIRECTORY,
          migrationsTable: 'migrations',
          direction: 'up',
          singleTransaction: true,
          noLock: true,
          log: message => logger.debug(message),
        });
      },
    );
  } catch (error) {
    throw new ConfigurationError(
      `Cannot migrate the database at DATABASE_URL: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}

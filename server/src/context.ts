import { createDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { ServerDependencies } from './dependencies';
import { createRealtime, type Realtime } from './realtime/realtime';
import { createMailer, type Mailer } from './services/mailer';
import { createRateLimiter, type RateLimiter } from './services/rateLimiter';

/** The long-lived objects that routes, jobs and services share within one process. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  realtime: Realtime;
}

/** Migrates the database, then opens the connections. */
export async function openContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const { settings, logger } = dependencies;
  await migrateDatabase(settings.databaseUrl, logger);
  const database = createDatabase(settings, logger);
  return {
    ...dependencies,
    database,
    mailer: createMailer(settings),
    rateLimiter: createRateLimiter(database, settings),
    realtime: createRealtime(database, logger),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.realtime.close();
  await context.database.close();
}

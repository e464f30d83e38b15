import { createDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { ServerDependencies } from './dependencies';
import { openRealtime, type Realtime } from './realtime/realtime';
import { readSourcesFile } from './services/ingest/sourcesFile';
import {
  type CatalogReplica,
  createCatalogReplica,
} from './services/taste/catalog/catalogReplica';
import { createMailer, type Mailer } from './services/mailer';
import { prepareMediaDirectory } from './services/media/imageFiles';
import {
  createHashIndex,
  type HashIndex,
} from './services/memes/reposts/hashIndex';
import { createRateLimiter, type RateLimiter } from './services/rateLimiter';
import {
  createSwipeHistoryCache,
  type SwipeHistoryCache,
} from './services/swipes/swipeHistoryCache';

/** The long-lived objects that routes, jobs and services share within one process. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  hashIndex: HashIndex;
  catalogReplica: CatalogReplica;
  swipeHistories: SwipeHistoryCache;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  realtime: Realtime;
}

/** Validates the configured paths, migrates the database, then opens the connections. */
export async function openContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const { settings, logger } = dependencies;
  await readSourcesFile(settings.sourcesFile);
  await prepareMediaDirectory(settings.mediaDirectory);
  await migrateDatabase(settings.databaseUrl, logger);
  const database = createDatabase(settings, logger);
  return {
    ...dependencies,
    database,
    hashIndex: createHashIndex(database),
    catalogReplica: createCatalogReplica(database, logger),
    swipeHistories: createSwipeHistoryCache(database),
    mailer: createMailer(settings),
    rateLimiter: createRateLimiter(database, settings),
    realtime: await openRealtime(database, dependencies),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.realtime.close();
  await context.database.close();
}

import pLimit from 'p-limit';
import type { Queryable } from '../../../db/database';
import type { Logger } from '../../../logger';
import type { Catalog } from './catalog';
import {
  findChanges,
  loadCatalog,
  refreshMemes,
  type VersionedCatalog,
} from './catalogQueries';
import { loadModel } from './modelQueries';

/** This process's copy of the catalog. */
export interface CatalogReplica {
  /** Returns a catalog that reflects every change of `memes` committed before the call. */
  getCurrent(): Promise<Catalog>;
  /** Returns the catalog as last synchronized, which saves a query. */
  getCached(): Promise<Catalog>;
  /** Keeps the catalog current between requests too. Returns a function that stops this. */
  startPolling(): () => void;
}

/** With this many changed memes, loading anew is faster than applying each change. */
const RELOAD_CHANGE_COUNT = 50_000;
const POLL_INTERVAL_MS = 1000;

export function createCatalogReplica(
  database: Queryable,
  logger: Logger,
): CatalogReplica {
  const runSerially = pLimit(1);
  let replica: VersionedCatalog | undefined;
  let queuedSynchronization: Promise<Catalog> | undefined;
  let isUpdatingModel = false;

  /** Requests keep using the previous model until the new one is complete. */
  async function updateModel(target: VersionedCatalog): Promise<void> {
    isUpdatingModel = true;
    try {
      const { modelVersion, model } = await loadModel(database);
      await target.catalog.applyModel(model);
      target.modelVersion = modelVersion;
    } catch (err) {
      logger.warn({ err }, 'taste model update failed');
    } finally {
      isUpdatingModel = false;
    }
  }

  async function synchronizeCatalog(): Promise<Catalog> {
    replica ??= await loadCatalog(database);
    const current = replica;
    const changes = await findChanges(
      database,
      current.snapshot,
      RELOAD_CHANGE_COUNT,
    );
    if (changes.ordinals.length === RELOAD_CHANGE_COUNT) {
      replica = await loadCatalog(database);
      return replica.catalog;
    }
    await refreshMemes(database, current.catalog, changes.ordinals);
    current.snapshot = changes.snapshot;
    if (changes.modelVersion !== current.modelVersion && !isUpdatingModel) {
      void updateModel(current);
    }
    return current.catalog;
  }

  function getCurrent(): Promise<Catalog> {
    // A synchronization under way may predate the caller's last write, so callers share the next one.
    queuedSynchronization ??= runSerially(() => {
      queuedSynchronization = undefined;
      return synchronizeCatalog();
    });
    return queuedSynchronization;
  }

  return {
    getCurrent,
    getCached: async () => replica?.catalog ?? getCurrent(),
    startPolling() {
      const timer = setInterval(() => {
        getCurrent().catch((err: unknown) =>
          logger.warn({ err }, 'catalog poll failed'),
        );
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}

import type { RouteName } from '@kikir/common';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type InfiniteData,
  type Query,
  QueryClient,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { Device } from '../../device/types';
import { hasErrorCode, isRefusal } from '../requestError';

interface QueryCache {
  queryClient: QueryClient;
  /** Stops persisting, and reduces the stored copy to the drafts and unsent messages. */
  close(): Promise<void>;
  /** Stops persisting and erases the stored copy. */
  destroy(): Promise<void>;
}

/** A stored cache with another version is discarded. Increment it when a cached shape changes. */
const FORMAT_VERSION = '1';
const STALE_TIME_MS = 10_000;
/** How long a result that no screen displays is kept. */
const UNUSED_RESULT_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;
const UNPERSISTED_ROUTES: RouteName[] = [
  'searchUsers',
  'listReportedItems',
  'listPendingUploads',
  'listStaffActions',
];

function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount < MAX_RETRY_COUNT &&
    !hasErrorCode(error, 'unauthenticated') &&
    !isRefusal(error)
  );
}

/** True for drafts and unsent messages, which cannot be refetched. */
function isLocalQuery({ queryKey: [name] }: Query): boolean {
  return name === 'draft' || name === 'outbox';
}

/** Unlike the default, this keeps data whose last refetch failed: that is what offline use needs. */
function shouldPersistQuery(query: Query): boolean {
  const { data, dataUpdatedAt } = query.state;
  const isRecent = Date.now() - dataUpdatedAt < UNUSED_RESULT_LIFETIME_MS;
  return (
    data !== undefined &&
    (isRecent || isLocalQuery(query) || query.getObserversCount() > 0) &&
    !UNPERSISTED_ROUTES.includes(query.queryKey[0] as RouteName)
  );
}

/** Stores only the first page of a paged list, which bounds the size of the stored cache. */
function dropLaterPages(data: object | InfiniteData<unknown>): object {
  return 'pages' in data
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Restores an account's cached reads, and keeps storing them as they change. */
export async function openQueryCache(
  { keyValueStore, crashReporter }: Device,
  userId: string,
): Promise<QueryCache> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: shouldRetry,
      },
      // Offline, a mutation fails at once. Writes that may wait use the offline queue.
      mutations: { networkMode: 'always', gcTime: 0 },
      dehydrate: {
        shouldDehydrateQuery: shouldPersistQuery,
        serializeData: dropLaterPages,
      },
    },
  });

  let isDestroyed = false;
  const persister = createAsyncStoragePersister({
    key: `cache:${userId}`,
    storage: {
      getItem: key => keyValueStore.getItem(key),
      removeItem: key => keyValueStore.removeItem(key),
      // The persister throttles its writes, so one can arrive after destroy().
      setItem: (key, value) =>
        isDestroyed ? undefined : keyValueStore.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: FORMAT_VERSION };
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(
    (error: unknown) => crashReporter.recordError(error),
  );
  const unsubscribe = persistQueryClientSubscribe(options);

  return {
    queryClient,
    async close() {
      unsubscribe();
      await persistQueryClientSave({
        ...options,
        dehydrateOptions: { shouldDehydrateQuery: isLocalQuery },
      });
    },
    async destroy() {
      isDestroyed = true;
      unsubscribe();
      await persister.removeClient();
    },
  };
}

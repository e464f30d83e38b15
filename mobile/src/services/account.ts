import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device/types';
import { type ApiClient, createApiClient } from './apiClient';
import { openQueryCache } from './cache/queryCache';
import { type OfflineQueue, openOfflineQueue } from './queue/offlineQueue';
import { createQueueStorage } from './queue/queueStorage';
import type { EventSocket, Transport } from './transport';

/** What an entry point passes to the app. */
export interface AppEnvironment {
  device: Device;
  serverUrl: string;
  transport: Transport;
}

/** What the token store holds, as JSON. */
export interface Credentials {
  userId: string;
  token: string;
}

/** The services of the signed-in account. */
export interface Account {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  queue: OfflineQueue;
  createSocket(): EventSocket;
  /** Erases the cached reads and images. Queued writes, unsent messages and drafts wait for the next sign-in. */
  close(): Promise<void>;
  /** Erases all of the account's data from this phone. */
  destroy(): Promise<void>;
}

export async function openAccount(
  { device, serverUrl, transport }: AppEnvironment,
  { userId, token }: Credentials,
  onUnauthenticated: () => void,
): Promise<Account> {
  const api = createApiClient({
    serverUrl,
    httpAdapter: transport.httpAdapter,
    token,
    onUnauthenticated,
  });
  const [cache, queue] = await Promise.all([
    openQueryCache(device, userId),
    openOfflineQueue(api, createQueueStorage(device, userId)),
  ]);

  return {
    userId,
    api,
    queryClient: cache.queryClient,
    queue,
    createSocket: () => transport.createSocket(serverUrl, token),
    async close() {
      queue.close();
      await Promise.all([cache.close(), device.imageCache.clear()]);
    },
    async destroy() {
      await Promise.all([
        queue.destroy(),
        cache.destroy(),
        device.imageCache.clear(),
      ]);
    },
  };
}

import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/types';
import type { ApiClient } from '../apiClient';
import { hasErrorCode, isRefusal, RequestError } from '../requestError';
import {
  getNextBatch,
  type QueuedWrite,
  type SentWrite,
  type WriteBatch,
} from './queuedWrite';
import { appendWrite, EMPTY_QUEUE, type QueueState } from './queueState';
import type { QueueStorage } from './queueStorage';

export type WriteResult =
  | { status: 'sent'; write: SentWrite }
  | { status: 'refused'; write: QueuedWrite; error: RequestError };

/** One account's stored writes, sent in order and one request at a time. */
export interface OfflineQueue {
  store: StoreApi<QueueState>;
  enqueue(write: QueuedWrite): void;
  /** Sends what it can now. Resolves with whether the queue is then empty. */
  flush(): Promise<boolean>;
  /** `listener` runs just before the write leaves `store`. */
  onResult(listener: (result: WriteResult) => void): Unsubscribe;
  /** Stops sending. The stored writes wait for the account's next sign-in. */
  close(): void;
  /** Closes the queue and erases its writes. */
  destroy(): Promise<void>;
}

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

function getRetryDelayMs(error: unknown, failureCount: number): number {
  if (error instanceof RequestError && error.retryAfterSeconds) {
    return error.retryAfterSeconds * 1000;
  }
  return Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
}

/** Rejects when the write must be retried. */
async function sendWrite(
  api: Pick<ApiClient, 'call'>,
  write: QueuedWrite,
): Promise<WriteResult> {
  try {
    const output = await api.call(write.route, write.input);
    return { status: 'sent', write: { ...write, output } as SentWrite };
  } catch (error) {
    // A swipe that was never stored needs no undo.
    if (write.route === 'undoSwipe' && hasErrorCode(error, 'not_found')) {
      return { status: 'sent', write: { ...write, output: undefined } };
    }
    if (isRefusal(error)) {
      return { status: 'refused', write, error };
    }
    throw error;
  }
}

export async function openOfflineQueue(
  api: Pick<ApiClient, 'call'>,
  storage: QueueStorage,
): Promise<OfflineQueue> {
  const storedState = await storage.load();
  const store = createStore<QueueState>(() => storedState);
  const listeners = new Set<(result: WriteResult) => void>();
  let activeFlush: Promise<boolean> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function saveState(state: QueueState): Promise<void> {
    const saved = storage.save(state);
    store.setState(state);
    return saved;
  }

  /** Returns false when sending must stop for now. */
  async function sendBatch(batch: WriteBatch): Promise<boolean> {
    let result: WriteResult;
    try {
      result = await sendWrite(api, batch.write);
    } catch (error) {
      retryTimer = isClosed
        ? undefined
        : setTimeout(
            () => void flush(),
            getRetryDelayMs(error, failureCount++),
          );
      return false;
    }
    // After close(), a newer queue may own the storage.
    if (isClosed) {
      return false;
    }
    failureCount = 0;
    listeners.forEach(listener => listener(result));
    const state = store.getState();
    await saveState({ ...state, writes: state.writes.slice(batch.writeCount) });
    return true;
  }

  function flush(): Promise<boolean> {
    if (activeFlush) {
      return activeFlush;
    }
    const batch = getNextBatch(store.getState().writes);
    if (!batch || isClosed || !onlineManager.isOnline()) {
      return Promise.resolve(batch === undefined);
    }
    clearTimeout(retryTimer);
    activeFlush = sendBatch(batch)
      .finally(() => {
        activeFlush = undefined;
      })
      .then(isSent => isSent && flush());
    return activeFlush;
  }

  const unsubscribe = onlineManager.subscribe(() => void flush());

  function close(): void {
    isClosed = true;
    clearTimeout(retryTimer);
    unsubscribe();
  }

  return {
    store,
    flush,
    close,
    enqueue(write) {
      void saveState(appendWrite(store.getState(), write));
      // During backoff the retry timer sends it.
      if (failureCount === 0) {
        void flush();
      }
    },
    onResult(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    destroy() {
      close();
      return saveState(EMPTY_QUEUE);
    },
  };
}

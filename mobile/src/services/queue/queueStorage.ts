import type { Device } from '../../device/types';
import { EMPTY_QUEUE, type QueueState } from './queueState';

export interface QueueStorage {
  load(): Promise<QueueState>;
  /** Saves run in call order. A failure is reported, and the writes are still sent from memory. */
  save(state: QueueState): Promise<void>;
}

interface StoredQueue {
  version: number;
  state: QueueState;
}

/** A release that changes the stored format must increment this and migrate older versions in `load`. */
const FORMAT_VERSION = 1;

export function createQueueStorage(
  {
    keyValueStore,
    crashReporter,
  }: Pick<Device, 'keyValueStore' | 'crashReporter'>,
  userId: string,
): QueueStorage {
  const key = `queue:${userId}`;
  let lastSave = Promise.resolve();

  function writeQueue(state: QueueState): Promise<void> {
    const storedQueue: StoredQueue = { version: FORMAT_VERSION, state };
    return state === EMPTY_QUEUE
      ? keyValueStore.removeItem(key)
      : keyValueStore.setItem(key, JSON.stringify(storedQueue));
  }

  return {
    async load() {
      const json = await keyValueStore.getItem(key);
      return json === null
        ? EMPTY_QUEUE
        : (JSON.parse(json) as StoredQueue).state;
    },
    save(state) {
      lastSave = lastSave
        .then(() => writeQueue(state))
        .catch((error: unknown) => crashReporter.recordError(error));
      return lastSave;
    },
  };
}

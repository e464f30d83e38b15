import type { Device } from '../../device/types';
import type { QueuedWrite } from './queuedWrite';

export interface QueueStorage {
  load(): Promise<QueuedWrite[]>;
  /** Saves run in call order. A failure is reported, and the writes are still sent from memory. */
  save(writes: readonly QueuedWrite[]): Promise<void>;
}

interface StoredQueue {
  version: number;
  writes: readonly QueuedWrite[];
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

  function writeQueue(writes: readonly QueuedWrite[]): Promise<void> {
    const storedQueue: StoredQueue = { version: FORMAT_VERSION, writes };
    return writes.length === 0
      ? keyValueStore.removeItem(key)
      : keyValueStore.setItem(key, JSON.stringify(storedQueue));
  }

  return {
    async load() {
      const json = await keyValueStore.getItem(key);
      return json === null ? [] : [...(JSON.parse(json) as StoredQueue).writes];
    },
    save(writes) {
      lastSave = lastSave
        .then(() => writeQueue(writes))
        .catch((error: unknown) => crashReporter.recordError(error));
      return lastSave;
    },
  };
}

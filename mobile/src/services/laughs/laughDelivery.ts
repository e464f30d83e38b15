import type { ReceivedLaugh } from '@kikir/common';
import { focusManager } from '@tanstack/react-query';
import type { Account } from '../account';
import { observeReceivedLaughs } from '../realtime/receivedLaughs';
import type { EventSocket } from '../transport';
import { createBatch, type LaughBatch, omitLaughs } from './laughBatch';

const RETRY_DELAY_MS = 3_000;

/**
 * Passes each received laugh to `displayLaughs` once, and only in the foreground.
 * Each connection, which includes each return to the foreground, fetches the missed ones.
 */
export function deliverLaughs(
  socket: EventSocket,
  { api, queue }: Pick<Account, 'api' | 'queue'>,
  displayLaughs: (batch: LaughBatch) => void,
): void {
  // An earlier launch displayed these, but could not tell the server.
  const queuedSeenSequences = queue.store
    .getState()
    .writes.flatMap(({ route, input }) =>
      route === 'markLaughsSeen' ? input.sequence : [],
    );
  const displayedSequences = new Set<number>();
  let newestUnmarkedSequence = 0;
  let disconnectionCount = 0;
  let hasFetchedMissedLaughs = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function isDisplayed({ sequence }: ReceivedLaugh): boolean {
    return (
      displayedSequences.has(sequence) ||
      queuedSeenSequences.some(seenSequence => sequence <= seenSequence)
    );
  }

  function deliverBatch(batch: LaughBatch): void {
    if (!focusManager.isFocused()) {
      return;
    }
    const newBatch = omitLaughs(batch, isDisplayed);
    displayLaughs(newBatch);
    for (const { sequence } of newBatch.laughs) {
      displayedSequences.add(sequence);
      newestUnmarkedSequence = Math.max(newestUnmarkedSequence, sequence);
    }
    // The mark covers all earlier laughs, so it must not precede the fetch of the missed ones.
    if (hasFetchedMissedLaughs && newestUnmarkedSequence > 0) {
      queue.enqueue({
        route: 'markLaughsSeen',
        input: { sequence: newestUnmarkedSequence },
      });
      newestUnmarkedSequence = 0;
    }
  }

  async function fetchMissedLaughs(): Promise<void> {
    const initialDisconnectionCount = disconnectionCount;
    const batch = await api.call('getUnseenLaughs', {}).catch(() => null);
    if (disconnectionCount !== initialDisconnectionCount) {
      return;
    }
    if (batch) {
      hasFetchedMissedLaughs = true;
      deliverBatch(batch);
    } else {
      retryTimer = setTimeout(() => void fetchMissedLaughs(), RETRY_DELAY_MS);
    }
  }

  socket.on('connect', () => void fetchMissedLaughs());
  socket.on('disconnect', () => {
    disconnectionCount++;
    hasFetchedMissedLaughs = false;
    clearTimeout(retryTimer);
  });
  observeReceivedLaughs(socket, laugh => deliverBatch(createBatch(laugh)));
}

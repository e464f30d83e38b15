import { LIMITS, type RouteInput, type RouteOutput } from '@kikir/common';

/** The routes that work offline. Each one is safe to repeat. */
type QueuedRouteName =
  | 'recordSwipes'
  | 'undoSwipe'
  | 'laughAtMessage'
  | 'setReaction'
  | 'markLaughsSeen'
  | 'createReport'
  | 'withdrawReport'
  | 'createMute';

export type QueuedWrite = {
  [Name in QueuedRouteName]: { route: Name; input: RouteInput<Name> };
}[QueuedRouteName];

/** A write together with the server's response. */
export type SentWrite = {
  [Name in QueuedRouteName]: {
    route: Name;
    input: RouteInput<Name>;
    output: RouteOutput<Name>;
  };
}[QueuedRouteName];

export interface WriteBatch {
  write: QueuedWrite;
  /** How many queued writes `write` stands for. */
  writeCount: number;
}

/** Returns the next request to send: the first write, merged with the swipes that directly follow a swipe. */
export function getNextBatch(
  writes: readonly QueuedWrite[],
): WriteBatch | undefined {
  const [firstWrite, ...laterWrites] = writes;
  if (firstWrite?.route !== 'recordSwipes') {
    return firstWrite && { write: firstWrite, writeCount: 1 };
  }
  const swipes = [...firstWrite.input.swipes];
  let writeCount = 1;
  for (const write of laterWrites) {
    if (
      write.route !== 'recordSwipes' ||
      swipes.length + write.input.swipes.length > LIMITS.maxSwipeBatchSize
    ) {
      break;
    }
    swipes.push(...write.input.swipes);
    writeCount++;
  }
  return { write: { route: 'recordSwipes', input: { swipes } }, writeCount };
}

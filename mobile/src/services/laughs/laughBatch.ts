import type {
  ReceivedLaugh,
  RouteOutput,
  SenderLaughEvent,
} from '@kikir/common';

/** Laughs that are displayed together. `laughs` holds the newest ones, newest first; the counts cover all. */
export type LaughBatch = RouteOutput<'getUnseenLaughs'>;

function countScoredLaughs(laughs: readonly ReceivedLaugh[]): number {
  return laughs.filter(laugh => laugh.isScored).length;
}

export function createBatch(laugh: SenderLaughEvent): LaughBatch {
  return {
    laughs: [laugh],
    totalCount: 1,
    scoredCount: countScoredLaughs([laugh]),
    laughsCaused: laugh.laughsCaused,
  };
}

export function mergeBatches(
  first: LaughBatch,
  second: LaughBatch,
): LaughBatch {
  return {
    laughs: [...first.laughs, ...second.laughs].sort(
      (left, right) => right.sequence - left.sequence,
    ),
    totalCount: first.totalCount + second.totalCount,
    scoredCount: first.scoredCount + second.scoredCount,
    laughsCaused: Math.max(first.laughsCaused, second.laughsCaused),
  };
}

export function omitLaughs(
  batch: LaughBatch,
  isOmitted: (laugh: ReceivedLaugh) => boolean,
): LaughBatch {
  const omittedLaughs = batch.laughs.filter(isOmitted);
  return {
    laughs: batch.laughs.filter(laugh => !isOmitted(laugh)),
    totalCount: batch.totalCount - omittedLaughs.length,
    scoredCount: batch.scoredCount - countScoredLaughs(omittedLaughs),
    laughsCaused: batch.laughsCaused,
  };
}

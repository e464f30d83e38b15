import { getLevelProgress } from '@kikir/common';
import type { TFunction } from 'i18next';
import type { AppServices } from '../appServices';
import { isBadgeVisible } from './badgeVisibility';
import { type LaughBatch, mergeBatches, omitLaughs } from './laughBatch';

function describeLaughs(
  t: TFunction,
  { laughs, totalCount: laughCount }: LaughBatch,
): string {
  const namesByUserId = new Map(
    laughs.map(({ recipient }) => [recipient.id, recipient.displayName]),
  );
  const [name, otherName] = namesByUserId.values();
  if (laughCount === 1) {
    return t('laughs.toast.oneLaugh', { name });
  }
  if (namesByUserId.size > 2 || laughCount > laughs.length) {
    return t('laughs.toast.manyFriends', { name, laughCount });
  }
  return otherName === undefined
    ? t('laughs.toast.oneFriend', { name, laughCount })
    : t('laughs.toast.twoFriends', { name, otherName, laughCount });
}

function describeProgress(
  t: TFunction,
  { scoredCount, laughsCaused }: LaughBatch,
): string {
  if (scoredCount === 0) {
    return t('laughs.toast.unscored');
  }
  const { nextLevel, remainingLaughCount } = getLevelProgress(laughsCaused);
  if (nextLevel === null) {
    return t('laughs.toast.topLevel', { scoredCount, laughsCaused });
  }
  return t('laughs.toast.progress', {
    scoredCount,
    remainingLaughCount,
    level: t(`levels.${nextLevel}`),
  });
}

/** Returns a function that shows laughs in a toast, merged with those that it still displays. */
export function createLaughToast(
  { toasts, i18n }: Pick<AppServices, 'toasts' | 'i18n'>,
  openThread: (threadId: string) => void,
): (batch: LaughBatch) => void {
  let visibleBatch: LaughBatch | undefined;

  return batch => {
    const newBatch = omitLaughs(batch, laugh =>
      isBadgeVisible(laugh.messageId),
    );
    const [newestLaugh] = newBatch.laughs;
    if (!newestLaugh) {
      return;
    }
    visibleBatch = visibleBatch
      ? mergeBatches(visibleBatch, newBatch)
      : newBatch;
    toasts.show({
      key: 'laughs',
      emoji: '😂',
      title: describeLaughs(i18n.t, visibleBatch),
      detail: describeProgress(i18n.t, visibleBatch),
      imageUrl: newestLaugh.imageUrl ?? undefined,
      onPress: () => openThread(newestLaugh.threadId),
      onDismiss: () => {
        visibleBatch = undefined;
      },
    });
  };
}

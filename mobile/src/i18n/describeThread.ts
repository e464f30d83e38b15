import type { Thread } from '@kikir/common';
import type { TFunction } from 'i18next';

/** Returns the line that stands for a thread's latest activity. */
export function describePreview(
  t: TFunction,
  { kind, isOwn, text }: Omit<Thread['preview'], 'at'>,
  isCurator: boolean,
): string {
  switch (kind) {
    case 'laugh':
      return t('chat.preview.laugh');
    case 'text':
      return isOwn ? t('chat.preview.ownText', { text }) : (text ?? '');
    case 'meme':
      if (isOwn) {
        return t('chat.preview.ownMeme');
      }
      return t(isCurator ? 'chat.preview.pick' : 'chat.preview.meme');
  }
}

export function getPeerName(t: TFunction, { peer }: Thread): string {
  return peer?.displayName ?? t('chat.deletedAccount');
}

import type { Meme, PublicProfile, UserSummary } from '@kikir/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { describeError } from '../i18n/describeError';
import { sendMessage } from '../services/chat/sendMessage';
import { isRefusal } from '../services/requestError';
import { type PagedQuery, usePagedQuery } from './api';
import { useRequestNotificationPermission } from './notifications';
import { useAccount } from './services';
import { useToasts } from './toasts';

/** Keeps the mutual friends cached, so that the Send sheet opens with them. */
export function useMutualsPrefetch(): void {
  usePagedQuery('listFriends', { kind: 'mutuals' });
}

/** Loads every page, so that a search covers all mutual friends. */
export function useAllMutuals(): PagedQuery<PublicProfile> {
  // No event reports a new friendship, so each mount refetches.
  const query = usePagedQuery(
    'listFriends',
    { kind: 'mutuals' },
    { staleTime: 0 },
  );
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

/** Returns a function that sends `meme` and reports the outcome in a toast, even after the caller unmounts. */
export function useSendMeme(meme: Meme): (recipient: UserSummary) => void {
  const { t } = useTranslation();
  const account = useAccount();
  const toasts = useToasts();
  const requestNotificationPermission = useRequestNotificationPermission();

  async function sendMeme(recipient: UserSummary, id: string): Promise<void> {
    try {
      await sendMessage(account, {
        id,
        recipientId: recipient.id,
        kind: 'meme',
        memeId: meme.id,
      });
    } catch (error) {
      const retryAction = {
        label: t('general.retry'),
        onPress: () => void sendMeme(recipient, id),
      };
      toasts.show({
        key: id,
        title: t('chat.send.failed', { name: recipient.displayName }),
        detail: describeError(t, error),
        actions: isRefusal(error) ? undefined : [retryAction],
      });
      return;
    }
    toasts.show({
      title: t('chat.send.sent'),
      detail: recipient.displayName,
      imageUrl: meme.imageUrl,
    });
    requestNotificationPermission();
  }

  return recipient => void sendMeme(recipient, generateUuid());
}

export function useSavedLaughs(): PagedQuery<Meme> {
  // Every laugh changes this list, so each mount refetches.
  return usePagedQuery('listSavedLaughs', {}, { staleTime: 0 });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasUnsentMessages } from '../services/chat/outbox';
import { type RouteMutation, useRouteMutation, useRouteQuery } from './api';
import { RELATIONSHIP_ROUTES } from './friends';
import { useAccount, useAppServices } from './services';

export function useContactEmail(): string | undefined {
  return useRouteQuery('getServerInfo', {}).data?.contactEmail;
}

export function useSetPrivacy(): RouteMutation<'updateMe'> {
  // Becoming public accepts every pending follow request.
  return useRouteMutation('updateMe', { invalidates: RELATIONSHIP_ROUTES });
}

/** Sends the queued writes and signs out. If a write or a message remains unsent, it calls `onUnsentWrites` instead. */
export function useSignOut(
  onUnsentWrites: () => void,
): UseMutationResult<void, Error, void> {
  const { session } = useAppServices();
  const { queue, queryClient } = useAccount();
  return useMutation({
    async mutationFn() {
      const isQueueEmpty = await queue.flush();
      if (isQueueEmpty && !hasUnsentMessages(queryClient)) {
        await session.signOut();
      } else {
        onUnsentWrites();
      }
    },
  });
}

export function useDeleteAccount(): RouteMutation<'deleteMe'> {
  const { t } = useTranslation();
  const { session, toasts } = useAppServices();
  return useRouteMutation('deleteMe', {
    async onSuccess() {
      await session.signOut();
      toasts.show({ title: t('settings.deletionStarted') });
    },
  });
}

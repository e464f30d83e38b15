import type { Mute, UserSummary } from '@kikir/common';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { removeCachedUser } from '../services/cache/blockedUserCache';
import { invalidateRoutes } from '../services/cache/queryKeys';
import {
  type PagedQuery,
  type RouteMutation,
  usePagedQuery,
  useRouteMutation,
} from './api';
import { useRemoveCards } from './deck';
import { useRefetchOnFocus } from './focusRefetch';
import { RELATIONSHIP_ROUTES } from './friends';
import { useAccount } from './services';
import { useShowError, useToasts } from './toasts';

/** The routes whose results depend on who is blocked. */
const BLOCK_ROUTES = [
  ...RELATIONSHIP_ROUTES,
  'listBlocks',
  'listMessages',
  'listSavedLaughs',
] as const;

export function useBlockedUsers(): PagedQuery<UserSummary> {
  return useRefetchOnFocus(usePagedQuery('listBlocks', {}));
}

export function useUnblockUser(): RouteMutation<'unblockUser'> {
  return useRouteMutation('unblockUser', {
    invalidates: [...BLOCK_ROUTES, 'getDeck'],
  });
}

/** Blocks a user, hides them on every screen, and shows a toast that can lift the block. */
export function useBlockUser(): UseMutationResult<void, Error, UserSummary> {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const toasts = useToasts();
  const removeCards = useRemoveCards();
  const unblockUser = useUnblockUser();

  return useMutation<void, Error, UserSummary>({
    mutationFn: user => api.call('blockUser', { userId: user.id }),
    onError: useShowError(),
    onSuccess(_output, { id: userId, handle }) {
      removeCachedUser(queryClient, userId);
      removeCards(card => card.uploaderId === userId);
      void invalidateRoutes(queryClient, BLOCK_ROUTES);
      toasts.show({
        title: t('blocks.userBlocked', { handle }),
        actions: [
          {
            label: t('general.undo'),
            onPress: () => unblockUser.mutate({ userId }),
          },
        ],
      });
    },
  });
}

export function useMutes(): PagedQuery<Mute> {
  return useRefetchOnFocus(usePagedQuery('listMutes', {}));
}

export function useDeleteMute(): RouteMutation<'deleteMute'> {
  return useRouteMutation('deleteMute', {
    invalidates: ['listMutes', 'getDeck'],
  });
}

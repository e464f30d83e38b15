import type { UserSummary } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowMutation } from '../../hooks/friends';
import { ButtonRow } from '../ui';

interface RequestButtonsProps {
  /** The sender of the follow request. */
  user: UserSummary;
}

export function RequestButtons({ user }: RequestButtonsProps): ReactElement {
  const { t } = useTranslation();
  const acceptRequest = useFollowMutation('acceptFollowRequest');
  const declineRequest = useFollowMutation('declineFollowRequest');
  return (
    <ButtonRow
      buttons={[
        {
          label: t('friends.accept'),
          accessibilityLabel: `${t('friends.accept')}: ${user.displayName}`,
          isLoading: acceptRequest.isPending,
          onPress: () => acceptRequest.mutate({ userId: user.id }),
        },
        {
          label: t('friends.decline'),
          accessibilityLabel: `${t('friends.decline')}: ${user.displayName}`,
          variant: 'tinted',
          isLoading: declineRequest.isPending,
          onPress: () => declineRequest.mutate({ userId: user.id }),
        },
      ]}
    />
  );
}

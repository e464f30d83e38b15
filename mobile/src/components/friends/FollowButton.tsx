import type { PublicProfile } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowMutation } from '../../hooks/friends';
import { Button } from '../ui';

interface FollowButtonProps {
  user: PublicProfile;
  size: 'large' | 'small';
}

type LabelKey = 'follow' | 'followBack' | 'requested' | 'unfollow';

function getLabelKey({ followState, followerState }: PublicProfile): LabelKey {
  switch (followState) {
    case 'accepted':
      return 'unfollow';
    case 'requested':
      return 'requested';
    case null:
      return followerState === 'accepted' ? 'followBack' : 'follow';
  }
}

/** Follows `user`, or removes the existing follow or request. */
export function FollowButton({ user, size }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const hasFollow = user.followState !== null;
  const mutation = useFollowMutation(hasFollow ? 'unfollowUser' : 'followUser');
  const label = t(`friends.${getLabelKey(user)}`);
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${user.displayName}`}
      variant={hasFollow ? 'tinted' : 'primary'}
      size={size}
      disabled={mutation.isPending}
      onPress={() => mutation.mutate({ userId: user.id })}
    />
  );
}

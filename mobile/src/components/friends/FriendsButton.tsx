import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowRequestCount } from '../../hooks/friends';
import { IconButton } from '../ui';

interface FriendsButtonProps {
  icon: LucideIcon;
}

/** Opens Friends, and displays the number of pending follow requests. */
export function FriendsButton({ icon }: FriendsButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCount = useFollowRequestCount();
  return (
    <IconButton
      icon={icon}
      label={
        requestCount === 0
          ? t('friends.title')
          : t('friends.titleWithRequests', { count: requestCount })
      }
      badgeCount={requestCount}
      onPress={() => navigation.navigate('Friends')}
    />
  );
}

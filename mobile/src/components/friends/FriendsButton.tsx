import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFollowRequestCount } from '../../hooks/friends';
import { Badge, IconButton } from '../ui';

interface FriendsButtonProps {
  icon: LucideIcon;
}

/** Opens Friends, and displays the number of pending follow requests. */
export function FriendsButton({ icon }: FriendsButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCount = useFollowRequestCount();
  return (
    <View>
      <IconButton
        icon={icon}
        label={
          requestCount === 0
            ? t('friends.title')
            : t('friends.titleWithRequests', { count: requestCount })
        }
        onPress={() => navigation.navigate('Friends')}
      />
      <Badge count={requestCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4 },
});

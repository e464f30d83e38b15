import type { PublicProfile } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Avatar, Surface, Tag } from '../ui';

interface UserCardProps {
  user: PublicProfile;
}

export function UserCard({ user }: UserCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Surface style={styles.card}>
      <Avatar user={user} size={96} />
      <View style={styles.names}>
        <AppText role="heading" variant="name" style={styles.displayName}>
          {user.displayName}
        </AppText>
        <AppText color="quietInk" style={styles.handle}>
          @{user.handle}
        </AppText>
      </View>
      <View style={styles.tags}>
        <Tag label={t(`levels.${user.level}`)} />
        {user.isPrivate && <Tag label={t('friends.private')} tone="neutral" />}
        {user.followerState === 'accepted' && (
          <Tag label={t('friends.followsYou')} tone="neutral" />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.gap, paddingVertical: 28 },
  names: { alignSelf: 'stretch' },
  displayName: { fontSize: 22, lineHeight: 28, textAlign: 'center' },
  handle: { textAlign: 'center' },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.smallGap,
  },
});

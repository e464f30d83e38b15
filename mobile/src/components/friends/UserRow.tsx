import type { PublicProfile } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { IconButton, Surface, Touchable, UserLabel } from '../ui';
import { FollowButton } from './FollowButton';
import { RequestButtons } from './RequestButtons';
import { UserMenuSheet } from './UserMenuSheet';

interface UserRowProps {
  user: PublicProfile;
}

export function UserRow({ user }: UserRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasRequest = user.followerState === 'requested';
  return (
    <>
      <Surface style={styles.surface}>
        <View style={styles.row}>
          <View style={styles.wrappingRow}>
            <Touchable
              onPress={() =>
                navigation.navigate('UserProfile', { userId: user.id })
              }
              style={styles.user}
            >
              <UserLabel user={user} avatarSize={MIN_TARGET_SIZE} />
            </Touchable>
            {!hasRequest && <FollowButton user={user} size="small" />}
          </View>
          <IconButton
            icon={EllipsisVertical}
            label={`${t('friends.moreOptions')}: ${user.displayName}`}
            variant="ghost"
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
        {hasRequest && <RequestButtons user={user} />}
      </Surface>
      {isMenuOpen && (
        <UserMenuSheet user={user} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { gap: SPACING.gap, padding: SPACING.gap },
  row: { flexDirection: 'row', marginRight: -SPACING.gap },
  // On a narrow screen or with large text, the button moves below the name.
  wrappingRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.smallGap,
  },
  user: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

import type { UserSummary } from '@kikir/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';

interface UserLabelProps {
  user: UserSummary;
  avatarSize?: number;
}

/** An avatar with the display name and handle. It fills the free width of a row. */
export function UserLabel({ user, avatarSize }: UserLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar user={user} size={avatarSize} />
      <View style={styles.names}>
        <AppText variant="name" numberOfLines={1}>
          {user.displayName}
        </AppText>
        <AppText variant="secondary" color="quietInk" numberOfLines={1}>
          @{user.handle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  names: { flexShrink: 1 },
});

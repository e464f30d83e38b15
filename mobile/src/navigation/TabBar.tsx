import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Inbox from 'lucide-react-native/icons/inbox';
import Layers from 'lucide-react-native/icons/layers';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Icon, Touchable } from '../components/ui';
import { useFollowRequestCount } from '../hooks/friends';
import { useUnreadTotal } from '../hooks/mailbox';
import { appendBadgeCount } from '../i18n/appendBadgeCount';
import { createThemedStyles, SPACING } from '../theme';

const TABS = [
  { name: 'Deck', icon: Layers, labelKey: 'general.tabs.deck' },
  { name: 'Mailbox', icon: Inbox, labelKey: 'general.tabs.mailbox' },
  { name: 'Profile', icon: UserRound, labelKey: 'general.tabs.profile' },
] as const;

/** Unlike the stock tab bar, its height follows the text size. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCounts = {
    Deck: 0,
    Mailbox: useUnreadTotal(),
    Profile: useFollowRequestCount(),
  };
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'quietInk';
        const label = t(labelKey);
        const badgeCount = badgeCounts[name];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={appendBadgeCount(t, label, badgeCount)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} />
            <AppText variant="label" color={color} numberOfLines={1}>
              {label}
            </AppText>
            <Badge count={badgeCount} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: SPACING.smallGap,
  },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 4 },
}));

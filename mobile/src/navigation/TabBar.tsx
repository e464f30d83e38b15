import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Inbox from 'lucide-react-native/icons/inbox';
import Layers from 'lucide-react-native/icons/layers';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/ui';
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
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'quietInk';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} />
            <AppText variant="label" color={color} numberOfLines={1}>
              {t(labelKey)}
            </AppText>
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
}));

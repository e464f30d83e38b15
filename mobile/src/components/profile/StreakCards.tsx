import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/account';
import { useCurrentStreak } from '../../hooks/streak';
import { SPACING, TITLE_STYLES } from '../../theme';
import { AppText, Icon, Surface } from '../ui';

export function StreakCards(): ReactElement {
  const { t } = useTranslation();
  const currentStreak = useCurrentStreak();
  const { streakBest } = useMe();
  const cards = [
    {
      icon: Flame,
      label: t('profile.currentStreak'),
      dayCount: currentStreak,
    },
    {
      icon: Trophy,
      label: t('profile.bestStreak'),
      dayCount: Math.max(streakBest, currentStreak),
    },
  ];
  return (
    <View style={styles.row}>
      {cards.map(({ icon, label, dayCount }) => (
        <Surface key={label} style={styles.card}>
          <Icon icon={icon} color="streak" size={24} />
          <View accessible aria-label={`${label}: ${dayCount}`}>
            <AppText style={TITLE_STYLES.small}>{dayCount}</AppText>
            <AppText variant="secondary" color="quietInk">
              {label}
            </AppText>
          </View>
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    padding: SPACING.gap,
    paddingTop: SPACING.smallGap,
    paddingRight: SPACING.smallGap,
  },
});

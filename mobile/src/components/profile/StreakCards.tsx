import { getActiveStreakLength, type Streak, toLocalDate } from '@kikir/common';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDeviceTimezone } from '../../services/timezone';
import { SPACING, TITLE_STYLES } from '../../theme';
import { AppText, Icon, Surface } from '../ui';

interface StreakCardsProps {
  streak: Streak;
}

export function StreakCards({ streak }: StreakCardsProps): ReactElement {
  const { t } = useTranslation();
  const today = toLocalDate(new Date(), getDeviceTimezone());
  const cards = [
    {
      icon: Flame,
      label: t('profile.currentStreak'),
      dayCount: getActiveStreakLength(streak, today),
    },
    {
      icon: Trophy,
      label: t('profile.bestStreak'),
      dayCount: streak.streakBest,
    },
  ];
  return (
    <View style={styles.row}>
      {cards.map(({ icon, label, dayCount }) => (
        <Surface key={label} style={styles.card}>
          <Icon icon={icon} color="streak" size={24} />
          <View accessible>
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

import { getLevelProgress, type User } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';
import { AppText, ProgressBar, Surface, Title } from '../ui';

interface LevelCardProps {
  user: User;
}

export function LevelCard({ user }: LevelCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { level, nextLevel, remainingLaughCount, fraction } = getLevelProgress(
    user.laughsCaused,
  );
  return (
    <Surface style={styles.card}>
      <AppText color="onBrand">
        {user.displayName} · @{user.handle}
      </AppText>
      <Title color="onBrand">{t(`levels.${level}`)}</Title>
      <ProgressBar
        label={t('profile.levelProgress')}
        fraction={fraction}
        color="laugh"
        trackColor="brandTrack"
      />
      <View style={styles.counts}>
        <AppText variant="secondaryBold" color="onBrand">
          {t('profile.laughsCaused', { count: user.laughsCaused })}
        </AppText>
        <AppText variant="secondary" color="onBrand">
          {nextLevel === null
            ? t('profile.highestLevel')
            : t('profile.nextLevel', {
                remainingLaughCount,
                levelName: t(`levels.${nextLevel}`),
              })}
        </AppText>
      </View>
    </Surface>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 2, padding: 18, backgroundColor: colors.brand },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    marginTop: SPACING.smallGap,
  },
}));

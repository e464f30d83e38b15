import type { Level } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/announcement';
import { createThemedStyles, getShadow, RADII, SPACING } from '../../theme';
import { AppText, Title } from '../ui';
import { EmojiBurst } from './EmojiBurst';
import { PopIn } from './PopIn';

interface LevelUpCardProps {
  level: Level;
}

/** Overlays the current screen and ignores touches, so it never interrupts a swipe. */
export function LevelUpCard({ level }: LevelUpCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const levelName = t(`levels.${level}`);
  useAnnouncement(t('laughs.levelUp.announcement', { level: levelName }));

  return (
    <Animated.View role="status" exiting={FadeOut} style={styles.overlay}>
      <EmojiBurst />
      <PopIn>
        <View style={styles.card}>
          <AppText variant="bodyBold" color="onAccent">
            {t('laughs.levelUp.title')}
          </AppText>
          <Title role="none" color="onAccent" style={styles.levelName}>
            {levelName}
          </Title>
        </View>
      </PopIn>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    top: '22%',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'none',
  },
  card: {
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.narrowGutter,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: RADII.card,
    backgroundColor: colors.accent,
    boxShadow: getShadow(colors),
  },
  levelName: { textAlign: 'center' },
}));

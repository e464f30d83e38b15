import type { Verdict } from '@kikir/common';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { Title } from '../ui';
import { COMMIT_DISTANCE } from './releaseVerdict';

interface StampProps {
  verdict: Verdict;
  /** The card's horizontal offset, in screen widths. */
  travel: SharedValue<number>;
}

/** Fades in as the card moves towards `verdict`, and is opaque once a release would record it. */
export const Stamp = memo(function StampView({
  verdict,
  travel,
}: StampProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLaugh = verdict === 'laugh';
  const commitTravel = isLaugh ? COMMIT_DISTANCE : -COMMIT_DISTANCE;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(travel.get() / commitTravel, 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.stamp, styles[verdict], fadeStyle]}
    >
      <Title color={isLaugh ? 'onLaugh' : 'page'}>
        {t(`deck.stamps.${verdict}`)}
      </Title>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(colors => ({
  stamp: {
    position: 'absolute',
    top: 72,
    paddingHorizontal: SPACING.narrowGutter,
    paddingTop: SPACING.tinyGap,
    borderRadius: RADII.control,
    pointerEvents: 'none',
  },
  laugh: {
    left: SPACING.gutter,
    backgroundColor: colors.laugh,
    transform: [{ rotate: '-12deg' }],
  },
  meh: {
    right: SPACING.gutter,
    backgroundColor: colors.ink,
    transform: [{ rotate: '12deg' }],
  },
}));

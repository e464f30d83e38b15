import { type Card, type Verdict, VERDICTS } from '@kikir/common';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import { CardFace } from './CardFace';
import { Stamp } from './Stamp';
import { EXIT_DISTANCE, useCardDrag } from './useCardDrag';

interface SwipeableCardProps {
  card: Card;
  isTop?: boolean;
  /** Null until the card is swiped. */
  verdict?: Verdict | null;
  /** The card directly in front. This one rises while that one is dragged. */
  frontCardId?: string;
  draggedCardId: SharedValue<string | null>;
}

/** How far the cards behind extend below the top card. */
export const STACK_OFFSET = 8;
const STACK_SHRINK_FRACTION = 0.06;
const RISE_TIMING = { duration: 220 };
const TILT_DEGREES_PER_SCREEN_WIDTH = 16;

export const SwipeableCard = memo(function SwipeableCardView({
  card,
  isTop = false,
  verdict = null,
  frontCardId,
  draggedCardId,
}: SwipeableCardProps): ReactElement {
  const { width: screenWidth } = useWindowDimensions();
  const tiltDegrees = useReducedMotion() ? 0 : TILT_DEGREES_PER_SCREEN_WIDTH;
  const { gesture, travel, offsetY } = useCardDrag({
    memeId: card.id,
    isTop,
    verdict,
    screenWidth,
    draggedCardId,
  });

  const isBehind = !isTop && verdict === null;
  const targetDepth = useDerivedValue(() =>
    isBehind && draggedCardId.get() !== frontCardId ? 1 : 0,
  );
  const depth = useDerivedValue(() =>
    withTiming(targetDepth.get(), RISE_TIMING),
  );
  const motionStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(travel.get()) < EXIT_DISTANCE ? 1 : 0,
    transform: [
      { translateX: travel.get() * screenWidth },
      { translateY: offsetY.get() + depth.get() * STACK_OFFSET },
      { rotate: `${travel.get() * tiltDegrees}deg` },
      { scale: 1 - depth.get() * STACK_SHRINK_FRACTION },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        id={card.id}
        testID={isTop ? 'top-card' : undefined}
        aria-hidden={!isTop}
        style={[styles.card, !isTop && styles.inactive, motionStyle]}
      >
        <CardFace card={card} />
        {VERDICTS.map(stampVerdict => (
          <Stamp key={stampVerdict} verdict={stampVerdict} travel={travel} />
        ))}
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { position: 'absolute', inset: 0, transformOrigin: 'bottom' },
  inactive: { pointerEvents: 'none' },
});

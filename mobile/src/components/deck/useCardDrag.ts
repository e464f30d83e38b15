import type { Verdict } from '@kikir/common';
import { useCallback, useEffect } from 'react';
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useSwipeCard } from '../../hooks/deck';
import { getReleaseVerdict } from './releaseVerdict';

interface CardDragOptions {
  memeId: string;
  isTop: boolean;
  /** The recorded verdict, from a drag, a button or a screen reader. Undo resets it to null. */
  verdict: Verdict | null;
  screenWidth: number;
  draggedCardId: SharedValue<string | null>;
}

interface CardDrag {
  gesture: PanGesture;
  /** The horizontal offset in screen widths, so that a swiped card stays outside a resized window. */
  travel: SharedValue<number>;
  offsetY: SharedValue<number>;
}

/** In screen widths: far enough to hide the corner of a tilted card. */
export const EXIT_DISTANCE = 1.4;
const EXIT_TRAVEL = { laugh: EXIT_DISTANCE, meh: -EXIT_DISTANCE };
const EXIT_TIMING = { duration: 320, easing: Easing.out(Easing.quad) };
const RETURN_SPRING = { duration: 320, dampingRatio: 0.8 };
const ACTIVATION_DISTANCE = 8;
const VERTICAL_DAMPING = 0.4;

/** Moves one card. Each card owns its offsets, so none is ever reset for the next card. */
export function useCardDrag({
  memeId,
  isTop,
  verdict,
  screenWidth,
  draggedCardId,
}: CardDragOptions): CardDrag {
  const swipeCard = useSwipeCard();
  const travel = useSharedValue(verdict === null ? 0 : EXIT_TRAVEL[verdict]);
  const offsetY = useSharedValue(0);
  const touchDownX = useSharedValue(0);
  const animatedVerdict = useSharedValue(verdict);

  const settleCard = useCallback(
    (target: Verdict | null) => {
      'worklet';
      animatedVerdict.set(target);
      if (target !== null) {
        travel.set(withTiming(EXIT_TRAVEL[target], EXIT_TIMING));
        return;
      }
      travel.set(withSpring(0, RETURN_SPRING));
      offsetY.set(withSpring(0, RETURN_SPRING));
      draggedCardId.set(null);
    },
    [animatedVerdict, draggedCardId, travel, offsetY],
  );

  useEffect(() => {
    scheduleOnUI(() => {
      // A released drag has started its exit without waiting for React.
      if (animatedVerdict.get() !== verdict) {
        settleCard(verdict);
      }
    });
  }, [animatedVerdict, settleCard, verdict]);

  const followPointer = ({
    absoluteX,
    translationY,
  }: PanGestureHandlerEventPayload): void => {
    'worklet';
    if (animatedVerdict.get() === null) {
      draggedCardId.set(memeId);
      // translationX omits the movement before activation, which can be most of a fast flick.
      travel.set((absoluteX - touchDownX.get()) / screenWidth);
      offsetY.set(translationY * VERTICAL_DAMPING);
    }
  };

  const gesture = Gesture.Pan()
    .withTestId(`drag-${memeId}`)
    .enabled(isTop)
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(({ absoluteX }) => touchDownX.set(absoluteX))
    .onStart(followPointer)
    .onUpdate(followPointer)
    .onEnd(({ velocityX }, isCompleted) => {
      if (animatedVerdict.get() !== null) {
        return;
      }
      const releaseVerdict = isCompleted
        ? getReleaseVerdict(travel.get(), velocityX / screenWidth)
        : null;
      settleCard(releaseVerdict);
      if (releaseVerdict !== null) {
        scheduleOnRN(swipeCard, memeId, releaseVerdict);
      }
    });

  return { gesture, travel, offsetY };
}

import type { ReactElement, ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

interface PopInProps {
  /** When false, the children appear without motion. */
  isEnabled?: boolean;
  children: ReactNode;
}

/** Scales its children up with an overshoot when it mounts. */
export function PopIn({
  isEnabled = true,
  children,
}: PopInProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isEnabled && !isMotionReduced && styles.animation}>
      {children}
    </Animated.View>
  );
}

const styles = css.create({
  animation: {
    animationName: {
      from: { transform: [{ scale: 0.4 }, { rotate: '-8deg' }] },
      '55%': { transform: [{ scale: 1.15 }, { rotate: '3deg' }] },
      to: { transform: [{ scale: 1 }, { rotate: '0deg' }] },
    },
    animationDuration: '380ms',
    animationTimingFunction: 'ease-out',
  },
});

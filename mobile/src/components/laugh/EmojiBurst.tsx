import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';

const EMOJIS = ['😂', '🎉', '🤣', '✨'];
const PARTICLE_COUNT = 16;
const RADIUS_X = 190;
const RADIUS_Y = 130;

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const animation: CSSAnimationProperties = {
    animationName: {
      from: {
        opacity: 1,
        transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 0.5 }],
      },
      '70%': { opacity: 1 },
      to: {
        opacity: 0,
        transform: [
          { translateX: Math.round(RADIUS_X * Math.cos(angle)) },
          { translateY: Math.round(RADIUS_Y * Math.sin(angle)) },
          { scale: 1.3 },
        ],
      },
    },
    animationDuration: index % 2 === 0 ? '1100ms' : '1500ms',
    animationTimingFunction: 'ease-out',
  };
  return { emoji: EMOJIS[index % EMOJIS.length], animation };
});

/** Scatters emoji outwards from the centre of its parent, once. */
export function EmojiBurst(): ReactElement | null {
  return useReducedMotion() ? null : (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {PARTICLES.map(({ emoji, animation }, index) => (
        <Animated.Text
          key={index}
          allowFontScaling={false}
          style={[styles.particle, animation]}
        >
          {emoji}
        </Animated.Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute', opacity: 0, fontSize: 26 },
});

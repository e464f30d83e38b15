import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII, useColors } from '../../theme';
import { AppText } from './AppText';

const TONES = {
  accent: { background: 'accentWash', foreground: 'accent' },
  laugh: { background: 'laughWash', foreground: 'ink' },
  neutral: { background: 'sunken', foreground: 'quietInk' },
  danger: { background: 'danger', foreground: 'onDanger' },
} as const;

interface TagProps {
  label: string;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'accent', style }: TagProps): ReactElement {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADII.pill },
});

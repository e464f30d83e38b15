import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

interface ToolbarProps {
  children: ReactNode;
}

/** The controls between a screen's header and its list. */
export function Toolbar({ children }: ToolbarProps): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tinyGap,
  },
});

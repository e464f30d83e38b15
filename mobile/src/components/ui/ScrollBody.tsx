import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

interface ScrollBodyProps {
  children: ReactNode;
}

/** The scrolling column of surfaces below a screen's header. */
export function ScrollBody({ children }: ScrollBodyProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.gap,
    padding: SPACING.gutter,
    paddingTop: SPACING.tinyGap,
  },
});

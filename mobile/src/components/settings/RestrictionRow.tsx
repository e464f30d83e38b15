import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button, type ButtonProps, Surface } from '../ui';

interface RestrictionRowProps {
  /** Who or what is blocked or muted. */
  children: ReactNode;
  /** Removes the block or mute. */
  action: ButtonProps;
}

export function RestrictionRow({
  children,
  action,
}: RestrictionRowProps): ReactElement {
  return (
    <Surface style={styles.row}>
      <View style={styles.subject}>{children}</View>
      <Button variant="tinted" size="small" {...action} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.smallGap,
    paddingVertical: SPACING.gap,
  },
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});

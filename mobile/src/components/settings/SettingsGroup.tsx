import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Surface } from '../ui';

interface SettingsGroupProps {
  children: ReactNode;
}

export function SettingsGroup({ children }: SettingsGroupProps): ReactElement {
  return <Surface style={styles.group}>{children}</Surface>;
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACING.tinyGap },
});

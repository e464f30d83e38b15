import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useToasts } from '../../hooks/toasts';
import { SPACING } from '../../theme';
import { ToastView } from './ToastView';

/** Displays toasts over the top of any screen, without intercepting touches beside them. */
export function ToastStack(): ReactElement {
  const { visibleToasts } = useStore(useToasts().store);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.stack, { top: insets.top + SPACING.smallGap }]}>
      {visibleToasts.map(toast => (
        <ToastView key={toast.key} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SPACING.gap,
    right: SPACING.gap,
    gap: SPACING.smallGap,
    pointerEvents: 'box-none',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  buttons: readonly ButtonProps[];
}

/** Alternative actions that share a row. While one is loading, all are disabled. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactElement {
  const isBusy = buttons.some(button => button.isLoading);
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button
          key={button.label}
          size="small"
          disabled={isBusy}
          style={styles.button}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  button: { flexGrow: 1, flexShrink: 1 },
});

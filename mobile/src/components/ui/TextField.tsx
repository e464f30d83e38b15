import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends Omit<InputProps, 'isInvalid'> {
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A form field: an Input with its visible label and its hint or error. */
export function TextField({
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="secondaryBold" aria-hidden>
        {inputProps.label}
      </AppText>
      <Input isInvalid={error !== undefined} {...inputProps} />
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="secondary" color="quietInk">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.smallGap },
});

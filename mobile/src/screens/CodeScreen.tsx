import { signInCodeSchema } from '@kikir/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FormScreen, TextField } from '../components/ui';
import { useRequestCode, useSignIn } from '../hooks/signIn';
import { useShowError, useToasts } from '../hooks/toasts';
import { describeError } from '../i18n/describeError';
import type { ScreenProps } from '../navigation/types';
import { hasErrorCode } from '../services/requestError';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const toasts = useToasts();
  const showError = useShowError();
  const signIn = useSignIn(email);
  const requestCode = useRequestCode();
  const [typedCode, setTypedCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitCode(text: string): void {
    const code = signInCodeSchema.safeParse(text).data;
    setErrorMessage(code ? undefined : t('signIn.codeInvalid'));
    if (code && !signIn.isPending) {
      signIn.mutate(code, {
        onError: error => setErrorMessage(describeError(t, error)),
      });
    }
  }

  function changeCode(text: string): void {
    setTypedCode(text);
    setErrorMessage(undefined);
    if (signInCodeSchema.safeParse(text).success) {
      submitCode(text);
    }
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => toasts.show({ title: t('signIn.codeResent') }),
      onError: showError,
    });
  }

  const submitLabel = hasErrorCode(signIn.error, 'unreachable')
    ? t('general.retry')
    : t('signIn.submit');
  return (
    <FormScreen
      title={t('signIn.codeTitle')}
      hint={t('signIn.codeHint', { email })}
      hasBackButton
      footer={
        <>
          <Button
            label={submitLabel}
            isLoading={signIn.isPending}
            onPress={() => submitCode(typedCode)}
          />
          <Button
            label={t('signIn.resendCode')}
            variant="ghost"
            size="small"
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
        </>
      }
    >
      <TextField
        label={t('signIn.codeLabel')}
        value={typedCode}
        error={errorMessage}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(typedCode)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});

import { emailSchema } from '@kikir/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, TextField } from '../components/ui';
import { useRequestCode } from '../hooks/signIn';
import { describeError } from '../i18n/describeError';
import type { ScreenProps } from '../navigation/types';
import { hasErrorCode } from '../services/requestError';

export function EmailScreen({
  navigation,
}: ScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [typedEmail, setTypedEmail] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeEmail(text: string): void {
    setTypedEmail(text);
    setErrorMessage(undefined);
  }

  function submitEmail(): void {
    const email = emailSchema.safeParse(typedEmail).data;
    setErrorMessage(email ? undefined : t('signIn.emailInvalid'));
    if (email && !requestCode.isPending) {
      requestCode.mutate(email, {
        onSuccess: () => navigation.navigate('Code', { email }),
        onError: error => setErrorMessage(describeError(t, error)),
      });
    }
  }

  const submitLabel = hasErrorCode(requestCode.error, 'unreachable')
    ? t('general.retry')
    : t('signIn.sendCode');
  return (
    <FormScreen
      title={t('signIn.emailTitle')}
      hint={t('signIn.emailHint')}
      hasBackButton
      footer={
        <Button
          label={submitLabel}
          isLoading={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <TextField
        label={t('signIn.emailLabel')}
        value={typedEmail}
        error={errorMessage}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
    </FormScreen>
  );
}

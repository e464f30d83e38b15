import {
  displayNameSchema,
  handleSchema,
  LIMITS,
  normalizeHandle,
} from '@kikir/common';
import AtSign from 'lucide-react-native/icons/at-sign';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, FormScreen, TextField } from '../components/ui';
import { useSetHandle } from '../hooks/account';
import { useAppServices } from '../hooks/services';
import { describeError } from '../i18n/describeError';

export function HandleScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const saveHandle = useSetHandle();
  const displayNameRef = useRef<TextInput>(null);
  const [handle, setHandle] = useState('');
  const [displayName, setDisplayName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isHandleValid = handleSchema.safeParse(handle).success;
  const isDisplayNameValid = displayNameSchema.safeParse(displayName).success;

  function changeHandle(text: string): void {
    setHandle(normalizeHandle(text));
    saveHandle.reset();
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (isHandleValid && isDisplayNameValid) {
      saveHandle.mutate({ handle, displayName });
    }
  }

  const serverError = saveHandle.error
    ? describeError(t, saveHandle.error)
    : undefined;
  return (
    <FormScreen
      title={t('onboarding.handleTitle')}
      hint={t('onboarding.handleHint')}
      footer={
        <>
          <Button
            label={t('onboarding.continue')}
            isLoading={saveHandle.isPending}
            onPress={submitForm}
          />
          <Button
            label={t('onboarding.switchAccount')}
            variant="ghost"
            size="small"
            onPress={() => void session.signOut()}
          />
        </>
      }
    >
      <TextField
        label={t('onboarding.handleLabel')}
        icon={AtSign}
        value={handle}
        hint={t('onboarding.handleRule', LIMITS)}
        error={
          hasSubmitted && !isHandleValid
            ? t('onboarding.handleInvalid', LIMITS)
            : serverError
        }
        onChangeText={changeHandle}
        onSubmitEditing={() => displayNameRef.current?.focus()}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        autoFocus
      />
      <TextField
        ref={displayNameRef}
        label={t('onboarding.displayNameLabel')}
        value={displayName}
        error={
          hasSubmitted && !isDisplayNameValid
            ? t('onboarding.displayNameInvalid', LIMITS)
            : undefined
        }
        onChangeText={setDisplayName}
        onSubmitEditing={submitForm}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </FormScreen>
  );
}

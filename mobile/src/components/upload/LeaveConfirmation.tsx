import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../ui';

interface LeaveConfirmationProps {
  hasDraft: boolean;
  isUploading: boolean;
}

/** Asks before the back button, the back gesture or any other navigation discards a draft. */
export function LeaveConfirmation({
  hasDraft,
  isUploading,
}: LeaveConfirmationProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction>();

  usePreventRemove(hasDraft, ({ data }) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });

  if (!preventedAction) {
    return null;
  }
  const texts = isUploading
    ? {
        title: t('upload.leaveTitle'),
        message: t('upload.leaveMessage'),
        confirmLabel: t('upload.leave'),
      }
    : {
        title: t('upload.discardTitle'),
        message: t('upload.discardMessage'),
        confirmLabel: t('upload.discard'),
      };
  return (
    <ConfirmSheet
      {...texts}
      onConfirm={() => navigation.dispatch(preventedAction)}
      onClose={() => setPreventedAction(undefined)}
    />
  );
}

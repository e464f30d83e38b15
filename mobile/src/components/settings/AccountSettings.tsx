import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/account';
import { useAppServices } from '../../hooks/services';
import { useDeleteAccount, useSignOut } from '../../hooks/settings';
import { ConfirmSheet, MenuRow } from '../ui';
import { SettingsGroup } from './SettingsGroup';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { email } = useMe();
  const [confirmation, setConfirmation] = useState<'signOut' | 'delete'>();
  const signOut = useSignOut(() => setConfirmation('signOut'));
  const deleteAccount = useDeleteAccount();
  return (
    <SettingsGroup>
      <MenuRow
        icon={LogOut}
        label={t('settings.signOut')}
        detail={email}
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <MenuRow
        icon={Trash}
        label={t('settings.deleteAccount')}
        isDestructive
        isLoading={deleteAccount.isPending}
        onPress={() => setConfirmation('delete')}
      />
      {confirmation === 'signOut' && (
        <ConfirmSheet
          title={t('settings.unsentTitle')}
          message={t('settings.unsentMessage')}
          confirmLabel={t('settings.signOutAnyway')}
          onConfirm={() => void session.signOut()}
          onClose={() => setConfirmation(undefined)}
        />
      )}
      {confirmation === 'delete' && (
        <ConfirmSheet
          title={t('settings.deleteTitle')}
          message={t('settings.deleteMessage')}
          confirmLabel={t('settings.deleteConfirm')}
          onConfirm={() => deleteAccount.mutate({})}
          onClose={() => setConfirmation(undefined)}
        />
      )}
    </SettingsGroup>
  );
}

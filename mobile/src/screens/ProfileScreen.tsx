import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../components/ui';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('general.tabs.profile')} />
    </Screen>
  );
}

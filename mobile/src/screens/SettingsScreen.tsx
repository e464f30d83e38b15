import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSettings } from '../components/settings/AccountSettings';
import { LegalLinks } from '../components/settings/LegalLinks';
import { NavigationRow } from '../components/settings/NavigationRow';
import { PreferenceSettings } from '../components/settings/PreferenceSettings';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { Header, Screen, ScrollBody } from '../components/ui';
import { useMe } from '../hooks/account';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMe();
  return (
    <Screen>
      <Header title={t('settings.title')} hasBackButton />
      <ScrollBody>
        {role === 'staff' && (
          <SettingsGroup>
            <NavigationRow
              icon={Flag}
              label={t('moderation.title')}
              screenName="Moderation"
            />
          </SettingsGroup>
        )}
        <PreferenceSettings />
        <LegalLinks />
        <AccountSettings />
      </ScrollBody>
    </Screen>
  );
}

import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPage, useOpenUrl } from '../../hooks/links';
import { useContactEmail } from '../../hooks/settings';
import { Icon, MenuRow } from '../ui';
import { SettingsGroup } from './SettingsGroup';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const openUrl = useOpenUrl();
  const contactEmail = useContactEmail();
  const linkIcon = <Icon icon={ExternalLink} color="quietInk" size={16} />;
  return (
    <SettingsGroup>
      <MenuRow
        icon={FileText}
        label={t('settings.terms')}
        onPress={() => openPage('terms')}
      >
        {linkIcon}
      </MenuRow>
      <MenuRow
        icon={Shield}
        label={t('settings.privacy')}
        onPress={() => openPage('privacy')}
      >
        {linkIcon}
      </MenuRow>
      {contactEmail !== undefined && (
        <MenuRow
          icon={Mail}
          label={t('settings.contact')}
          detail={contactEmail}
          onPress={() => openUrl(`mailto:${contactEmail}`)}
        >
          {linkIcon}
        </MenuRow>
      )}
    </SettingsGroup>
  );
}

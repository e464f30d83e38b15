import Ban from 'lucide-react-native/icons/ban';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useMe, useUpdateMe } from '../../hooks/account';
import { useFollowRequestCount } from '../../hooks/friends';
import { useSetPrivacy } from '../../hooks/settings';
import { useColors } from '../../theme';
import { LanguageToggle, MenuRow } from '../ui';
import { NavigationRow } from './NavigationRow';
import { SettingsGroup } from './SettingsGroup';

export function PreferenceSettings(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const me = useMe();
  const updateMe = useUpdateMe();
  const setPrivacy = useSetPrivacy();
  const hasRequests = useFollowRequestCount() > 0;
  return (
    <SettingsGroup>
      <MenuRow
        icon={Lock}
        label={t('friends.private')}
        detail={
          hasRequests
            ? t('settings.privateHintWithRequests')
            : t('settings.privateHint')
        }
      >
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={t('friends.private')}
          value={
            setPrivacy.isPending ? setPrivacy.variables.isPrivate : me.isPrivate
          }
          disabled={setPrivacy.isPending}
          onValueChange={isPrivate => setPrivacy.mutate({ isPrivate })}
          trackColor={{ false: colors.quietInk, true: colors.accent }}
          thumbColor={colors.onBrand}
        />
      </MenuRow>
      <MenuRow icon={Languages} label={t('general.language')}>
        <LanguageToggle onChange={language => updateMe.mutate({ language })} />
      </MenuRow>
      <NavigationRow
        icon={Layers}
        label={t('settings.categories')}
        detail={me.categories
          .map(category => t(`categories.${category}`))
          .join(', ')}
        screenName="EditCategories"
      />
      <NavigationRow
        icon={Ban}
        label={t('settings.blockedAndMuted')}
        screenName="Blocked"
      />
    </SettingsGroup>
  );
}

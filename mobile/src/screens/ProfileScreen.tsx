import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendsButton } from '../components/friends/FriendsButton';
import { HumourCard } from '../components/profile/HumourCard';
import { LevelCard } from '../components/profile/LevelCard';
import { SoulmateCard } from '../components/profile/SoulmateCard';
import { StreakCards } from '../components/profile/StreakCards';
import { UploadGrid } from '../components/profile/UploadGrid';
import { Header, IconButton, Screen, ScrollBody } from '../components/ui';
import { useMe, useMeQuery } from '../hooks/account';
import { useRefetchOnFocus } from '../hooks/focusRefetch';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  useRefetchOnFocus(useMeQuery());
  return (
    <Screen>
      <Header title={t('general.tabs.profile')}>
        <FriendsButton icon={UsersRound} />
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <ScrollBody>
        <LevelCard user={me} />
        <StreakCards />
        <SoulmateCard soulmate={me.soulmate} />
        <HumourCard />
        <UploadGrid />
      </ScrollBody>
    </Screen>
  );
}

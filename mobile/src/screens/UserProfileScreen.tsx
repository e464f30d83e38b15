import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UserActions } from '../components/friends/UserActions';
import { UserCard } from '../components/friends/UserCard';
import {
  EmptyState,
  Header,
  QueryFallback,
  Screen,
  ScrollBody,
} from '../components/ui';
import { useUserProfile } from '../hooks/friends';
import type { ScreenProps } from '../navigation/types';
import { hasErrorCode } from '../services/requestError';

export function UserProfileScreen({
  navigation,
  route,
}: ScreenProps<'UserProfile'>): ReactElement {
  const { t } = useTranslation();
  const query = useUserProfile(route.params.userId);

  /** Also leaves the blocked user's thread, which no longer loads. */
  function leaveBlockedUser(): void {
    if (navigation.getState().routes.at(-2)?.name === 'Thread') {
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  function renderContent(): ReactElement {
    // A cached profile outlives a block, a suspension or a deletion.
    if (hasErrorCode(query.error, 'not_found')) {
      return <EmptyState icon={UserRound} message={t('friends.unavailable')} />;
    }
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    return (
      <ScrollBody>
        <UserCard user={query.data} />
        <UserActions user={query.data} onBlocked={leaveBlockedUser} />
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <Header title={t('general.tabs.profile')} hasBackButton />
      {renderContent()}
    </Screen>
  );
}

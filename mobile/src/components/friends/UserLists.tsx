import type { FriendKind, PublicProfile } from '@kikir/common';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/account';
import { useFriends, useUserSearch } from '../../hooks/friends';
import { EmptyState, PagedList } from '../ui';
import { UserRow } from './UserRow';

interface FriendListProps {
  kind: FriendKind;
}

interface SearchResultsProps {
  handlePrefix: string;
}

function renderUser(user: PublicProfile): ReactElement {
  return <UserRow key={user.id} user={user} />;
}

export function FriendList({ kind }: FriendListProps): ReactElement {
  const { t } = useTranslation();
  const { handle } = useMe();
  const query = useFriends(kind);
  return (
    <PagedList
      query={query}
      getKey={user => user.id}
      renderItem={renderUser}
      emptyState={
        <EmptyState
          icon={UsersRound}
          message={t(`friends.empty.${kind}`, { handle })}
        />
      }
    />
  );
}

export function SearchResults({
  handlePrefix,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const query = useUserSearch(handlePrefix);
  return (
    <PagedList
      query={query}
      getKey={user => user.id}
      renderItem={renderUser}
      emptyState={
        <EmptyState
          icon={Search}
          message={t('friends.noResults', { handlePrefix })}
        />
      }
    />
  );
}

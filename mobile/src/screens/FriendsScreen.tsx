import { FRIEND_KINDS, type FriendKind, normalizeHandle } from '@kikir/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FriendList, SearchResults } from '../components/friends/UserLists';
import {
  Header,
  Screen,
  SearchInput,
  SegmentedControl,
  Toolbar,
} from '../components/ui';
import { useMe } from '../hooks/account';
import { useDebouncedValue } from '../hooks/debouncedValue';
import { useFollowRequestCount } from '../hooks/friends';

const SEARCH_DELAY_MS = 200;

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPrivate } = useMe();
  const requestCount = useFollowRequestCount();
  const [selectedKind, setSelectedKind] = useState<FriendKind>(
    requestCount > 0 ? 'requests' : 'mutuals',
  );
  const [searchText, setSearchText] = useState('');
  const handlePrefix = useDebouncedValue(
    normalizeHandle(searchText),
    SEARCH_DELAY_MS,
  );
  const isSearching = handlePrefix !== '';

  // Only a private account receives requests.
  const kinds = FRIEND_KINDS.filter(kind => kind !== 'requests' || isPrivate);
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Header title={t('friends.title')} hasBackButton />
        <Toolbar>
          <SearchInput
            label={t('friends.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {!isSearching && (
            <SegmentedControl
              label={t('friends.title')}
              segments={kinds.map(kind => ({
                value: kind,
                label:
                  kind === 'requests' && requestCount > 0
                    ? t('friends.requestCount', { requestCount })
                    : t(`friends.kinds.${kind}`),
              }))}
              value={selectedKind}
              onChange={setSelectedKind}
            />
          )}
        </Toolbar>
        {isSearching ? (
          <SearchResults handlePrefix={handlePrefix} />
        ) : (
          <FriendList key={selectedKind} kind={selectedKind} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

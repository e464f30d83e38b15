import type { UserSummary } from '@kikir/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { useMe } from '../../hooks/account';
import { filterFriends } from '../../services/chat/friendSearch';
import { SPACING } from '../../theme';
import { AppText, SearchInput, Tag, Touchable, UserLabel } from '../ui';

interface RecipientListProps {
  friends: readonly UserSummary[];
  /** Replaces the "no match" text while `friends` is incomplete. */
  fallback?: ReactElement;
  onSelect: (friend: UserSummary) => void;
}

const ROW_HEIGHT = 64;
/** The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 4.5;

export function RecipientList({
  friends,
  fallback,
  onSelect,
}: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const { soulmateId } = useMe();
  const [searchText, setSearchText] = useState('');
  // Independent of the matches, so that the sheet does not move during a search.
  const height = Math.min(friends.length, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT;

  return (
    <>
      <SearchInput
        label={t('chat.send.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={filterFriends(friends, searchText)}
        keyExtractor={friend => friend.id}
        renderItem={({ item: friend }) => (
          <Touchable onPress={() => onSelect(friend)} style={styles.row}>
            <UserLabel user={friend} />
            {friend.id === soulmateId && (
              <Tag label={t('chat.send.soulmate')} />
            )}
          </Touchable>
        )}
        ListEmptyComponent={
          fallback ?? (
            <AppText color="quietInk" style={styles.noMatches}>
              {t('chat.send.noMatches')}
            </AppText>
          )
        }
        keyboardShouldPersistTaps="handled"
        style={{ height }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    minHeight: ROW_HEIGHT,
  },
  noMatches: { paddingVertical: SPACING.narrowGutter, textAlign: 'center' },
});

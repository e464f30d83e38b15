import type { Meme } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { useSavedLaughs } from '../../../hooks/send';
import { loadNextPage } from '../../../services/cache/loadNextPage';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { MemeImage } from '../../meme/MemeImage';
import {
  type CloseSheet,
  EmptyState,
  QueryFallback,
  Sheet,
  Touchable,
} from '../../ui';

interface SavedLaughsSheetProps {
  onSelect: (meme: Meme) => void;
  onClose: () => void;
}

const COLUMN_COUNT = 2;
const WINDOW_HEIGHT_FRACTION = 0.55;

export function SavedLaughsSheet({
  onSelect,
  onClose,
}: SavedLaughsSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const query = useSavedLaughs();

  function openDeck(): void {
    navigation.navigate('Tabs', { screen: 'Deck' }, { pop: true });
  }

  function renderContent(closeSheet: CloseSheet): ReactElement {
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    if (query.data.length === 0) {
      return (
        <EmptyState
          icon={Images}
          message={t('chat.savedLaughs.empty')}
          action={{
            label: t('chat.savedLaughs.openDeck'),
            onPress: () => closeSheet(openDeck),
          }}
        />
      );
    }
    return (
      <FlatList
        data={query.data}
        numColumns={COLUMN_COUNT}
        keyExtractor={meme => meme.id}
        renderItem={({ item: meme }) => (
          <Touchable
            accessibilityHint={t('chat.savedLaughs.sendHint')}
            onPress={() => closeSheet(() => onSelect(meme))}
            style={styles.cell}
          >
            <MemeImage meme={meme} style={styles.image} />
          </Touchable>
        )}
        onEndReached={() => void loadNextPage(query)}
      />
    );
  }

  return (
    <Sheet title={t('chat.savedLaughs.title')} onClose={onClose}>
      {closeSheet => (
        <View style={[styles.content, { height }]}>
          {renderContent(closeSheet)}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { marginHorizontal: -SPACING.tinyGap },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: SPACING.tinyGap },
  image: {
    aspectRatio: 1,
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));

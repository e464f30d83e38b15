import type { Card } from '@kikir/common';
import Flag from 'lucide-react-native/icons/flag';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOnline } from '../../hooks/connectivity';
import { useSwipeCard } from '../../hooks/deck';
import { SPACING } from '../../theme';
import { SendSheet } from '../send/SendSheet';
import { IconButton } from '../ui';
import { CardReportSheet } from './CardReportSheet';

interface DeckButtonsProps {
  topCard: Card | undefined;
}

/** A shorter window gets smaller buttons, which leaves more height for the meme. */
const MIN_REGULAR_WINDOW_HEIGHT = 640;

export function DeckButtons({ topCard }: DeckButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const outerSize = isCompact ? 'small' : 'medium';
  const verdictSize = isCompact ? 'medium' : 'large';
  const isOnline = useIsOnline();
  const swipeCard = useSwipeCard();
  // A sheet keeps the card that it was opened for, even if the top card changes.
  const [cardToReport, setCardToReport] = useState<Card>();
  const [cardToSend, setCardToSend] = useState<Card>();

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={Flag}
          label={t('reports.report')}
          size={outerSize}
          color="quietInk"
          disabled={!topCard}
          onPress={() => setCardToReport(topCard)}
        />
        <IconButton
          icon={Meh}
          label={t('deck.verdicts.meh')}
          size={verdictSize}
          disabled={!topCard}
          onPress={() => topCard && swipeCard(topCard.id, 'meh')}
        />
        <IconButton
          icon={Laugh}
          label={t('deck.verdicts.laugh')}
          size={verdictSize}
          variant="laugh"
          disabled={!topCard}
          onPress={() => topCard && swipeCard(topCard.id, 'laugh')}
        />
        <IconButton
          icon={Send}
          label={t('deck.send')}
          size={outerSize}
          variant="primary"
          disabled={!topCard || !isOnline}
          onPress={() => setCardToSend(topCard)}
        />
      </View>
      {cardToReport && (
        <CardReportSheet
          card={cardToReport}
          onClose={() => setCardToReport(undefined)}
        />
      )}
      {cardToSend && (
        <SendSheet meme={cardToSend} onClose={() => setCardToSend(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.narrowGutter,
    paddingVertical: SPACING.gap,
  },
});

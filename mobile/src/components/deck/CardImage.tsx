import { type Card, VERDICTS } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSkipIfImageIsGone, useSwipeCard } from '../../hooks/deck';
import { SPACING } from '../../theme';
import { MemeImage } from '../meme/MemeImage';
import { ImageLoader, Tag } from '../ui';

interface CardImageProps {
  card: Card;
  onPress: () => void;
}

/** A strip with a greater ratio of its sides is too small to read inside the card. */
const MAX_READABLE_SIDE_RATIO = 2.2;
const MAX_TAP_DISTANCE = 8;

function isStrip({ width, height }: Card): boolean {
  return Math.max(width / height, height / width) > MAX_READABLE_SIDE_RATIO;
}

export function CardImage({ card, onPress }: CardImageProps): ReactElement {
  const { t } = useTranslation();
  const swipeCard = useSwipeCard();
  const skipIfImageIsGone = useSkipIfImageIsGone();
  const tap = Gesture.Tap()
    .withTestId(`tap-${card.id}`)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(onPress);

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'laugh' || actionName === 'meh') {
      swipeCard(card.id, actionName);
    } else {
      onPress();
    }
  }

  return (
    <ImageLoader onError={() => skipIfImageIsGone(card)}>
      {loadListeners => (
        <GestureDetector gesture={tap}>
          <View
            accessible
            accessibilityHint={t('meme.zoomHint')}
            accessibilityActions={[
              { name: 'activate', label: t('deck.zoom') },
              ...VERDICTS.map(name => ({
                name,
                label: t(`deck.verdicts.${name}`),
              })),
            ]}
            onAccessibilityAction={handleAccessibilityAction}
            style={StyleSheet.absoluteFill}
          >
            <MemeImage
              meme={card}
              style={StyleSheet.absoluteFill}
              {...loadListeners}
            />
            {isStrip(card) && (
              <Tag label={t('deck.tapToRead')} style={styles.tag} />
            )}
          </View>
        </GestureDetector>
      )}
    </ImageLoader>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    right: SPACING.smallGap,
    bottom: SPACING.smallGap,
  },
});

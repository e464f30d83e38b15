import type { Card } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, getShadow, RADII, SPACING } from '../../theme';
import { MemeCredit } from '../meme/MemeCredit';
import { AppText, IconButton, Tag } from '../ui';
import { CardImage } from './CardImage';

interface CardFaceProps {
  card: Card;
}

export const CardFace = memo(function CardFaceView({
  card,
}: CardFaceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const category = t(`categories.${card.category}`);
  const openZoom = (): void => navigation.navigate('Zoom', { meme: card });

  return (
    <View style={styles.face}>
      <View style={styles.header}>
        <Tag label={category} />
        <AppText
          variant="secondary"
          color="quietInk"
          numberOfLines={2}
          style={styles.reason}
        >
          {t(`deck.reasons.${card.reason}`, { category })}
        </AppText>
        <IconButton
          icon={Maximize2}
          label={t('deck.zoom')}
          variant="ghost"
          onPress={openZoom}
        />
      </View>
      <CardImage card={card} onPress={openZoom} />
      <View style={styles.footer}>
        {card.caption !== '' && (
          <AppText variant="name" numberOfLines={2}>
            {card.caption}
          </AppText>
        )}
        <MemeCredit meme={card} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  face: {
    flex: 1,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: getShadow(colors),
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.tinyGap,
    paddingLeft: SPACING.narrowGutter,
  },
  reason: { flex: 1, marginLeft: SPACING.smallGap },
  footer: {
    gap: 2,
    paddingHorizontal: SPACING.narrowGutter,
    paddingVertical: 14,
  },
}));

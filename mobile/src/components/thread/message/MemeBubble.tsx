import type { Meme } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { MemeCredit } from '../../meme/MemeCredit';
import { MemeImage } from '../../meme/MemeImage';
import { AppText, ImageLoader, Touchable } from '../../ui';

interface MemeBubbleProps extends Omit<PressableProps, 'style'> {
  meme: Meme;
}

const IMAGE_WIDTH = 248;
/** A taller meme is scaled down to fit, and reads at full width in the zoom view. */
const MAX_IMAGE_HEIGHT = 340;
/** Leaves room for the retry button of an image that failed to load. */
const MIN_IMAGE_HEIGHT = 104;

function getImageHeight({ width, height }: Meme): number {
  const scaledHeight = Math.round((IMAGE_WIDTH * height) / width);
  return Math.min(Math.max(scaledHeight, MIN_IMAGE_HEIGHT), MAX_IMAGE_HEIGHT);
}

export function MemeBubble({
  meme,
  ...pressableProps
}: MemeBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bubble}>
      {/* The key keeps a recycled row from displaying its previous image. */}
      <View key={meme.id} style={{ height: getImageHeight(meme) }}>
        <ImageLoader>
          {loadListeners => (
            <Touchable
              accessibilityHint={t('meme.zoomHint')}
              onPress={() => navigation.navigate('Zoom', { meme })}
              style={styles.image}
              {...pressableProps}
            >
              <MemeImage meme={meme} style={styles.image} {...loadListeners} />
            </Touchable>
          )}
        </ImageLoader>
      </View>
      <View style={styles.footer}>
        {meme.caption !== '' && (
          <AppText variant="secondaryBold" numberOfLines={3}>
            {meme.caption}
          </AppText>
        )}
        <MemeCredit meme={meme} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    boxSizing: 'content-box',
    width: IMAGE_WIDTH,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADII.control,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  image: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.smallGap,
  },
}));

import type { Meme } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { MemeCredit } from '../../meme/MemeCredit';
import { MemeImage } from '../../meme/MemeImage';
import { AppText, Touchable } from '../../ui';

interface MemeBubbleProps extends Omit<PressableProps, 'style'> {
  meme: Meme;
}

const IMAGE_WIDTH = 248;
/** A taller meme is scaled down to fit, and reads at full width in the zoom view. */
const MAX_IMAGE_HEIGHT = 340;

export function MemeBubble({
  meme,
  ...pressableProps
}: MemeBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const height = Math.min(
    Math.round((IMAGE_WIDTH * meme.height) / meme.width),
    MAX_IMAGE_HEIGHT,
  );
  return (
    <View style={styles.bubble}>
      <Touchable
        accessibilityHint={t('chat.message.zoomHint')}
        onPress={() => navigation.navigate('Zoom', { meme })}
        {...pressableProps}
      >
        {/* The key keeps a recycled row from displaying its previous image. */}
        <MemeImage
          key={meme.id}
          meme={meme}
          style={[styles.image, { height }]}
        />
      </Touchable>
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
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADII.control,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  image: { width: IMAGE_WIDTH, backgroundColor: colors.sunken },
  footer: {
    width: IMAGE_WIDTH,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.smallGap,
  },
}));

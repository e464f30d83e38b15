import type { Meme } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { MemeCredit } from '../meme/MemeCredit';
import { MemeImage } from '../meme/MemeImage';
import { AppText, Touchable } from '../ui';

interface ReviewedMemeProps {
  meme: Meme;
}

/** A meme with its caption and credit. A press opens the zoom view. */
export function ReviewedMeme({ meme }: ReviewedMemeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View>
      <Touchable
        accessibilityHint={t('meme.zoomHint')}
        onPress={() => navigation.navigate('Zoom', { meme })}
        style={styles.frame}
      >
        <MemeImage meme={meme} style={styles.image} />
      </Touchable>
      {meme.caption !== '' && (
        <AppText variant="bodyBold">{meme.caption}</AppText>
      )}
      <MemeCredit meme={meme} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    marginBottom: SPACING.smallGap,
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  image: { height: 200 },
}));

import type { Meme } from '@kikir/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageViewProps } from '../../device/types';
import { useDevice } from '../../hooks/services';

interface MemeImageProps extends Pick<
  ImageViewProps,
  'style' | 'onLoad' | 'onError'
> {
  meme: Meme;
}

/** A meme's image with its alt text. It is never cropped. */
export function MemeImage({
  meme,
  ...imageProps
}: MemeImageProps): ReactElement {
  const { t } = useTranslation();
  const { ImageView } = useDevice().imageCache;
  const altText =
    meme.altText ||
    meme.caption ||
    t('meme.defaultAltText', { creatorName: meme.creatorName });
  return (
    <ImageView
      uri={meme.imageUrl}
      resizeMode="contain"
      accessibilityLabel={altText}
      {...imageProps}
    />
  );
}

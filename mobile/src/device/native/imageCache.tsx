import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import FastImage, { type FastImageProps } from 'react-native-fast-image';
import type { ImageCache, ImageViewProps } from '../types';

function ImageView({ uri, style, ...props }: ImageViewProps): ReactElement {
  const hasLabel = props.accessibilityLabel !== undefined;
  return (
    <FastImage
      {...props}
      source={{ uri }}
      // FastImage applies the style to a View, but its type allows only numeric radii.
      style={style as FastImageProps['style']}
      // Without it, a recycled list row shows its previous image until this one loads.
      recyclingKey={uri}
      // TalkBack reads a label into the enclosing button only if the image is not focusable itself.
      accessible={hasLabel && Platform.OS === 'ios'}
      accessibilityRole={hasLabel ? 'image' : undefined}
      accessibilityIgnoresInvertColors
    />
  );
}

export const imageCache: ImageCache = {
  ImageView,

  prefetch(uris) {
    // Disk only: a decoded 1080 px square takes 4.7 MB of memory.
    void FastImage.preload(uris.map(uri => ({ uri, memoryCache: false })));
  },

  async clear() {
    await Promise.all([
      FastImage.clearMemoryCache(),
      FastImage.clearDiskCache(),
    ]);
  },
};

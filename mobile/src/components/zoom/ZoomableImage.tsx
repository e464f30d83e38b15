import type { Meme } from '@kikir/common';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  type CommonZoomState,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import { MemeImage } from '../meme/MemeImage';
import type { LoadListeners } from '../ui';

interface ZoomableImageProps extends LoadListeners {
  meme: Meme;
}

/** The least magnification of a double tap. A larger image zooms to one pixel per point. */
const MIN_ZOOMED_SCALE = 2.5;

/** Displays a meme at the screen's width, from its top edge, with pan, pinch and double tap. */
export function ZoomableImage({
  meme,
  ...loadListeners
}: ZoomableImageProps): ReactElement {
  const { width, scale: pixelRatio } = useWindowDimensions();
  const height = (width * meme.height) / meme.width;
  // Android decodes an image at its layout size. A smaller size would blur the zoom,
  // and a larger one can exceed the bitmap limit with a tall strip.
  const sourceSizeStyle = {
    width: meme.width / pixelRatio,
    height: meme.height / pixelRatio,
    transform: [{ scale: (width * pixelRatio) / meme.width }],
  };
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [isAligned, setIsAligned] = useState(false);

  function alignToTop(): void {
    // ResumableZoom clamps the offset, so an image that fits stays centred.
    zoomRef.current?.setTransformState(
      { scale: 1, translateX: 0, translateY: height },
      false,
    );
    setIsAligned(true);
  }

  function alignWhenMeasured({
    containerSize,
    childSize,
  }: CommonZoomState<number>): void {
    'worklet';
    // Both sizes are 1 until their first layout.
    if (containerSize.height > 1 && childSize.height > 1) {
      scheduleOnRN(alignToTop);
    }
  }

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={Math.max(MIN_ZOOMED_SCALE, meme.width / width)}
      onUpdate={isAligned ? undefined : alignWhenMeasured}
    >
      <View
        style={[styles.frame, { width, height }, !isAligned && styles.hidden]}
      >
        <MemeImage meme={meme} style={sourceSizeStyle} {...loadListeners} />
      </View>
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
});

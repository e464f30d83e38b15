import type {
  ImageCache,
  ImageViewProps,
} from '@kikir/mobile/src/device/types';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { isSwitchedOffline } from './connectivity';

/** Displays images from Cache Storage, which survives a reload as a phone's disk cache does. */
export function createImageCache(phoneName: string): ImageCache {
  const cacheName = `kikir:${phoneName}:images`;

  async function loadImage(uri: string): Promise<Response> {
    const cache = await caches.open(cacheName);
    const cachedResponse = await cache.match(uri);
    if (cachedResponse) {
      return cachedResponse;
    }
    if (isSwitchedOffline(phoneName)) {
      throw new Error(`${uri} is not cached and the phone is offline`);
    }
    const response = await fetch(uri);
    if (!response.ok) {
      throw new Error(`${uri} responded ${response.status}`);
    }
    await cache.put(uri, response.clone());
    return response;
  }

  function CachedImage({
    uri,
    resizeMode,
    accessibilityLabel = '',
    onLoad,
    onError,
  }: ImageViewProps): ReactElement | null {
    const [objectUrl, setObjectUrl] = useState<string>();
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
      let isMounted = true;
      const urlPromise = loadImage(uri).then(async response =>
        URL.createObjectURL(await response.blob()),
      );
      urlPromise.then(setObjectUrl, () => isMounted && reportError());
      return () => {
        isMounted = false;
        void Promise.allSettled([
          urlPromise.then(url => URL.revokeObjectURL(url)),
        ]);
      };
    }, [uri]);

    if (!objectUrl) {
      return accessibilityLabel ? (
        <span role="img" aria-label={accessibilityLabel} />
      ) : null;
    }
    return (
      <img
        className="cached-image"
        src={objectUrl}
        alt={accessibilityLabel}
        draggable={false}
        onLoad={onLoad}
        onError={onError}
        style={{ objectFit: resizeMode }}
      />
    );
  }

  function ImageView(props: ImageViewProps): ReactElement {
    return (
      <View style={props.style}>
        <CachedImage key={props.uri} {...props} />
      </View>
    );
  }

  return {
    ImageView,
    // A failed prefetch is retried when the image is displayed.
    prefetch: uris => void Promise.allSettled(uris.map(loadImage)),
    async clear() {
      await caches.delete(cacheName);
    },
  };
}

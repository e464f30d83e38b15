import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ImageViewProps } from '../../device/types';
import { useIsOnline } from '../../hooks/connectivity';
import { useColors } from '../../theme';
import { EmptyState } from './EmptyState';

export type LoadListeners = Pick<ImageViewProps, 'onLoad' | 'onError'>;

interface ImageLoaderProps {
  onError?: () => void;
  /** Renders the image, which receives `loadListeners`. A retry mounts it again. */
  children: (loadListeners: LoadListeners) => ReactElement;
}

type LoadStatus = 'loading' | 'loaded' | 'failed';

/** Fills its parent with an image, a spinner while that loads, or a retry if it fails. */
export function ImageLoader({
  onError,
  children,
}: ImageLoaderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<LoadStatus>('loading');

  useEffect(() => {
    if (isOnline) {
      setStatus(current => (current === 'failed' ? 'loading' : current));
    }
  }, [isOnline]);

  function handleError(): void {
    setStatus('failed');
    onError?.();
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.sunken }]}>
      {status === 'loading' && (
        <ActivityIndicator
          color={colors.quietInk}
          aria-label={t('general.loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'failed' ? (
        <EmptyState
          icon={ImageOff}
          message={t('deck.imageFailed')}
          action={{
            label: t('general.retry'),
            onPress: () => setStatus('loading'),
          }}
        />
      ) : (
        children({ onLoad: () => setStatus('loaded'), onError: handleError })
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});

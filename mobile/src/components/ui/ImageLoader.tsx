import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImageViewProps } from '../../device/types';
import { useIsOnline } from '../../hooks/connectivity';
import { SPACING, useColors } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Spinner } from './Spinner';

export type LoadListeners = Pick<ImageViewProps, 'onLoad' | 'onError'>;

interface ImageLoaderProps {
  onError?: () => void;
  /** Renders the image, which receives `loadListeners`. A retry mounts it again. */
  children: (loadListeners: LoadListeners) => ReactElement;
}

type LoadStatus = 'loading' | 'slow' | 'loaded' | 'failed';

/** A cached image loads within this time, so no spinner flashes for it. */
const SPINNER_DELAY_MS = 400;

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

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(
      () => setStatus(current => (current === 'loading' ? 'slow' : current)),
      SPINNER_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [status]);

  function handleError(): void {
    setStatus('failed');
    onError?.();
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.sunken }]}>
      {status === 'slow' && <Spinner style={StyleSheet.absoluteFill} />}
      {status === 'failed' ? (
        <View style={styles.failure}>
          <AppText color="quietInk">{t('meme.imageFailed')}</AppText>
          <Button
            label={t('general.retry')}
            size="small"
            onPress={() => setStatus('loading')}
          />
        </View>
      ) : (
        children({ onLoad: () => setStatus('loaded'), onError: handleError })
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  failure: { alignItems: 'center', gap: SPACING.gap, padding: SPACING.gap },
});

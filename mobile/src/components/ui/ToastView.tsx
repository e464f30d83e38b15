import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/announcement';
import { useDevice } from '../../hooks/services';
import { useToasts } from '../../hooks/toasts';
import type { Toast } from '../../services/toasts';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
} from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Surface } from './Surface';

interface ToastViewProps {
  toast: Toast;
}

const PLAIN_DURATION_MS = 3_000;
/** Also the time within which a report or block can be undone. */
const INTERACTIVE_DURATION_MS = 5_000;
const DISMISS_DRAG_DISTANCE = 16;

export function ToastView({ toast }: ToastViewProps): ReactElement {
  const styles = useStyles();
  const toasts = useToasts();
  const { ImageView } = useDevice().imageCache;
  const { title, detail, emoji, imageUrl, actions, onPress } = toast;
  const isInteractive = onPress !== undefined || actions !== undefined;

  useAnnouncement(title);
  useEffect(() => {
    const timer = setTimeout(
      () => toasts.dismiss(toast),
      isInteractive ? INTERACTIVE_DURATION_MS : PLAIN_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toasts, toast, isInteractive]);

  function dismissAndRun(action: () => void): void {
    toasts.dismiss(toast);
    action();
  }

  const swipeUpGesture = Gesture.Pan()
    .activeOffsetY(-DISMISS_DRAG_DISTANCE)
    .runOnJS(true)
    .onStart(() => toasts.dismiss(toast));

  return (
    <GestureDetector gesture={swipeUpGesture}>
      <Animated.View
        role="status"
        entering={FadeInUp}
        exiting={FadeOutUp}
        style={!isInteractive && styles.passThrough}
      >
        <Surface
          onPress={onPress && (() => dismissAndRun(onPress))}
          style={styles.toast}
        >
          {emoji !== undefined && (
            <AppText aria-hidden allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </AppText>
          )}
          <View style={styles.texts}>
            <AppText variant="bodyBold">{title}</AppText>
            {detail !== undefined && (
              <AppText variant="secondary" color="quietInk">
                {detail}
              </AppText>
            )}
          </View>
          {imageUrl !== undefined && (
            <ImageView
              uri={imageUrl}
              resizeMode="contain"
              style={styles.thumbnail}
            />
          )}
          {actions && (
            <View style={styles.actions}>
              {actions.map(action => (
                <Button
                  key={action.label}
                  label={action.label}
                  variant="tinted"
                  size="small"
                  onPress={() => dismissAndRun(action.onPress)}
                />
              ))}
            </View>
          )}
        </Surface>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  passThrough: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.gap,
    minHeight: 56,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.line,
  },
  emoji: { fontSize: 28, lineHeight: 36 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  thumbnail: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: SPACING.smallGap,
  },
}));

import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDeckQuery } from '../../hooks/deck';
import { EmptyState, QueryFallback } from '../ui';

const ACTIVATION_DISTANCE = 10;
const REFRESH_DISTANCE = 80;
const PULL_DAMPING = 0.4;

/** Explains why there is no card: loading, offline, failed, or all seen. */
export function EmptyDeck(): ReactElement {
  const { t } = useTranslation();
  const query = useDeckQuery();
  const refreshDeck = (): void => void query.refetch();

  const offsetY = useSharedValue(0);
  const pullStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  const pull = Gesture.Pan()
    .withTestId('pull-to-refresh')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) =>
      offsetY.set(Math.max(0, translationY) * PULL_DAMPING),
    )
    .onEnd(({ translationY }) => {
      offsetY.set(withSpring(0));
      if (translationY >= REFRESH_DISTANCE) {
        scheduleOnRN(refreshDeck);
      }
    });

  if (!query.data?.isExhausted || query.isError || query.isPaused) {
    return <QueryFallback query={query} />;
  }
  return (
    <GestureDetector gesture={pull}>
      <Animated.View style={[StyleSheet.absoluteFill, pullStyle]}>
        <EmptyState
          icon={PartyPopper}
          message={t('deck.empty')}
          action={{
            label: t('deck.refresh'),
            isLoading: query.isFetching,
            onPress: refreshDeck,
          }}
        />
      </Animated.View>
    </GestureDetector>
  );
}

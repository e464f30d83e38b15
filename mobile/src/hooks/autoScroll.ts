import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface AutoScroll<Item> {
  /** True when more than one viewport of content lies below the visible part. */
  isFarFromEnd: boolean;
  scrollToEnd: () => void;
  listProps: Pick<
    FlashListProps<Item>,
    'onScroll' | 'onContentSizeChange' | 'onLayout'
  > & { ref: Ref<FlashListRef<Item>> };
}

const END_TOLERANCE = 24;

/**
 * Keeps a list at its end as its content or the keyboard changes its size, until the user scrolls up.
 * FlashList's own autoscroll stops when a second tall item arrives during its animation.
 */
export function useAutoScroll<Item>(): AutoScroll<Item> {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Item>>(null);
  const isEnabledRef = useRef(true);
  const offsetRef = useRef(0);
  const contentHeightRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const scrollToEnd = useCallback(() => {
    isEnabledRef.current = true;
    listRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }, [isMotionReduced]);

  function handleScroll(event: NativeScrollEvent): void {
    const { contentSize, contentOffset, layoutMeasurement } = event;
    const distanceToEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    // The list also lowers the offset itself, when its content changes.
    const isScrollingUp =
      contentOffset.y < offsetRef.current &&
      Math.abs(contentSize.height - contentHeightRef.current) < 1;
    if (distanceToEnd <= END_TOLERANCE) {
      isEnabledRef.current = true;
    } else if (isScrollingUp) {
      isEnabledRef.current = false;
    }
    offsetRef.current = contentOffset.y;
    setIsFarFromEnd(
      !isEnabledRef.current && distanceToEnd > layoutMeasurement.height,
    );
  }

  return {
    isFarFromEnd,
    scrollToEnd,
    listProps: {
      ref: listRef,
      onScroll: event => handleScroll(event.nativeEvent),
      onContentSizeChange(_width, height) {
        contentHeightRef.current = height;
        if (isEnabledRef.current) {
          scrollToEnd();
        }
      },
      onLayout() {
        if (isEnabledRef.current) {
          listRef.current?.scrollToEnd({ animated: false });
        }
      },
    },
  };
}

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface AutoScroll<Item> {
  /** False from when the user scrolls up until the end is reached again. */
  isAtEnd: boolean;
  isItemBottomVisible: (index: number) => boolean;
  scrollToEnd: () => void;
  listProps: Pick<
    FlashListProps<Item>,
    'onScroll' | 'onContentSizeChange' | 'onLayout'
  > & { ref: Ref<FlashListRef<Item>> };
}

const EDGE_TOLERANCE = 24;

/**
 * Keeps a list at its end as its content or the keyboard changes its size, until the user scrolls up.
 * FlashList's own autoscroll stops when a second tall item arrives during its animation.
 */
export function useAutoScroll<Item>(): AutoScroll<Item> {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Item>>(null);
  const offsetRef = useRef(0);
  const contentHeightRef = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  // A size change can follow a scroll event before the next render.
  const isAtEndRef = useRef(true);

  const scrollToEnd = useCallback(() => {
    isAtEndRef.current = true;
    setIsAtEnd(true);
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
    if (distanceToEnd <= EDGE_TOLERANCE) {
      isAtEndRef.current = true;
    } else if (isScrollingUp) {
      isAtEndRef.current = false;
    }
    offsetRef.current = contentOffset.y;
    setIsAtEnd(isAtEndRef.current);
  }

  function isItemBottomVisible(index: number): boolean {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout) {
      return false;
    }
    const bottom =
      list.getFirstItemOffset() + layout.y + layout.height - offsetRef.current;
    return (
      bottom > EDGE_TOLERANCE &&
      bottom < list.getWindowSize().height + EDGE_TOLERANCE
    );
  }

  return {
    isAtEnd,
    isItemBottomVisible,
    scrollToEnd,
    listProps: {
      ref: listRef,
      onScroll: event => handleScroll(event.nativeEvent),
      onContentSizeChange(_width, height) {
        contentHeightRef.current = height;
        if (isAtEndRef.current) {
          scrollToEnd();
        }
      },
      onLayout() {
        if (isAtEndRef.current) {
          listRef.current?.scrollToEnd({ animated: false });
        }
      },
    },
  };
}

import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

/** In dp per millisecond. Android reports the finger's velocity, which is positive downwards. */
const MIN_SWIPE_VELOCITY = 0.3;

type DragHandlers = Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'>;

/**
 * Returns the scroll view props that call `onSwipe` for a downward swipe that starts at the top.
 * The scroll view reports the drag itself, so no gesture handler competes with it for the touch.
 */
export function useSwipeDownAtTop(onSwipe: () => void): DragHandlers {
  const hasStartedAtTop = useRef(false);

  return {
    onScrollBeginDrag: ({ nativeEvent }) => {
      hasStartedAtTop.current = nativeEvent.contentOffset.y <= 0;
    },
    onScrollEndDrag: ({ nativeEvent: { contentOffset, velocity } }) => {
      const hasStayedAtTop = hasStartedAtTop.current && contentOffset.y <= 0;
      if (hasStayedAtTop && (velocity?.y ?? 0) >= MIN_SWIPE_VELOCITY) {
        onSwipe();
      }
    },
  };
}

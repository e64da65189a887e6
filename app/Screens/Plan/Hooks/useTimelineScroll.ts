import {
  getMinuteAtOffset,
  getOffsetAtMinute,
  type TimelineLayout,
} from '@Domain/Planner/timelineLayout';
import { MINUTES_PER_HOUR } from '@Domain/Time/units';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

/** The space above the line of midnight, for its label. */
export const TIMELINE_TOP_PADDING = 12;

/** How far below the top of the viewport a position is brought into view, as a fraction. */
const ANCHOR_FRACTION = 0.3;

export interface TimelineScroll {
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  /** The height of the viewport above the tab bar. */
  visibleHeight: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
  onLayout(event: LayoutChangeEvent): void;
  scrollToMinute(minute: number): void;
}

/** Opens the timeline at `initialMinute`, and scrolls to a block that is added out of view. */
export function useTimelineScroll(
  { scale, blocks }: TimelineLayout,
  initialMinute: number,
): TimelineScroll {
  const bottomClearance = useBottomClearance();
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const visibleHeight = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.y));
  const isPositioned = useRef(false);
  const previousBlocks = useRef(blocks);

  function scrollToMinute(minute: number, height = visibleHeight.get()): void {
    const topOffset = getOffsetAtMinute(scale, minute) - height * ANCHOR_FRACTION;
    const topHour = Math.round(getMinuteAtOffset(scale, topOffset) / MINUTES_PER_HOUR);
    const y = getOffsetAtMinute(scale, topHour * MINUTES_PER_HOUR);
    ref.current?.scrollTo({ y, animated: false });
  }

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const height = nativeEvent.layout.height - bottomClearance;
    visibleHeight.set(height);
    if (!isPositioned.current && height > 0) {
      isPositioned.current = true;
      scrollToMinute(initialMinute, height);
    }
  }

  useEffect(() => {
    const previousIds = new Set(previousBlocks.current.map(({ task }) => task.id));
    previousBlocks.current = blocks;
    const top = blocks.find(({ task }) => !previousIds.has(task.id))?.top;
    if (top !== undefined && (top < offset.get() || top > offset.get() + visibleHeight.get())) {
      ref.current?.scrollTo({ y: top - visibleHeight.get() * ANCHOR_FRACTION });
    }
  }, [blocks, offset, ref, visibleHeight]);

  return { ref, offset, visibleHeight, onScroll, onLayout, scrollToMinute };
}

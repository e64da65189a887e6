import { useServices } from '@Contexts/RuntimeContext';
import type { Task, TimeSpan } from '@Domain/Planner/task';
import {
  type AdjustmentMode,
  adjustTimeSpan,
  getAdjustedEdge,
} from '@Domain/Planner/timeAdjustment';
import {
  type BlockLayout,
  getMinuteAtOffset,
  getOffsetAtMinute,
  type TimeScale,
} from '@Domain/Planner/timelineLayout';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIMELINE_TOP_PADDING, type TimelineScroll } from './useTimelineScroll';

export const LONG_PRESS_MS = 300;

const RESIZE_ZONE_HEIGHT = 20;
/** A finger that rests on a block neither moves it nor scrolls. */
const DRAG_SLOP = 4;
const AUTO_SCROLL_ZONE_HEIGHT = 56;
/** In dp a millisecond, at the edge of the viewport. */
const MAX_AUTO_SCROLL_SPEED = 0.5;

/** What the dragged block and the time label draw. */
export interface DragPreview {
  taskId: string;
  mode: AdjustmentMode;
  edgeMinute: number;
  /** How far the edge is from where it started. */
  distance: number;
}

interface DragState {
  span: TimeSpan;
  startScreenY: number;
  startViewportY: number;
  startScrollOffset: number;
  fingerDistance: number;
  hasMoved: boolean;
}

export interface TimelineDrag {
  preview: SharedValue<DragPreview | null>;
  createGesture(block: BlockLayout): PanGesture;
}

/**
 * Moves and resizes blocks on the UI thread, so that React renders nothing before the drop.
 * The preview stays in place until the promise of `onDrop` resolves.
 */
export function useTimelineDrag(
  scale: TimeScale,
  { ref: scrollRef, offset: scrollOffset, visibleHeight }: TimelineScroll,
  onDrop: (task: Task, mode: AdjustmentMode, edgeMinute: number) => Promise<void>,
): TimelineDrag {
  const { haptics } = useServices();
  const state = useSharedValue<DragState | null>(null);
  const preview = useSharedValue<DragPreview | null>(null);
  const contentHeight = TIMELINE_TOP_PADDING + (scale.offsets.at(-1) ?? 0);

  function playSnapHaptic(): void {
    haptics.play('selection');
  }

  function updatePreview(): void {
    'worklet';
    const drag = state.get();
    const current = preview.get();
    if (!drag?.hasMoved || current === null) {
      return;
    }
    const { mode } = current;
    const startOffset = getOffsetAtMinute(scale, getAdjustedEdge(drag.span, mode));
    const offset = startOffset + drag.fingerDistance + scrollOffset.get() - drag.startScrollOffset;
    const span = adjustTimeSpan(drag.span, mode, getMinuteAtOffset(scale, offset));
    const edgeMinute = getAdjustedEdge(span, mode);
    if (edgeMinute !== current.edgeMinute) {
      const distance = getOffsetAtMinute(scale, edgeMinute) - startOffset;
      preview.set({ taskId: current.taskId, mode, edgeMinute, distance });
      scheduleOnRN(playSnapHaptic);
    }
  }

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = state.get();
    if (!drag?.hasMoved || visibleHeight.get() <= 2 * AUTO_SCROLL_ZONE_HEIGHT) {
      return;
    }
    const fingerY = drag.startViewportY + drag.fingerDistance;
    const innerBottom = visibleHeight.get() - AUTO_SCROLL_ZONE_HEIGHT;
    const zoneDepth = fingerY - clamp(fingerY, AUTO_SCROLL_ZONE_HEIGHT, innerBottom);
    if (zoneDepth !== 0) {
      const speed = clamp(zoneDepth / AUTO_SCROLL_ZONE_HEIGHT, -1, 1) * MAX_AUTO_SCROLL_SPEED;
      const nextOffset = scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0);
      scrollOffset.set(clamp(nextOffset, 0, contentHeight - visibleHeight.get()));
      scrollTo(scrollRef, 0, scrollOffset.get(), false);
      updatePreview();
    }
  }, false);

  function beginDrag(): void {
    haptics.play('impact');
    autoScroll.setActive(true);
  }

  function createGesture({ task, top, height }: BlockLayout): PanGesture {
    const { id: taskId, startMinute, durationMinutes } = task;
    const span = { startMinute, durationMinutes };

    function finishDrag(dropped: DragPreview | null): void {
      autoScroll.setActive(false);
      const drop = dropped ? onDrop(task, dropped.mode, dropped.edgeMinute) : Promise.resolve();
      void drop.finally(() => preview.set(null));
    }

    return Gesture.Pan()
      .withTestId(`drag-${taskId}`)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(({ y, absoluteY }) => {
        const mode = height - y <= Math.min(RESIZE_ZONE_HEIGHT, height / 3) ? 'resize' : 'move';
        state.set({
          span,
          startScreenY: absoluteY,
          startViewportY: TIMELINE_TOP_PADDING + top + y - scrollOffset.get(),
          startScrollOffset: scrollOffset.get(),
          fingerDistance: 0,
          hasMoved: false,
        });
        preview.set({ taskId, mode, edgeMinute: getAdjustedEdge(span, mode), distance: 0 });
        scheduleOnRN(beginDrag);
      })
      .onUpdate(({ absoluteY }) => {
        const drag = state.get();
        if (drag !== null) {
          const fingerDistance = absoluteY - drag.startScreenY;
          const hasMoved = drag.hasMoved || Math.abs(fingerDistance) > DRAG_SLOP;
          state.set({ ...drag, fingerDistance, hasMoved });
          updatePreview();
        }
      })
      .onEnd((_, isCompleted) => {
        state.set(null);
        scheduleOnRN(finishDrag, isCompleted ? preview.get() : null);
      });
  }

  return { preview, createGesture };
}

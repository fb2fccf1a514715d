import { useState } from 'react';
import {
  clamp,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_STEP_MINUTES, type DragOffset } from '@/domain/calendar/eventDrag';

import { GRID_HEIGHT, POINTS_PER_MINUTE } from './gridGeometry';
import type { DragPointer } from './useEventDrag';
import type { GridScroll } from './useGridScroll';

const STEP_HEIGHT = DRAG_STEP_MINUTES * POINTS_PER_MINUTE;
const EDGE_HEIGHT = 48;
const MAX_SCROLL_POINTS_PER_MS = 0.5;

interface DragState extends DragOffset {
  status: DragPointer['status'];
}

/**
 * Converts the pointer to whole days and steps, and scrolls while it is near an edge. Both run on
 * the UI thread; React renders only when the result changes.
 */
export function useDragOffset(
  pointer: SharedValue<DragPointer>,
  { scrollRef, getViewport }: GridScroll,
  dayWidth: number,
): DragState {
  const [viewport] = useState(getViewport);
  // The scroll view is locked during a drag, so only the frame callback changes its offset.
  const scrollOffset = useSharedValue(viewport.offset);
  const [state, setState] = useState<DragState>({ status: 'down', dayCount: 0, stepCount: 0 });

  useAnimatedReaction(
    () => {
      const { status, translationX, translationY } = pointer.get();
      const distanceY = translationY + scrollOffset.get() - viewport.offset;
      return {
        status,
        dayCount: Math.round(translationX / dayWidth),
        stepCount: Math.round(distanceY / STEP_HEIGHT),
      };
    },
    (next, previous) => {
      const hasChanged =
        next.status !== previous?.status ||
        next.dayCount !== previous.dayCount ||
        next.stepCount !== previous.stepCount;
      if (hasChanged) scheduleOnRN(setState, next);
    },
  );

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const { status, viewportY, translationY } = pointer.get();
    // Only the edge that the finger moves towards scrolls.
    const edgeDepth =
      translationY < 0 ? EDGE_HEIGHT - viewportY : viewportY - (viewport.height - EDGE_HEIGHT);
    if (status !== 'moving' || edgeDepth <= 0 || Math.abs(translationY) < STEP_HEIGHT) return;
    const distance =
      Math.min(edgeDepth / EDGE_HEIGHT, 1) *
      MAX_SCROLL_POINTS_PER_MS *
      (timeSincePreviousFrame ?? 0);
    const maxOffset = Math.max(GRID_HEIGHT + EDGE_HEIGHT - viewport.height, viewport.offset);
    scrollOffset.set(clamp(scrollOffset.get() + Math.sign(translationY) * distance, 0, maxOffset));
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
  });

  return state;
}

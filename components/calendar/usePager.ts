import { startTransition, useEffect, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { addPeriods, getPeriod } from '@/domain/calendar/period';
import { useCalendarActions, useCalendarState } from '@/hooks/useCalendar';
import { useSetting } from '@/hooks/usePlanner';
import type { CalendarView } from '@/types/calendar.types';
import type { DateRange } from '@/types/date.types';

/** The looping carousel reuses three items for the previous, the visible and the next period. */
export const ITEM_INDEXES = [0, 1, 2];
const ITEM_COUNT = ITEM_INDEXES.length;
const NEIGHBOR_MOUNT_DELAY_MS = 80;

export interface Pager {
  /** The carousel's position in pages; fractional during a swipe. */
  progress: SharedValue<number>;
  initialItemIndex: number;
  visibleItemIndex: number;
  /** The period of each item, or null while the item waits to mount. */
  periods: (DateRange | null)[];
}

function wrapItemIndex(index: number): number {
  'worklet';
  return ((index % ITEM_COUNT) + ITEM_COUNT) % ITEM_COUNT;
}

/** Returns an item's distance from `position` in pages, from -1.5 to 1.5. */
export function getItemOffset(itemIndex: number, position: number): number {
  'worklet';
  return wrapItemIndex(itemIndex - position + ITEM_COUNT / 2) - ITEM_COUNT / 2;
}

/** Maps the carousel's items to periods, so that a swipe changes the period of only one item. */
export function usePager(): Pager {
  const view = useCalendarState((state) => state.view);
  const focusedDate = useCalendarState((state) => state.focusedDate);
  const visibleItemIndex = useCalendarState((state) => wrapItemIndex(state.pageIndex));
  const weekDays = useSetting('weekDays');
  const weekStart = useSetting('weekStart');
  const { advancePages } = useCalendarActions();
  const [initialItemIndex] = useState(visibleItemIndex);
  const [viewWithNeighbors, setViewWithNeighbors] = useState<CalendarView | null>(null);
  const progress = useSharedValue(initialItemIndex);

  // `onSnapToItem` misses pages during fast swipes, so the page follows the rounded progress.
  useAnimatedReaction(
    () => Math.round(progress.get()),
    (page, previousPage) => {
      if (previousPage !== null && page !== previousPage)
        scheduleOnRN(advancePages, page - previousPage);
    },
  );

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setViewWithNeighbors(view)),
      NEIGHBOR_MOUNT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [view]);

  const periods = ITEM_INDEXES.map((itemIndex) => {
    const offset = getItemOffset(itemIndex, visibleItemIndex);
    if (offset !== 0 && viewWithNeighbors !== view) return null;
    return getPeriod(view, addPeriods(view, focusedDate, offset, weekDays), {
      weekDays,
      weekStart,
    });
  });

  return { progress, initialItemIndex, visibleItemIndex, periods };
}

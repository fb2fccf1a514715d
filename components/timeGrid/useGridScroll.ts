import { useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';

import { getInitialHour } from '@/domain/calendar/initialHour';
import { getPeriod } from '@/domain/calendar/period';
import { useStores } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';

import { HOUR_HEIGHT } from './gridGeometry';

/** Keeps the first hour's label in view. */
const TOP_MARGIN = 12;

export interface GridScroll extends Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  scrollRef: AnimatedRef<ScrollView>;
  getViewport: () => { offset: number; height: number };
}

/** Tracks the grid's vertical scroll view, and scrolls it to the initial hour on its first layout. */
export function useGridScroll(): GridScroll {
  const { calendarStore, clockStore } = useStores();
  const { getPlannerData } = usePlannerActions();
  const scrollRef = useAnimatedRef<ScrollView>();
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollToInitialHour(): void {
    const { view, focusedDate } = calendarStore.getState();
    const period = getPeriod(view, focusedDate, getPlannerData().settings);
    const hour = getInitialHour(getPlannerData(), period, clockStore.getState().now);
    scrollRef.current?.scrollTo({
      y: Math.max(hour * HOUR_HEIGHT - TOP_MARGIN, 0),
      animated: false,
    });
  }

  return {
    scrollRef,
    getViewport: () => ({ ...viewportRef.current }),
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      if (viewportRef.current.height === 0) scrollToInitialHour();
      viewportRef.current.height = nativeEvent.layout.height;
    },
  };
}

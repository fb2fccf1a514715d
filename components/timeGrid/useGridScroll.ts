import { useRef } from 'react';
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

import { getInitialHour } from '@/domain/calendar/initialHour';
import { getPeriod } from '@/domain/calendar/period';
import { useStores } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';

import { HOUR_HEIGHT } from './gridGeometry';

/** Keeps the first hour's label in view. */
const TOP_MARGIN = 12;

export interface GridScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  viewportHeight: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the grid's vertical scroll view, and scrolls it to the initial hour on its first layout. */
export function useGridScroll(): GridScroll {
  const { calendarStore, clockStore } = useStores();
  const { getPlannerData } = usePlannerActions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const viewportHeight = useSharedValue(0);
  const hasScrolledRef = useRef(false);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.set(nativeEvent.layout.height);
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const { view, focusedDate } = calendarStore.getState();
    const period = getPeriod(view, focusedDate, getPlannerData().settings);
    const hour = getInitialHour(getPlannerData(), period, clockStore.getState().now);
    scrollRef.current?.scrollTo({
      y: Math.max(hour * HOUR_HEIGHT - TOP_MARGIN, 0),
      animated: false,
    });
  }

  return { scrollRef, scrollOffset, viewportHeight, onLayout, onScroll };
}

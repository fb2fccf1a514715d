import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import type { DateRange } from '@/types/date.types';

import { ITEM_INDEXES, type Pager } from './usePager';

const SNAP_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };
/** How long the release velocity is projected forward to choose the page. */
const MOMENTUM_SEC = 0.3;

interface PeriodCarouselProps {
  pager: Pager;
  width: number;
  height: number;
  /** Paging starts only after this gesture has failed. */
  priorityGesture?: PanGesture;
  renderPage: (period: DateRange) => ReactElement;
}

function Page({
  fromDate,
  toDate,
  renderPage,
}: DateRange & Pick<PeriodCarouselProps, 'renderPage'>): ReactElement {
  return renderPage({ fromDate, toDate });
}

// The carousel calls `renderItem` for every item whenever its position changes.
const MemoizedPage = memo(Page);

export function PeriodCarousel({
  pager,
  width,
  height,
  priorityGesture,
  renderPage,
}: PeriodCarouselProps): ReactElement {
  const scrollOffset = useSharedValue(-pager.initialItemIndex * width);

  function configurePanGesture(gesture: CarouselPanGesture): void {
    // Vertical movement belongs to the scroll view, and two fingers to the pinch.
    gesture.activeOffsetX([-12, 12]).failOffsetY([-12, 12]).maxPointers(1);
    gesture.config.touchAction = 'pan-y';
    if (priorityGesture) gesture.requireExternalGestureToFail(priorityGesture);
    // Of the library's snap modes, "page" returns from a slow drag and "nearest" skips pages.
    gesture.onEnd(({ translationX, velocityX }) => {
      'worklet';
      const startPage = Math.round((scrollOffset.get() - translationX) / width);
      const projectedPage = Math.round((scrollOffset.get() + velocityX * MOMENTUM_SEC) / width);
      const targetPage = clamp(projectedPage, startPage - 1, startPage + 1);
      scrollOffset.set(withTiming(targetPage * width, SNAP_ANIMATION));
    });
  }

  return (
    <Carousel
      loop
      data={ITEM_INDEXES}
      defaultIndex={pager.initialItemIndex}
      progress={pager.progress}
      scrollOffsetValue={scrollOffset}
      itemSize={width}
      style={{ width, height }}
      onConfigurePanGesture={configurePanGesture}
      renderItem={({ index }) => {
        const period = pager.periods[index];
        return (
          <View style={{ width, height }}>
            {period && <MemoizedPage {...period} renderPage={renderPage} />}
          </View>
        );
      }}
    />
  );
}

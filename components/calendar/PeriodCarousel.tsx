import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import type { DateRange } from '@/types/date.types';

import { ITEM_INDEXES, type Pager } from './usePager';

const SNAP_ANIMATION = { type: 'timing', duration: 240 } as const;
/** The seconds of the release velocity that count towards the snap target. */
const SNAP_MOMENTUM = 0.15;

interface PeriodCarouselProps {
  pager: Pager;
  width: number;
  height: number;
  renderPage: (period: DateRange) => ReactElement;
}

/** Leaves vertical movement to the scroll view, and two fingers to the pinch. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-12, 12]).failOffsetY([-12, 12]).maxPointers(1);
  gesture.config.touchAction = 'pan-y';
}

export function PeriodCarousel({
  pager,
  width,
  height,
  renderPage,
}: PeriodCarouselProps): ReactElement {
  return (
    <Carousel
      loop
      data={ITEM_INDEXES}
      defaultIndex={pager.initialItemIndex}
      progress={pager.progress}
      itemSize={width}
      style={{ width, height }}
      snapMode="nearest"
      snapMomentum={SNAP_MOMENTUM}
      animation={SNAP_ANIMATION}
      onConfigurePanGesture={configurePanGesture}
      renderItem={({ index }) => {
        const period = pager.periods[index];
        return <View style={{ width, height }}>{period && renderPage(period)}</View>;
      }}
    />
  );
}

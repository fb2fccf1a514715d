import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PeriodCarousel } from '@/components/calendar/PeriodCarousel';
import { usePager } from '@/components/calendar/usePager';
import { FLOATING_BAR_INSET } from '@/constants/layout';
import { useModeBarInset } from '@/hooks/useCalendar';

import { DragPreview } from './DragPreview';
import { GRID_HEIGHT, GUTTER_WIDTH } from './gridGeometry';
import { HeaderPage } from './HeaderPage';
import { HourLines } from './HourLines';
import { TimeGridPage } from './TimeGridPage';
import { useEventDrag } from './useEventDrag';
import { useGridScroll } from './useGridScroll';

interface TimeGridProps {
  width: number;
}

/** Lets the last slots scroll clear of the toast and the copy bar. */
function BottomSpacer(): ReactElement {
  const barInset = useModeBarInset();
  return <View style={{ height: Math.max(barInset + 8, FLOATING_BAR_INSET) }} />;
}

/** The day and week views. One scroll view holds all pages, so its offset is kept across them. */
export function TimeGrid({ width }: TimeGridProps): ReactElement {
  const pager = usePager();
  const gridScroll = useGridScroll();
  const { scrollRef, onLayout, onScroll } = gridScroll;
  const { drag, pointer, gesture, startDrag, endDrag } = useEventDrag();
  const pageWidth = width - GUTTER_WIDTH;

  return (
    <>
      <View className="border-b border-border">
        <View className="overflow-hidden" style={{ marginLeft: GUTTER_WIDTH }}>
          {pager.periods.map(
            (period, itemIndex) =>
              period && (
                <HeaderPage
                  key={itemIndex}
                  {...period}
                  width={pageWidth}
                  itemIndex={itemIndex}
                  progress={pager.progress}
                  isVisible={itemIndex === pager.visibleItemIndex}
                />
              ),
          )}
        </View>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          <ScrollView
            scrollEventThrottle={16}
            testID="time-grid-scroll"
            ref={scrollRef}
            scrollEnabled={drag === null}
            showsVerticalScrollIndicator={false}
            onLayout={onLayout}
            onScroll={onScroll}
          >
            <HourLines />
            <View style={{ marginLeft: GUTTER_WIDTH }}>
              <PeriodCarousel
                pager={pager}
                width={pageWidth}
                height={GRID_HEIGHT}
                priorityGesture={gesture}
                renderPage={(period) => (
                  <TimeGridPage {...period} width={pageWidth} onDragStart={startDrag} />
                )}
              />
              {drag && (
                <DragPreview
                  drag={drag}
                  pointer={pointer}
                  gridScroll={gridScroll}
                  pageWidth={pageWidth}
                  onEnd={endDrag}
                />
              )}
            </View>
            <BottomSpacer />
          </ScrollView>
        </View>
      </GestureDetector>
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { MonthView } from '@/components/month/MonthView';
import { TimeGrid } from '@/components/timeGrid/TimeGrid';
import { YearView } from '@/components/year/YearView';
import { useCalendarActions, useCalendarState } from '@/hooks/useCalendar';

const PINCH_SCALE_THRESHOLD = 1.25;
/** On Android, a scroll view cancels a vertical pinch before the pinch reaches its own threshold. */
const PINCH_ACTIVATES_ON_TOUCH = Platform.OS === 'android';
/** The body's share of the window height, used until the body is measured. */
const ESTIMATED_HEIGHT_FRACTION = 0.7;

/** Shows the current view; a pinch steps to the next one. */
export function CalendarBody(): ReactElement {
  const view = useCalendarState((state) => state.view);
  const { stepView } = useCalendarActions();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({
    width: windowSize.width,
    height: windowSize.height * ESTIMATED_HEIGHT_FRACTION,
  });

  const pinchGesture = Gesture.Pinch()
    .withTestId('calendar-pinch')
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      if (PINCH_ACTIVATES_ON_TOUCH && numberOfTouches === 2) stateManager.activate();
    })
    .onEnd(({ scale }) => {
      if (scale > PINCH_SCALE_THRESHOLD) scheduleOnRN(stepView, -1);
      else if (scale < 1 / PINCH_SCALE_THRESHOLD) scheduleOnRN(stepView, 1);
    });

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-y">
      <View
        collapsable={false}
        className="flex-1 overflow-hidden border-t border-border bg-surface"
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0) setSize(layout);
        }}
      >
        {(view === 'day' || view === 'week') && <TimeGrid width={size.width} />}
        {view === 'month' && <MonthView width={size.width} height={size.height} />}
        {view === 'year' && <YearView width={size.width} height={size.height} />}
      </View>
    </GestureDetector>
  );
}

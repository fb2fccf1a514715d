import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import type { EventDrag } from '@/domain/calendar/eventDrag';
import { getSlotTime } from '@/domain/calendar/slots';
import { useCalendarMode } from '@/hooks/useCalendar';
import { isChoosingTarget } from '@/stores/modeStore';
import type { CalendarSlot } from '@/types/calendar.types';
import type { DateRange } from '@/types/date.types';
import { listDates } from '@/utils/localDate';

import { DayColumn } from './DayColumn';
import { POINTS_PER_MINUTE } from './gridGeometry';
import { SelectedSlot } from './SelectedSlot';

interface TimeGridPageProps extends DateRange {
  width: number;
  onDragStart: (drag: EventDrag) => void;
}

/** The day columns of one period, over one press handler that derives the slot from the touch. */
export function TimeGridPage({
  fromDate,
  toDate,
  width,
  onDragStart,
}: TimeGridPageProps): ReactElement {
  const { onSlotPress } = useCalendarContext();
  const isAboveEvents = useCalendarMode(isChoosingTarget);
  const pressedSlotRef = useRef<CalendarSlot>(null);
  const dates = listDates(fromDate, toDate);
  const dayWidth = width / dates.length;

  // The slot is where the finger went down: it can roll into the next slot before it lifts.
  function handlePressIn({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const date = dates[Math.floor(locationX / dayWidth)];
    pressedSlotRef.current = date
      ? { date, time: getSlotTime(locationY / POINTS_PER_MINUTE) }
      : null;
  }

  return (
    <View testID="calendar-page" className="flex-1 flex-row">
      <Pressable
        testID="time-grid-slots"
        accessible={false}
        tabIndex={-1}
        onPressIn={handlePressIn}
        onPress={() => pressedSlotRef.current && onSlotPress(pressedSlotRef.current)}
        style={[StyleSheet.absoluteFill, { zIndex: isAboveEvents ? 1 : 0 }]}
      />
      {dates.map((date) => (
        <DayColumn
          key={date}
          date={date}
          width={dayWidth}
          isTinted={dates.length > 1}
          onDragStart={onDragStart}
        />
      ))}
      <SelectedSlot dates={dates} dayWidth={dayWidth} />
    </View>
  );
}

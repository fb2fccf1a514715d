import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { SLOT_MINUTES } from '@/domain/calendar/slots';
import { useCalendarState } from '@/hooks/useCalendar';
import type { LocalDate } from '@/types/date.types';
import { toMinuteOfDay } from '@/utils/localTime';

import { POINTS_PER_MINUTE } from './gridGeometry';

interface SelectedSlotProps {
  dates: readonly LocalDate[];
  dayWidth: number;
}

/** Marks the slot for which the template picker is open. */
export function SelectedSlot({ dates, dayWidth }: SelectedSlotProps): ReactElement | null {
  const { selectionShades } = useCalendarContext();
  const slot = useCalendarState((state) => state.selectedSlot);
  if (!slot?.time || !dates.includes(slot.date)) return null;

  return (
    <View
      testID="selected-slot"
      pointerEvents="none"
      className="absolute rounded-md border-2"
      style={{
        left: dates.indexOf(slot.date) * dayWidth,
        width: dayWidth,
        top: toMinuteOfDay(slot.time) * POINTS_PER_MINUTE,
        height: SLOT_MINUTES * POINTS_PER_MINUTE,
        borderColor: selectionShades.solid,
        backgroundColor: selectionShades.soft,
      }}
    />
  );
}

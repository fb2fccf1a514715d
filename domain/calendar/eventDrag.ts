import clamp from 'lodash/clamp';

import { MAX_EVENT_DURATION_MIN } from '@/constants/limits';
import { getEventEnd } from '@/domain/events/eventTime';
import type { LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { addMinutes, getMinuteDifference, joinDateTime, MINUTES_PER_DAY } from '@/utils/localTime';

export const DRAG_STEP_MINUTES = 15;

export interface EventDrag {
  type: 'move' | 'resize';
  event: CalendarEvent;
  /** The date of the column in which the drag began. */
  date: LocalDate;
}

export interface DragOffset {
  dayCount: number;
  stepCount: number;
}

/** Returns the event as `offset` moves or resizes it. The dragged edge lands on a quarter hour. */
export function applyDragOffset(
  { type, event, date }: EventDrag,
  { dayCount, stepCount }: DragOffset,
): CalendarEvent {
  const midnight = joinDateTime(date, '00:00');
  const startMinute = getMinuteDifference(midnight, event.start);

  function getDraggedMinute(edge: LocalDateTime): number {
    const minute = getMinuteDifference(midnight, edge);
    return stepCount === 0
      ? minute
      : (Math.round(minute / DRAG_STEP_MINUTES) + stepCount) * DRAG_STEP_MINUTES;
  }

  if (type === 'resize') {
    const durationMin = getDraggedMinute(getEventEnd(event)) - startMinute;
    return {
      ...event,
      durationMin: clamp(
        durationMin,
        Math.min(event.durationMin, DRAG_STEP_MINUTES),
        MAX_EVENT_DURATION_MIN,
      ),
    };
  }
  // An event that starts in the dragged column cannot leave it through the top or the bottom.
  const minStartMinute = startMinute < 0 ? -Infinity : 0;
  const movedMinute = clamp(
    getDraggedMinute(event.start),
    minStartMinute,
    Math.max(startMinute, MINUTES_PER_DAY - DRAG_STEP_MINUTES),
  );
  return { ...event, start: addMinutes(midnight, dayCount * MINUTES_PER_DAY + movedMinute) };
}

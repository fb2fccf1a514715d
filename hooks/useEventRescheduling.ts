import { saveEvent } from '@/domain/events/eventChanges';
import { formatEventStart, formatEventTimeRange } from '@/domain/events/eventTime';
import type { CalendarEvent } from '@/types/event.types';

import { useServices } from './useAppContext';
import { usePlannerActions } from './usePlanner';

/** Returns a function that stores an event's new start or duration, with an undo toast. */
export function useEventRescheduling(): (
  event: CalendarEvent,
  rescheduledEvent: CalendarEvent,
) => void {
  const { createId, playHaptic } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();

  return (event, rescheduledEvent) => {
    const hasMoved = rescheduledEvent.start !== event.start;
    if (!hasMoved && rescheduledEvent.durationMin === event.durationMin) return;
    const { clock } = getPlannerData().settings;
    const isRebooked = hasMoved && event.status === 'cancelled';
    const status = isRebooked ? 'scheduled' : event.status;
    const result = hasMoved
      ? `${isRebooked ? 'rebooked for' : 'moved to'} ${formatEventStart(rescheduledEvent, clock)}`
      : `is now ${formatEventTimeRange(rescheduledEvent, clock)}`;
    commitChanges(
      saveEvent(getPlannerData(), { ...rescheduledEvent, status }, createId),
      `${event.title} ${result}`,
    );
    playHaptic('success');
  };
}

import { deleteEvent, saveEvent } from '@/domain/events/eventChanges';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { CalendarEvent } from '@/types/event.types';

/** Each function resolves to true once the change is stored. */
interface EventChanges {
  addEvent: (event: CalendarEvent) => Promise<boolean>;
  updateEvent: (event: CalendarEvent) => Promise<boolean>;
  removeEvent: (event: CalendarEvent) => Promise<boolean>;
}

export function useEventChanges(): EventChanges {
  const { createId, playHaptic } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();

  return {
    addEvent: (event) => {
      playHaptic('success');
      return commitChanges(saveEvent(getPlannerData(), event, createId), `${event.title} added`);
    },
    updateEvent: (event) =>
      commitChanges(saveEvent(getPlannerData(), event, createId), `${event.title} saved`),
    removeEvent: (event) =>
      commitChanges(deleteEvent(getPlannerData(), event), `${event.title} deleted`),
  };
}

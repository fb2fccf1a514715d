// TODO: implement.
import type { ActionItem } from '@/components/ui/ActionTile';
import type { CalendarEvent } from '@/types/event.types';

/** "Repeat weekly" for an event, or "Edit weekly event" for an occurrence. */
export function useWeeklyActions(_event: CalendarEvent): ActionItem[] {
  return [];
}

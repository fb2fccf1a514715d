// TODO: implement.
import type { ActionItem } from '@/components/ui/ActionTile';
import type { CalendarEvent } from '@/types/event.types';

export function useVisitStatusActions(_event: CalendarEvent): ActionItem[] {
  return [];
}

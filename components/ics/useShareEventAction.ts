// TODO: implement.
import type { ActionItem } from '@/components/ui/ActionTile';
import type { CalendarEvent } from '@/types/event.types';

export function useShareEventAction(_event: CalendarEvent): ActionItem | null {
  return null;
}

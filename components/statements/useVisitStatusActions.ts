import type { ActionItem } from '@/components/ui/ActionTile';
import { saveEvent } from '@/domain/events/eventChanges';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import type { CalendarEvent } from '@/types/event.types';

const STATUS_ACTIONS = [
  { status: 'scheduled', statusText: 'scheduled', icon: 'event-available' },
  { status: 'cancelled', statusText: 'cancelled', icon: 'event-busy' },
  { status: 'noShow', statusText: 'no-show', icon: 'person-off' },
] as const;

/** An event whose clients were removed can still return to "scheduled". */
export function useVisitStatusActions(event: CalendarEvent): ActionItem[] {
  const { createId } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const title = usePlannerData(({ clients }) => formatEventTitle(event, clients));
  const hasClients = event.clientIds.length > 0;

  return STATUS_ACTIONS.filter(
    ({ status }) => status !== event.status && (hasClients || status === 'scheduled'),
  ).map(({ status, statusText, icon }) => ({
    label: `Mark as ${statusText}`,
    icon,
    onPress: () =>
      commitChanges(
        saveEvent(getPlannerData(), { ...event, status }, createId),
        `${title} marked as ${statusText}`,
      ),
  }));
}

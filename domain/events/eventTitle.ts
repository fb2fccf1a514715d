import { findRecord } from '@/domain/planner/plannerData';
import type { Client } from '@/types/client.types';
import type { CalendarEvent } from '@/types/event.types';
import type { RecordMap } from '@/types/planner.types';
import { joinDetails } from '@/utils/text';

/** Returns the event's client when it has exactly one. */
export function findSoleClient(
  { clientIds }: Pick<CalendarEvent, 'clientIds'>,
  clients: RecordMap<Client>,
): Client | undefined {
  return clientIds.length === 1 ? findRecord(clients, clientIds[0]) : undefined;
}

/** Returns "Maya Lind · Maths" for an event with exactly one client, otherwise its title. */
export function formatEventTitle(
  event: Pick<CalendarEvent, 'clientIds' | 'title'>,
  clients: RecordMap<Client>,
): string {
  return joinDetails(findSoleClient(event, clients)?.name, event.title);
}

import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { getSortedClients } from '@/domain/clients/clientSearch';
import { getDayEvents } from '@/domain/events/eventQueries';
import type { CalendarSlot } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';
import type { PlannerData } from '@/types/planner.types';
import { addDays } from '@/utils/localDate';
import { getMinuteDifference, joinDateTime } from '@/utils/localTime';

const MAX_RECENT_CLIENT_COUNT = 12;
const SEARCH_RADIUS_DAYS = 45;
/** 0, -1, 1, -2, 2 and so on. */
const DAY_OFFSETS = range(SEARCH_RADIUS_DAYS).flatMap((distance) => [distance, -distance - 1]);

function* iterateClientIds(
  plannerData: PlannerData,
  slot: CalendarSlot,
  today: LocalDate,
): Generator<string, void> {
  const previousWeekDate = addDays(slot.date, -7);
  const previousWeekStart = joinDateTime(previousWeekDate, slot.time ?? '00:00');
  const previousWeekEvents = sortBy(getDayEvents(plannerData, previousWeekDate), ({ start }) =>
    Math.abs(getMinuteDifference(start, previousWeekStart)),
  );
  for (const event of previousWeekEvents) yield* event.clientIds;
  for (const dayOffset of DAY_OFFSETS) {
    for (const event of getDayEvents(plannerData, addDays(today, dayOffset)))
      yield* event.clientIds;
  }
  for (const client of getSortedClients(plannerData.clients)) yield client.id;
}

/**
 * Returns the clients that `slot` is most likely for: those who came one week before it, then
 * those whose visits are nearest to `today`, then the others by name.
 */
export function listRecentClientIds(
  plannerData: PlannerData,
  slot: CalendarSlot,
  today: LocalDate,
): string[] {
  const maxCount = Math.min(MAX_RECENT_CLIENT_COUNT, plannerData.clients.size);
  if (maxCount === 0) return [];

  const clientIds = new Set<string>();
  for (const clientId of iterateClientIds(plannerData, slot, today)) {
    clientIds.add(clientId);
    if (clientIds.size === maxCount) break;
  }
  return [...clientIds];
}

import range from 'lodash/range';

import { getDayEvents } from '@/domain/events/eventQueries';
import { findRecords } from '@/domain/planner/plannerData';
import type { Client } from '@/types/client.types';
import type { LocalDate } from '@/types/date.types';
import type { PlannerData } from '@/types/planner.types';
import { addDays } from '@/utils/localDate';
import { memoizeByIdentity } from '@/utils/memoize';
import { sortByName } from '@/utils/text';

const MAX_RECENT_CLIENT_COUNT = 12;
const SEARCH_RADIUS_DAYS = 45;

const getSortedClients = memoizeByIdentity((clients: PlannerData['clients']) =>
  sortByName(clients.values()),
);

/** Returns the clients whose visits are nearest to `date`; other clients fill the list by name. */
export function listRecentClients(plannerData: PlannerData, date: LocalDate): Client[] {
  const maxCount = Math.min(MAX_RECENT_CLIENT_COUNT, plannerData.clients.size);
  const clientIds = new Set<string>();
  for (const dayOffset of range(SEARCH_RADIUS_DAYS).flatMap((distance) => [
    distance,
    -distance - 1,
  ])) {
    if (clientIds.size >= maxCount) break;
    getDayEvents(plannerData, addDays(date, dayOffset))
      .flatMap((event) => event.clientIds)
      .forEach((id) => clientIds.add(id));
  }
  if (clientIds.size < maxCount) {
    getSortedClients(plannerData.clients)
      .slice(0, maxCount)
      .forEach(({ id }) => clientIds.add(id));
  }
  return findRecords(plannerData.clients, [...clientIds].slice(0, maxCount));
}

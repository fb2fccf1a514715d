import { getDayMarkers } from '@/domain/markers/dayMarkers';
import { getDayOccurrences } from '@/domain/weekly/occurrences';
import type { LocalDate } from '@/types/date.types';
import type { PlannerData } from '@/types/planner.types';

export type DayDensity = 'free' | 'light' | 'medium' | 'heavy' | 'birthday';

/** Returns the tint of `date` in the year view. A birthday takes precedence over the event count. */
export function getDayDensity(
  plannerData: PlannerData,
  date: LocalDate,
  today: LocalDate,
): DayDensity {
  if (getDayMarkers(plannerData, date, today).some((marker) => marker.type === 'birthday'))
    return 'birthday';
  const eventCount =
    plannerData.eventsByDate.get(date, []).length +
    getDayOccurrences(plannerData.weeklyRules, date).length;
  if (eventCount === 0) return 'free';
  if (eventCount === 1) return 'light';
  return eventCount <= 3 ? 'medium' : 'heavy';
}

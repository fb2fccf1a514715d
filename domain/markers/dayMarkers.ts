// TODO: implement.
import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';
import type { PlannerData } from '@/types/planner.types';

/** Birthdays first. The same marker objects while the trackers, the birthdays and `today` are unchanged. */
export function getDayMarkers(
  _records: Pick<PlannerData, 'trackers' | 'birthdays'>,
  _date: LocalDate,
  _today: LocalDate,
): readonly DayMarker[] {
  return [];
}

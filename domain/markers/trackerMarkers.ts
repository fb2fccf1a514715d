import { MENU_SECTIONS } from '@/constants/menuSections';
import { getDueDate, isOverdue, listDueDates } from '@/domain/trackers/trackerDates';
import type { DayMarker } from '@/types/calendar.types';
import type { DateRange, LocalDate } from '@/types/date.types';
import type { Tracker } from '@/types/tracker.types';
import { memoizeByIdentity } from '@/utils/memoize';

/** Cached, so that a change to one tracker re-renders only the days that it marks. */
const getMarkerVariants = memoizeByIdentity(({ id, name, color }: Tracker) => {
  const due: DayMarker = {
    type: 'tracker',
    recordId: id,
    label: `${name} due`,
    icon: MENU_SECTIONS.trackers.icon,
    color,
    isOutlined: false,
  };
  return {
    due,
    overdue: { ...due, label: `${name} overdue` },
    projected: { ...due, isOutlined: true },
  };
});

/** Returns the markers of `range` by date, solid ones first and otherwise in the order of `trackers`. */
export function indexTrackerMarkers(
  trackers: readonly Tracker[],
  range: DateRange,
  today: LocalDate,
): Record<LocalDate, DayMarker[]> {
  const markersByDate: Record<LocalDate, DayMarker[]> = {};
  for (const tracker of trackers) {
    const { due, overdue, projected } = getMarkerVariants(tracker);
    const dueDate = getDueDate(tracker);
    const markerByDate = new Map(listDueDates(tracker, range).map((date) => [date, projected]));
    if (isOverdue(tracker, today)) markerByDate.set(dueDate, overdue).set(today, overdue);
    else markerByDate.set(dueDate, due);

    for (const [date, marker] of markerByDate) {
      if (date >= range.fromDate && date <= range.toDate) (markersByDate[date] ??= []).push(marker);
    }
  }
  for (const markers of Object.values(markersByDate)) {
    markers.sort((first, second) => Number(first.isOutlined) - Number(second.isOutlined));
  }
  return markersByDate;
}

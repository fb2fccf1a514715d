import { useEffect, useState } from 'react';

import { findRecords } from '@/domain/planner/plannerData';
import { sortByDueDate } from '@/domain/trackers/trackerDates';
import { usePlannerData } from '@/hooks/usePlanner';
import type { Tracker } from '@/types/tracker.types';

const SORT_DELAY_MS = 1200;

/**
 * Returns the current trackers by due date. A changed tracker keeps its position for `SORT_DELAY_MS`,
 * so that the second tap of a double tap on "Done today" does not complete the next tracker.
 */
export function useSortedTrackers(): Tracker[] {
  const trackers = usePlannerData((plannerData) => plannerData.trackers);
  const [debouncedTrackers, setDebouncedTrackers] = useState(trackers);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedTrackers(trackers), SORT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trackers]);

  const sortKeys = trackers.map((tracker) => debouncedTrackers.get(tracker.id, tracker));
  return findRecords(
    trackers,
    sortByDueDate(sortKeys.values()).map(({ id }) => id),
  );
}

import { getPeriod } from '@/domain/calendar/period';
import type { LocalDate } from '@/types/date.types';

import { useStores } from './useAppContext';
import { usePlannerActions } from './usePlanner';
import { useTabNavigation } from './useTabNavigation';

/** Returns a function that opens the Calendar tab on a page where `date` can be tapped. */
export function useCalendarNavigation(): (date: LocalDate) => void {
  const { calendarStore } = useStores();
  const { getPlannerData } = usePlannerActions();
  const openTab = useTabNavigation();

  return (date) => {
    const { view, focusedDate, actions } = calendarStore.getState();
    const { fromDate, toDate } = getPeriod(view, focusedDate, getPlannerData().settings);
    if (view === 'year') actions.showDate(date, 'week');
    else if (date < fromDate || date > toDate) actions.showDate(date);
    openTab('Calendar');
  };
}

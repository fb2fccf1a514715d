import { createStore, type StoreApi } from 'zustand/vanilla';

import { addPeriods, CALENDAR_VIEWS } from '@/domain/calendar/period';
import type { CalendarSlot, CalendarView } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';

import type { PlannerState } from './plannerStore';

export interface CalendarActions {
  setView: (view: CalendarView) => void;
  /** Steps towards the day view (-1) or the year view (1). */
  stepView: (direction: -1 | 1) => void;
  showDate: (date: LocalDate, view?: CalendarView) => void;
  /** Records that the pager has moved by `pageCount` pages. */
  advancePages: (pageCount: number) => void;
  selectSlot: (slot: CalendarSlot | null) => void;
}

export interface CalendarState {
  view: CalendarView;
  focusedDate: LocalDate;
  /** The net number of pages swiped. It changes in one update with `focusedDate`. */
  pageIndex: number;
  /** The slot for which the template picker is open. */
  selectedSlot: CalendarSlot | null;
  actions: CalendarActions;
}

export function createCalendarStore(
  today: LocalDate,
  plannerStore: StoreApi<PlannerState>,
): StoreApi<CalendarState> {
  return createStore<CalendarState>((set, get) => ({
    view: 'week',
    focusedDate: today,
    pageIndex: 0,
    selectedSlot: null,
    actions: {
      setView: (view) => set({ view }),
      stepView: (direction) =>
        set(({ view }) => ({
          view: CALENDAR_VIEWS[CALENDAR_VIEWS.indexOf(view) + direction] ?? view,
        })),
      showDate: (focusedDate, view = get().view) => set({ focusedDate, view }),
      advancePages: (pageCount) => {
        const { view, focusedDate, pageIndex } = get();
        const { weekDays } = plannerStore.getState().data.settings;
        set({
          focusedDate: addPeriods(view, focusedDate, pageCount, weekDays),
          pageIndex: pageIndex + pageCount,
        });
      },
      selectSlot: (selectedSlot) => set({ selectedSlot }),
    },
  }));
}

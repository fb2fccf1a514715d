import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getPeriod } from '@/domain/calendar/period';
import { getDayEvents } from '@/domain/events/eventQueries';
import { getDayMarkers } from '@/domain/markers/dayMarkers';
import type { CalendarActions, CalendarState } from '@/stores/calendarStore';
import type { ModeActions } from '@/stores/modeStore';
import type { CalendarMode, DayMarker } from '@/types/calendar.types';
import type { DateRange, LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';

import { useStores } from './useAppContext';
import { usePlannerData, useSetting } from './usePlanner';

export function useCalendarState<Value>(selector: (state: CalendarState) => Value): Value {
  return useStore(useStores().calendarStore, selector);
}

export function useCalendarActions(): CalendarActions {
  return useStores().calendarStore.getState().actions;
}

export function useCalendarMode<Value>(selector: (mode: CalendarMode) => Value): Value {
  return useStore(useStores().modeStore, (state) => selector(state.mode));
}

export function useModeActions(): ModeActions {
  return useStores().modeStore.getState().actions;
}

export function useModeBarInset(): number {
  return useStore(useStores().modeStore, (state) => state.barInset);
}

export function useVisiblePeriod(): DateRange {
  const view = useCalendarState((state) => state.view);
  const focusedDate = useCalendarState((state) => state.focusedDate);
  const weekDays = useSetting('weekDays');
  const weekStart = useSetting('weekStart');
  return getPeriod(view, focusedDate, { weekDays, weekStart });
}

/** Re-renders only when an event or an occurrence of `date` changes. */
export function useDayEvents(date: LocalDate): readonly CalendarEvent[] {
  return usePlannerData(useShallow((plannerData) => getDayEvents(plannerData, date)));
}

export function useDayMarkers(date: LocalDate, today: LocalDate): readonly DayMarker[] {
  return usePlannerData(useShallow((plannerData) => getDayMarkers(plannerData, date, today)));
}

import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import type { ColorShades } from '@/constants/palette';
import { useToday } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import { type Theme, useTheme } from '@/hooks/useTheme';
import type { ClockFormat, LocalDate, WeekStart } from '@/types/date.types';
import type { PlannerData } from '@/types/planner.types';
import { applyOpacity } from '@/utils/color';
import { isWeekend } from '@/utils/localDate';

import { type CalendarHandlers, useCalendarHandlers } from './useCalendarHandlers';

const DAY_TINT_OPACITY = 0.06;

/** The rarely changing values that every day needs, so that a day subscribes only to its events. */
export interface CalendarContextValue
  extends CalendarHandlers, Theme, Pick<PlannerData, 'clients' | 'locations'> {
  today: LocalDate;
  clock: ClockFormat;
  weekStart: WeekStart;
  todayShades: ColorShades;
  selectionShades: ColorShades;
  /** Returns the background of a column or a cell: the today tint, the weekend tint or none. */
  getDayTint: (date: LocalDate) => string | undefined;
}

const CalendarContext = createContext<CalendarContextValue | null>(null);

export function useCalendarContext(): CalendarContextValue {
  const context = useContext(CalendarContext);
  if (!context) throw new Error('useCalendarContext requires a CalendarProvider ancestor');
  return context;
}

interface CalendarProviderProps {
  children: ReactNode;
}

export function CalendarProvider({ children }: CalendarProviderProps): ReactElement {
  const handlers = useCalendarHandlers();
  const theme = useTheme();
  const today = useToday();
  const clients = usePlannerData((plannerData) => plannerData.clients);
  const locations = usePlannerData((plannerData) => plannerData.locations);
  const { clock, weekStart, highlightToday, highlightSelect, highlightWeekend } = usePlannerData(
    (plannerData) => plannerData.settings,
  );
  const todayShades = theme.getShades(highlightToday);
  const selectionShades = theme.getShades(highlightSelect);
  const todayTint = applyOpacity(todayShades.solid, DAY_TINT_OPACITY);
  const weekendTint = applyOpacity(theme.getShades(highlightWeekend).solid, DAY_TINT_OPACITY);

  function getDayTint(date: LocalDate): string | undefined {
    if (date === today) return todayTint;
    return isWeekend(date) ? weekendTint : undefined;
  }

  const value = {
    ...handlers,
    ...theme,
    today,
    clock,
    weekStart,
    clients,
    locations,
    todayShades,
    selectionShades,
    getDayTint,
  };
  return <CalendarContext value={value}>{children}</CalendarContext>;
}

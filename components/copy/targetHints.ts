import type { CalendarView } from '@/types/calendar.types';

export const TARGET_HINTS: Record<CalendarView, string> = {
  day: 'Tap a slot',
  week: 'Tap a slot',
  month: 'Tap a day',
  year: 'Open a month',
};

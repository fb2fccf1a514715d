import { useShallow } from 'zustand/react/shallow';

import { listUpcomingClientEvents } from '@/domain/clients/upcomingEvents';
import { useNow } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import type { CalendarEvent } from '@/types/event.types';

export function useUpcomingEvents(clientId: string, maxCount: number): CalendarEvent[] {
  const now = useNow();
  // Computed in render, not in a selector, which would run on every commit while the tab is frozen.
  const schedule = usePlannerData(
    useShallow(({ eventsByDate, weeklyRules }) => ({ eventsByDate, weeklyRules })),
  );
  return listUpcomingClientEvents(schedule, clientId, now, maxCount);
}

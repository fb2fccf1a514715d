import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LocalDate, LocalDateTime } from '@/types/date.types';
import { getDatePart, toLocalDateTime } from '@/utils/localTime';

import { useServices, useStores } from './useAppContext';
import { useAppStateListener } from './useAppStateListener';

const MS_PER_MINUTE = 60_000;

/** Re-renders every minute. */
export function useNow(): LocalDateTime {
  return useStore(useStores().clockStore, (state) => state.now);
}

/** Re-renders at midnight. */
export function useToday(): LocalDate {
  return useStore(useStores().clockStore, (state) => getDatePart(state.now));
}

/** Advances the clock store at the start of each minute and on foreground. */
export function useClockUpdates(): void {
  const { clock } = useServices();
  const { clockStore } = useStores();

  useAppStateListener('active', () =>
    clockStore.setState({ now: toLocalDateTime(clock.getNow()) }),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateClock(): void {
      const now = clock.getNow();
      clockStore.setState({ now: toLocalDateTime(now) });
      timer = setTimeout(updateClock, MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE));
    }
    updateClock();
    return () => clearTimeout(timer);
  }, [clock, clockStore]);
}

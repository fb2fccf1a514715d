import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings } from '@/domain/planner/plannerData';
import type { LocalDateTime } from '@/types/date.types';
import type { CoreServices } from '@/types/services.types';
import { getDatePart, toLocalDateTime } from '@/utils/localTime';

import { type CalendarState, createCalendarStore } from './calendarStore';
import { createModeStore, type ModeState } from './modeStore';
import { createOverlayStore, type OverlayState } from './overlayStore';
import { createPlannerStore, type PlannerState } from './plannerStore';
import { createToastStore, type ToastState } from './toastStore';

export interface Stores {
  plannerStore: StoreApi<PlannerState>;
  calendarStore: StoreApi<CalendarState>;
  modeStore: StoreApi<ModeState>;
  clockStore: StoreApi<{ now: LocalDateTime }>;
  overlayStore: StoreApi<OverlayState>;
  toastStore: StoreApi<ToastState>;
}

export function createStores(services: CoreServices): Stores {
  const { repository, clock, device } = services;
  const now = toLocalDateTime(clock.getNow());
  const toastStore = createToastStore();
  const plannerStore = createPlannerStore(
    repository,
    createDefaultSettings(device.getLocaleSettings()),
    toastStore,
  );
  return {
    plannerStore,
    calendarStore: createCalendarStore(getDatePart(now), plannerStore),
    modeStore: createModeStore(services, plannerStore, toastStore),
    clockStore: createStore(() => ({ now })),
    overlayStore: createOverlayStore(),
    toastStore,
  };
}

import { useStore } from 'zustand';

import type { PlannerActions } from '@/stores/plannerStore';
import type { PlannerData } from '@/types/planner.types';
import type { Settings } from '@/types/settings.types';

import { useStores } from './useAppContext';

/** `selector` must return a stable value; wrap one that builds an array or object in `useShallow`. */
export function usePlannerData<Value>(selector: (plannerData: PlannerData) => Value): Value {
  return useStore(useStores().plannerStore, (state) => selector(state.data));
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return usePlannerData((plannerData) => plannerData.settings[key]);
}

/** Returns stable functions, without subscribing to the data. */
export function usePlannerActions(): PlannerActions {
  return useStores().plannerStore.getState().actions;
}

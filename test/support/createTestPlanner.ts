import {
  createDefaultSettings,
  createEmptyRecords,
  createPlannerData,
} from '@/domain/planner/plannerData';

export const DEFAULT_SETTINGS = createDefaultSettings({
  weekStart: 1,
  clock: '24',
  currency: 'USD',
});

/** Returns `PlannerData` from any subset of the collections and settings. */
export function createTestPlanner(records = {}) {
  return createPlannerData({ ...createEmptyRecords(), ...records }, DEFAULT_SETTINGS);
}

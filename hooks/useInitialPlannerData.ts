import { useState } from 'react';

import type { PlannerData } from '@/types/planner.types';

import { usePlannerActions } from './usePlanner';

/** Reads a value once, on mount. An editor uses it to keep its record while it closes after a delete. */
export function useInitialPlannerData<Value>(selector: (plannerData: PlannerData) => Value): Value {
  const { getPlannerData } = usePlannerActions();
  const [value] = useState(() => selector(getPlannerData()));
  return value;
}

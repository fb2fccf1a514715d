import type { LocalDate } from '@/types/date.types';
import type { PlannerRecords } from '@/types/planner.types';

import { createCrowdedRecords } from './crowdedRecords';
import { generateRecords } from './generatedRecords';
import { createSampleRecords } from './sampleRecords';

export const DATA_SETS: Record<string, (today: LocalDate) => PlannerRecords> = {
  sample: createSampleRecords,
  crowded: createCrowdedRecords,
  large: (today) =>
    generateRecords(today, { eventCount: 50_000, clientCount: 2000, todoCount: 500 }),
};

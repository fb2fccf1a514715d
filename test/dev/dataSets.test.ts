import { createCrowdedRecords } from '@/dev/data/crowdedRecords';
import { generateRecords } from '@/dev/data/generatedRecords';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from '@/types/planner.types';

it.each([
  ['sample and crowded', createCrowdedRecords('2027-03-10')],
  ['generated', generateRecords('2027-03-10', { eventCount: 300, weeklyRuleCount: 30 })],
])('has only valid records in the %s data', (_name, records) => {
  const invalidRecords = COLLECTION_NAMES.flatMap((name) =>
    records[name].filter((record) => !RECORD_SCHEMAS[name].safeParse(record).success),
  );

  expect(invalidRecords).toEqual([]);
});

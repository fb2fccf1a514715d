import { createEventFixture } from '@/dev/data/recordFixtures';
import { getInitialHour } from '@/domain/calendar/initialHour';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const WEEK = { fromDate: '2027-03-08', toDate: '2027-03-14' };

it('opens the current period an hour before now', () => {
  expect(getInitialHour(createTestPlanner(), WEEK, '2027-03-10T11:41')).toBe(10);
});

it('opens another period at its earliest event', () => {
  const planner = createTestPlanner({
    events: [createEventFixture({ start: '2027-03-12T06:30' })],
  });

  expect(getInitialHour(planner, WEEK, '2027-01-01T11:41')).toBe(6);
});

it('opens an empty period at 08:00', () => {
  expect(getInitialHour(createTestPlanner(), WEEK, '2027-01-01T11:41')).toBe(8);
});

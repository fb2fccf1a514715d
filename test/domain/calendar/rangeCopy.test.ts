import { createEventFixture, createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { planRangeCopy } from '@/domain/calendar/rangeCopy';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const NEXT_WEEK = {
  fromDate: '2027-03-08',
  toDate: '2027-03-14',
  targetDate: '2027-03-15',
  repeatCount: 1,
};
const gym = createEventFixture({ start: '2027-03-09T18:00' });

function planCopies(records, request = {}) {
  const plan = planRangeCopy(createTestPlanner(records), { ...NEXT_WEEK, ...request });
  return { ...plan, starts: plan.copies.map((copy) => copy.start) };
}

it('keeps the time and the offset within the range', () => {
  expect(planCopies({ events: [gym] }).starts).toEqual(['2027-03-16T18:00']);
});

it('repeats an 8-day rota back to back', () => {
  expect(
    planCopies(
      { events: [gym] },
      { toDate: '2027-03-15', targetDate: '2027-03-16', repeatCount: 3 },
    ).starts,
  ).toEqual(['2027-03-17T18:00', '2027-03-25T18:00', '2027-04-02T18:00']);
});

it('copies an event past midnight once', () => {
  expect(
    planCopies({ events: [createEventFixture({ start: '2027-03-09T23:30' })] }).starts,
  ).toEqual(['2027-03-16T23:30']);
});

it('leaves out weekly occurrences', () => {
  expect(
    planCopies({ weeklyRules: [createWeeklyRuleFixture({ weekdays: [1, 3] })] }),
  ).toMatchObject({ starts: [], weeklyCount: 2 });
});

it('leaves out an event that the target already has', () => {
  expect(
    planCopies({ events: [gym, createEventFixture({ start: '2027-03-16T18:00' })] }),
  ).toMatchObject({ starts: [], existingCount: 1 });
});

it('copies beside an event of the same title for another client', () => {
  const otherVisit = createEventFixture({ start: '2027-03-16T18:00', clientIds: ['maya'] });

  expect(planCopies({ events: [gym, otherVisit] }).starts).toEqual(['2027-03-16T18:00']);
});

it('allows exactly 200 copies', () => {
  expect(planCopies({ events: [gym] }, { repeatCount: 200 }).starts).toHaveLength(200);
});

it.each([
  ['tooManyCopies', { repeatCount: 101 }],
  ['invalidRepeatCount', { repeatCount: 0 }],
  ['invalidRepeatCount', { repeatCount: NaN }],
  ['rangeTooLong', { toDate: '2028-03-08' }],
  ['pastMaxDate', { targetDate: '2199-12-26' }],
])('rejects with %s for %j', (error, request) => {
  expect(
    planCopies({ events: [gym, createEventFixture({ title: 'Swim' })] }, request),
  ).toMatchObject({ starts: [], error });
});

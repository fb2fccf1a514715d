import { createEventFixture, createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { previewTimeOff, takeTimeOff, timeOffRangeSchema } from '@/domain/timeOff/timeOff';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { applyValidChanges } from '@/test/support/weekly';

const RANGE = { fromDate: '2027-03-15', toDate: '2027-03-22' };
const planner = createTestPlanner({
  weeklyRules: [
    createWeeklyRuleFixture({ id: 'piano', weekdays: [5] }),
    createWeeklyRuleFixture({ id: 'yoga', skippedDates: ['2027-03-01'] }),
    createWeeklyRuleFixture({ id: 'ended', endDate: '2027-03-14' }),
  ],
  events: [
    createEventFixture({ id: 'dentist', start: '2027-03-17T10:00' }),
    createEventFixture({ id: 'trip', start: '2027-03-14T10:00', durationMin: 2880 }),
    createEventFixture({ id: 'later', start: '2027-03-23T00:00' }),
  ],
});

describe('previewTimeOff', () => {
  it('lists the dates of each rule that occurs in the range', () => {
    expect(previewTimeOff(planner, RANGE).affectedRules).toMatchObject([
      { rule: { id: 'yoga' }, dates: ['2027-03-15', '2027-03-22'] },
      { rule: { id: 'piano' }, dates: ['2027-03-19'] },
    ]);
  });

  it('lists each stored event that touches the range once', () => {
    expect(previewTimeOff(planner, RANGE).storedEvents.map(({ id }) => id)).toEqual([
      'trip',
      'dentist',
    ]);
  });
});

describe('takeTimeOff', () => {
  it('skips the occurrences in the range', () => {
    expect(takeTimeOff(planner, RANGE, [], 'off').weeklyRules.put).toMatchObject([
      { id: 'yoga', skippedDates: ['2027-03-01', '2027-03-15', '2027-03-22'] },
      { id: 'piano', skippedDates: ['2027-03-19'] },
    ]);
  });

  it('leaves an excluded rule unchanged', () => {
    expect(takeTimeOff(planner, RANGE, ['yoga'], 'off').weeklyRules.put).toMatchObject([
      { id: 'piano' },
    ]);
  });

  it('adds one all-day event and changes no other event', () => {
    expect(takeTimeOff(planner, RANGE, [], 'off').events).toEqual({
      put: [
        expect.objectContaining({
          title: 'Time off',
          allDay: true,
          start: '2027-03-15T00:00',
          durationMin: 11_520,
        }),
      ],
    });
  });

  it('adds no second event for the same range', () => {
    const plannerWithTimeOff = applyValidChanges(
      planner,
      takeTimeOff(planner, RANGE, ['yoga'], 'off'),
    );

    expect(takeTimeOff(plannerWithTimeOff, RANGE, [], 'second').events.put).toEqual([]);
  });
});

describe('timeOffRangeSchema', () => {
  it.each([
    ['2028-01-01', '2028-12-31', undefined],
    ['2028-01-01', '2029-01-01', 'Choose at most 366 days'],
    ['2199-12-30', '2200-01-05', 'Choose a date between 1900 and 2199'],
  ])('for %s to %s reports %p', (fromDate, toDate, expectedMessage) => {
    expect(timeOffRangeSchema.safeParse({ fromDate, toDate }).error?.issues[0].message).toBe(
      expectedMessage,
    );
  });
});

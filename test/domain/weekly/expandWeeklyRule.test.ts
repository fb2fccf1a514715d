import fc from 'fast-check';
import { RRule, RRuleSet } from 'rrule';

import { createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { expandWeeklyRule } from '@/domain/weekly/expandWeeklyRule';
import { addDays } from '@/utils/localDate';

const WEEKDAYS = [RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA, RRule.SU];

function expandWithRRule(rule, fromDate, toDate) {
  const ruleSet = new RRuleSet();
  ruleSet.rrule(
    new RRule({
      freq: RRule.WEEKLY,
      interval: rule.intervalWeeks,
      wkst: WEEKDAYS[rule.weekStart - 1],
      byweekday: rule.weekdays.map((weekday) => WEEKDAYS[weekday - 1]),
      dtstart: new Date(rule.startDate),
      until: rule.endDate && new Date(rule.endDate),
    }),
  );
  rule.skippedDates.forEach((date) => ruleSet.exdate(new Date(date)));
  return ruleSet
    .between(new Date(fromDate), new Date(toDate), true)
    .map((date) => date.toISOString().slice(0, 10));
}

function createDateArbitrary(baseDate, min, max) {
  return fc.integer({ min, max }).map((dayCount) => addDays(baseDate, dayCount));
}

const expansionArbitrary = createDateArbitrary('1901-01-01', 0, 100_000).chain((startDate) =>
  fc.record({
    rule: fc
      .record({
        weekdays: fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        intervalWeeks: fc.integer({ min: 1, max: 8 }),
        weekStart: fc.constantFrom(1, 7),
        endDate: fc.option(createDateArbitrary(startDate, 0, 600), { freq: 2 }),
        skippedDates: fc.array(createDateArbitrary(startDate, 0, 400), { maxLength: 30 }),
      })
      .map((fields) => createWeeklyRuleFixture({ ...fields, startDate })),
    fromDate: createDateArbitrary(startDate, -60, 300),
    toDate: createDateArbitrary(startDate, 300, 700),
  }),
);

describe('expandWeeklyRule', () => {
  it('returns the same dates as the rrule package', () => {
    fc.assert(
      fc.property(expansionArbitrary, ({ rule, fromDate, toDate }) => {
        expect(expandWeeklyRule(rule, fromDate, toDate)).toEqual(
          expandWithRRule(rule, fromDate, toDate),
        );
      }),
      { seed: 20270310, numRuns: 1000 },
    );
  });

  it('includes both ends of the range', () => {
    expect(expandWeeklyRule(createWeeklyRuleFixture(), '2027-03-08', '2027-03-15')).toEqual([
      '2027-03-08',
      '2027-03-15',
    ]);
  });

  it('returns nothing for a range before the start date', () => {
    expect(expandWeeklyRule(createWeeklyRuleFixture(), '2027-02-01', '2027-02-28')).toEqual([]);
  });

  it('keeps the days of a fortnightly rule together when its week starts on Sunday', () => {
    const rule = createWeeklyRuleFixture({
      weekdays: [7, 2, 4],
      intervalWeeks: 2,
      weekStart: 7,
      startDate: '2027-03-07',
    });

    expect(expandWeeklyRule(rule, '2027-03-01', '2027-03-31')).toEqual([
      '2027-03-07',
      '2027-03-09',
      '2027-03-11',
      '2027-03-21',
      '2027-03-23',
      '2027-03-25',
    ]);
  });

  it('keeps the parity of a rule that started in 1900', () => {
    const rule = createWeeklyRuleFixture({ intervalWeeks: 3, startDate: '1900-01-01' });

    expect(expandWeeklyRule(rule, '2027-03-01', '2027-03-31')).toEqual([
      '2027-03-08',
      '2027-03-29',
    ]);
  });

  it('stops before pausedFromDate', () => {
    const rule = createWeeklyRuleFixture({ paused: true, pausedFromDate: '2027-03-08' });

    expect(expandWeeklyRule(rule, '2027-03-01', '2027-03-31')).toEqual(['2027-03-01']);
  });
});

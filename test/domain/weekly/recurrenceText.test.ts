import { createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { formatRecurrence, formatRulePeriod } from '@/domain/weekly/recurrenceText';

describe('formatRecurrence', () => {
  it.each([
    ['Every Wednesday', { weekdays: [3] }],
    ['Every Monday and Wednesday', { weekdays: [3, 1] }],
    ['Every Mon, Wed and Fri', { weekdays: [1, 3, 5] }],
    ['Every weekday', { weekdays: [1, 2, 3, 4, 5] }],
    ['Every day', { weekdays: [1, 2, 3, 4, 5, 6, 7] }],
    ['Every 2 weeks on Sun, Tue and Thu', { weekdays: [2, 4, 7], weekStart: 7, intervalWeeks: 2 }],
  ])('returns "%s"', (expectedText, fields) => {
    expect(formatRecurrence(createWeeklyRuleFixture(fields))).toBe(expectedText);
  });
});

describe('formatRulePeriod', () => {
  it.each([
    [null, 'active', {}],
    ['From 15 Mar 2027', 'active', { startDate: '2027-03-15' }],
    ['Until 30 Jun 2027', 'active', { endDate: '2027-06-30' }],
    ['15 Mar – 30 Jun 2027', 'active', { startDate: '2027-03-15', endDate: '2027-06-30' }],
    ['1 – 8 Mar 2027', 'ended', { endDate: '2027-03-08' }],
  ])('returns %p for an %s rule with %j', (expectedText, status, fields) => {
    expect(formatRulePeriod(createWeeklyRuleFixture(fields), status, '2027-03-10')).toBe(
      expectedText,
    );
  });
});

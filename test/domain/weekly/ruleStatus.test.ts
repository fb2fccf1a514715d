import { createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { expandWeeklyRule } from '@/domain/weekly/expandWeeklyRule';
import {
  getRuleStatus,
  pauseWeeklyRule,
  resumeWeeklyRule,
  sortRulesByStatus,
} from '@/domain/weekly/ruleStatus';

const NOW = '2027-03-10T15:00';
const wednesdayRule = createWeeklyRuleFixture({ weekdays: [3] });

function listMarchDates(rule) {
  return expandWeeklyRule(rule, '2027-03-01', '2027-03-31');
}

describe('pauseWeeklyRule', () => {
  it("keeps today's occurrence once it has started", () => {
    expect(listMarchDates(pauseWeeklyRule(wednesdayRule, NOW))).toEqual([
      '2027-03-03',
      '2027-03-10',
    ]);
  });

  it("hides today's occurrence before it starts", () => {
    expect(listMarchDates(pauseWeeklyRule(wednesdayRule, '2027-03-10T08:59'))).toEqual([
      '2027-03-03',
    ]);
  });
});

describe('resumeWeeklyRule', () => {
  const pausedRule = pauseWeeklyRule(wednesdayRule, NOW);

  it('adds the paused dates to skippedDates', () => {
    expect(resumeWeeklyRule(pausedRule, '2027-03-24T09:00').skippedDates).toEqual([
      '2027-03-17',
      '2027-03-24',
    ]);
  });

  it("shows today's occurrence before it starts", () => {
    expect(listMarchDates(resumeWeeklyRule(pausedRule, '2027-03-24T08:59'))).toContain(
      '2027-03-24',
    );
  });

  it('restores the rule when no occurrence was missed', () => {
    expect(resumeWeeklyRule(pausedRule, NOW)).toEqual(wednesdayRule);
  });
});

describe('getRuleStatus', () => {
  it.each([
    ['active', { endDate: '2027-03-17' }],
    ['ended', { endDate: '2027-03-16' }],
    ['paused', { paused: true, pausedFromDate: '2027-03-04' }],
    ['ended', { paused: true, pausedFromDate: '2027-03-04', endDate: '2027-03-10' }],
  ])('is %s for %j', (expectedStatus, fields) => {
    expect(getRuleStatus({ ...wednesdayRule, ...fields }, NOW)).toBe(expectedStatus);
  });
});

describe('sortRulesByStatus', () => {
  it('orders by status, then by weekday and time', () => {
    const rules = [
      { id: 'ended', endDate: '2027-03-01' },
      { id: 'paused', paused: true, pausedFromDate: '2027-03-04' },
      { id: 'monday-evening', time: '18:00' },
      { id: 'monday-morning' },
      { id: 'sunday', weekdays: [7] },
    ].map(createWeeklyRuleFixture);

    expect(sortRulesByStatus(rules, NOW, 7).map(({ rule }) => rule.id)).toEqual([
      'sunday',
      'monday-morning',
      'monday-evening',
      'paused',
      'ended',
    ]);
  });
});

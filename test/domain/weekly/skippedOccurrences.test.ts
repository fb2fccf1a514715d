import { createEventFixture } from '@/dev/data/recordFixtures';
import { listRestorableDates, restoreOccurrences } from '@/domain/weekly/skippedOccurrences';
import {
  applyValidChanges,
  createRulePlanner,
  editEventOn,
  listMarchDays,
} from '@/test/support/weekly';

const RANGE = { fromDate: '2027-03-08', toDate: '2027-03-22' };

function listYogaDates(planner) {
  return listRestorableDates(planner, planner.weeklyRules.get('yoga'), RANGE);
}

describe('listRestorableDates', () => {
  it('returns the skipped dates of the range in order', () => {
    const planner = createRulePlanner({
      skippedDates: ['2027-03-29', '2027-03-22', '2027-03-08', '2027-03-01'],
    });

    expect(listYogaDates(planner)).toEqual(['2027-03-08', '2027-03-22']);
  });

  it('omits the date of an occurrence that was moved out of the range', () => {
    const planner = editEventOn(createRulePlanner(), '2027-03-15', { start: '2027-04-02T09:00' });

    expect(listYogaDates(planner)).toEqual([]);
  });

  it('omits a date that was planned again as a one-off event', () => {
    const planner = applyValidChanges(createRulePlanner({ skippedDates: ['2027-03-15'] }), {
      events: { put: [createEventFixture({ title: 'Yoga', start: '2027-03-15T09:00' })] },
    });

    expect(listYogaDates(planner)).toEqual([]);
  });

  it.each([
    ['after the end date', { endDate: '2027-03-14' }],
    ['on a removed weekday', { weekdays: [2] }],
    ['in a pause', { paused: true, pausedFromDate: '2027-03-10' }],
  ])('omits a date %s', (_description, ruleFields) => {
    const planner = createRulePlanner({ skippedDates: ['2027-03-15'], ...ruleFields });

    expect(listYogaDates(planner)).toEqual([]);
  });
});

describe('restoreOccurrences', () => {
  it('restores only the given dates', () => {
    const planner = createRulePlanner({ skippedDates: ['2027-03-08', '2027-03-15'] });
    const rule = planner.weeklyRules.get('yoga');

    const changeSet = restoreOccurrences([{ rule, dates: ['2027-03-15'] }]);

    expect(listMarchDays(applyValidChanges(planner, changeSet))).toEqual([1, 15, 22, 29]);
  });
});

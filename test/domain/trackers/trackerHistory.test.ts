import { createTrackerFixture } from '@/dev/data/recordFixtures';
import {
  addCompletion,
  isDoneToday,
  listCompletionDates,
  removeCompletion,
} from '@/domain/trackers/trackerHistory';

const TODAY = '2027-03-10';
const LENSES = createTrackerFixture({
  lastDoneDate: '2027-03-01',
  history: ['2027-02-09', '2027-03-01'],
});

function getStoredTracker(changeSet) {
  return changeSet.trackers.put[0];
}

describe('addCompletion', () => {
  it('restarts the cycle today and appends today to the history', () => {
    expect(getStoredTracker(addCompletion(LENSES, TODAY, TODAY))).toMatchObject({
      lastDoneDate: '2027-03-10',
      history: ['2027-02-09', '2027-03-01', '2027-03-10'],
    });
  });

  it('adds one entry for two completions on one day', () => {
    const tracker = createTrackerFixture({ lastDoneDate: TODAY, history: [TODAY] });

    expect(getStoredTracker(addCompletion(tracker, TODAY, TODAY)).history).toEqual(['2027-03-10']);
  });

  it('restarts the cycle on an earlier date that is the latest entry', () => {
    expect(getStoredTracker(addCompletion(LENSES, '2027-03-08', TODAY)).lastDoneDate).toBe(
      '2027-03-08',
    );
  });

  it('inserts a date before the latest entry without restarting the cycle', () => {
    expect(getStoredTracker(addCompletion(LENSES, '2027-02-20', TODAY))).toMatchObject({
      lastDoneDate: '2027-03-01',
      history: ['2027-02-09', '2027-02-20', '2027-03-01'],
    });
  });

  it('restarts the cycle today although the history has a later date', () => {
    const tracker = createTrackerFixture({ lastDoneDate: '2027-03-11', history: ['2027-03-11'] });

    expect(getStoredTracker(addCompletion(tracker, TODAY, TODAY)).lastDoneDate).toBe('2027-03-10');
  });
});

describe('removeCompletion', () => {
  it('falls back to the previous entry when the latest is removed', () => {
    expect(getStoredTracker(removeCompletion(LENSES, '2027-03-01'))).toMatchObject({
      lastDoneDate: '2027-02-09',
      history: ['2027-02-09'],
    });
  });

  it('keeps the cycle when an older entry is removed', () => {
    expect(getStoredTracker(removeCompletion(LENSES, '2027-02-09')).lastDoneDate).toBe(
      '2027-03-01',
    );
  });

  it('keeps the only entry as the start date', () => {
    const tracker = { ...LENSES, history: ['2027-03-01'] };

    expect(getStoredTracker(removeCompletion(tracker, '2027-03-01'))).toMatchObject({
      lastDoneDate: '2027-03-01',
      history: [],
    });
  });
});

describe('isDoneToday', () => {
  it('is false for a tracker that starts today', () => {
    expect(isDoneToday(createTrackerFixture({ lastDoneDate: TODAY }), TODAY)).toBe(false);
  });
});

describe('listCompletionDates', () => {
  it('sorts and deduplicates an imported history', () => {
    const tracker = createTrackerFixture({ history: ['2027-02-01', '2027-03-01', '2027-02-01'] });

    expect(listCompletionDates(tracker)).toEqual(['2027-03-01', '2027-02-01']);
  });
});

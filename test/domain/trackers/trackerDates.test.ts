import fc from 'fast-check';

import { createTrackerFixture } from '@/dev/data/recordFixtures';
import {
  getCycleFraction,
  getDueDate,
  isOverdue,
  listDueDates,
  sortByDueDate,
} from '@/domain/trackers/trackerDates';
import { addDays, getDayDifference, listDates } from '@/utils/localDate';

const LENSES = createTrackerFixture({ lastDoneDate: '2027-03-01', intervalDays: 20 });
const APRIL = { fromDate: '2027-04-01', toDate: '2027-04-30' };

describe('getDueDate', () => {
  it.each([
    ['the end of DST in Europe', '2027-10-20', 20, '2027-11-09'],
    ['the start of DST in Europe', '2027-03-27', 2, '2027-03-29'],
    ['a day without midnight in Chile', '2027-09-04', 1, '2027-09-05'],
    ['the end of a year', '2027-12-31', 1, '2028-01-01'],
    ['a leap day', '2027-03-01', 365, '2028-02-29'],
  ])('counts calendar days across %s', (_boundary, lastDoneDate, intervalDays, expectedDate) => {
    expect(getDueDate({ lastDoneDate, intervalDays })).toBe(expectedDate);
  });
});

describe('isOverdue', () => {
  it('is false on the due date', () => {
    expect(isOverdue(LENSES, '2027-03-21')).toBe(false);
  });

  it('is true from the next day on', () => {
    expect(isOverdue(LENSES, '2027-03-22')).toBe(true);
  });
});

describe('getCycleFraction', () => {
  it('divides the elapsed days by the interval', () => {
    expect(getCycleFraction(LENSES, '2027-03-06')).toBe(0.25);
  });
});

describe('listDueDates', () => {
  it('lists every multiple of the interval in the range', () => {
    expect(listDueDates(LENSES, APRIL)).toEqual(['2027-04-10', '2027-04-30']);
  });

  it('excludes lastDoneDate and everything before it', () => {
    expect(listDueDates(LENSES, { fromDate: '2027-01-01', toDate: '2027-03-20' })).toEqual([]);
  });

  it('agrees with a day-by-day scan', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -2000, max: 40 }),
        fc.integer({ min: 1, max: 365 }),
        (dayOffset, intervalDays) => {
          const lastDoneDate = addDays(APRIL.fromDate, dayOffset);
          const expectedDates = listDates(APRIL.fromDate, APRIL.toDate).filter(
            (date) =>
              date > lastDoneDate && getDayDifference(lastDoneDate, date) % intervalDays === 0,
          );

          expect(listDueDates({ lastDoneDate, intervalDays }, APRIL)).toEqual(expectedDates);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('sortByDueDate', () => {
  it('orders by due date, then by name', () => {
    const trackers = [
      createTrackerFixture({ name: 'Plants', intervalDays: 7 }),
      createTrackerFixture({ name: 'Filter', intervalDays: 30 }),
      createTrackerFixture({ name: 'bins', intervalDays: 7 }),
    ];

    expect(sortByDueDate(trackers).map(({ name }) => name)).toEqual(['bins', 'Plants', 'Filter']);
  });
});

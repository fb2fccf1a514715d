import fc from 'fast-check';
import times from 'lodash/times';

import {
  createBirthdayFixture,
  createEventFixture,
  createTrackerFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { countRows, findEarlierDate, getAgendaDay, getPageAfter } from '@/domain/agenda/agendaDays';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { addDays, getDayOfMonth, getMonthNumber, getYear, listDates } from '@/utils/localDate';

const TODAY = '2027-03-10';

function listPageDates(records, rowCount = 40, date = TODAY) {
  return getPageAfter(createTestPlanner(records), date, rowCount, TODAY).days.map(
    (day) => day.date,
  );
}

function createEvents(...starts) {
  return starts.map((start) => createEventFixture({ start }));
}

describe('getPageAfter', () => {
  it('lists only the later days that have rows', () => {
    const events = createEvents('2027-03-10T18:00', '2027-03-11T09:00', '2027-03-15T09:00');

    expect(listPageDates({ events })).toEqual(['2027-03-11', '2027-03-15']);
  });

  it('reaches events across decades without any', () => {
    const events = createEvents('2031-06-01T09:00', '2199-12-31T09:00');

    expect(listPageDates({ events })).toEqual(['2031-06-01', '2199-12-31']);
  });

  it('reaches a weekly rule that starts years ahead', () => {
    const weeklyRules = [createWeeklyRuleFixture({ startDate: '2040-01-01' })];

    expect(listPageDates({ weeklyRules }, 2)).toEqual(['2040-01-02', '2040-01-09']);
  });

  it('ends an endless rule at the last supported date', () => {
    const weeklyRules = [createWeeklyRuleFixture()];

    expect(listPageDates({ weeklyRules }, 40, '2199-12-20')).toEqual(['2199-12-23', '2199-12-30']);
  });

  it('lists an event past midnight on both dates', () => {
    const events = [createEventFixture({ start: '2027-12-31T22:00', durationMin: 180 })];

    expect(listPageDates({ events })).toEqual(['2027-12-31', '2028-01-01']);
  });

  it('lists a leap-day birthday in every year', () => {
    const birthdays = [createBirthdayFixture({ day: 29, month: 2 })];

    expect(listPageDates({ birthdays }, 2)).toEqual(['2028-02-29', '2029-02-28']);
  });

  it('keeps the last day of a full page whole', () => {
    const events = createEvents('2027-03-11T09:00', '2027-03-11T10:00', '2027-03-12T09:00');

    const { days, isFull } = getPageAfter(createTestPlanner({ events }), TODAY, 1, TODAY);

    expect({ rowCounts: days.map(countRows), isFull }).toEqual({ rowCounts: [2], isFull: true });
  });

  it('is the last page of an empty planner', () => {
    expect(getPageAfter(createTestPlanner(), TODAY, 40, TODAY)).toEqual({
      days: [],
      isFull: false,
    });
  });
});

describe('findEarlierDate', () => {
  function findDate(events) {
    return findEarlierDate(createTestPlanner({ events }), '2027-03-10T09:41', TODAY);
  }

  it('goes back by six rows', () => {
    const starts = times(9, (index) => `2027-03-0${index + 1}T09:00`);

    expect(findDate(createEvents(...starts))).toBe('2027-03-04');
  });

  it('is today when only an event of today has ended', () => {
    expect(findDate(createEvents('2027-03-10T07:00'))).toBe('2027-03-10');
  });

  it('reaches an event decades back', () => {
    expect(findDate(createEvents('1985-05-05T09:00'))).toBe('1985-05-05');
  });

  it('is undefined when no event has ended', () => {
    expect(findDate(createEvents('2027-03-10T09:00'))).toBeUndefined();
  });
});

describe('against a scan of every date', () => {
  const dateArbitrary = fc
    .integer({ min: -300, max: 300 })
    .map((dayOffset) => addDays(TODAY, dayOffset));
  const durationArbitrary = fc.constantFrom(60, 1000, 15_000);
  const createListArbitrary = (fields, createFixture) =>
    fc.array(fc.record(fields).map(createFixture), { maxLength: 3 });
  const plannerArbitrary = fc
    .record({
      events: createListArbitrary(
        { start: dateArbitrary.map((date) => `${date}T09:00`), durationMin: durationArbitrary },
        createEventFixture,
      ),
      weeklyRules: createListArbitrary(
        {
          weekdays: fc.subarray([1, 2, 5, 7], { minLength: 1 }),
          intervalWeeks: fc.integer({ min: 1, max: 8 }),
          durationMin: durationArbitrary,
          startDate: dateArbitrary,
          endDate: fc.option(dateArbitrary),
          pausedFromDate: fc.option(dateArbitrary, { freq: 2 }),
        },
        createWeeklyRuleFixture,
      ),
      trackers: createListArbitrary(
        { lastDoneDate: dateArbitrary, intervalDays: fc.integer({ min: 20, max: 365 }) },
        createTrackerFixture,
      ),
      birthdays: createListArbitrary({ date: dateArbitrary }, ({ date }) =>
        createBirthdayFixture({
          year: getYear(date),
          month: getMonthNumber(date),
          day: getDayOfMonth(date),
        }),
      ),
    })
    .map(createTestPlanner);

  function scanDates(planner, fromDate, toDate) {
    return listDates(fromDate, toDate).filter(
      (date) => countRows(getAgendaDay(planner, date, TODAY)) > 0,
    );
  }

  it('finds the same later dates', () => {
    const property = fc.property(plannerArbitrary, dateArbitrary, (planner, date) => {
      const { days, isFull } = getPageAfter(planner, date, 20, TODAY);
      const toDate = isFull ? days.at(-1).date : '2029-01-01';

      expect(days.map((day) => day.date)).toEqual(scanDates(planner, addDays(date, 1), toDate));
    });

    fc.assert(property, { seed: 1 });
  });

  it('finds the same earlier date', () => {
    const property = fc.property(plannerArbitrary, dateArbitrary, (planner, date) => {
      const rowDates = scanDates(planner, '2026-01-01', addDays(date, -1)).flatMap((rowDate) =>
        times(countRows(getAgendaDay(planner, rowDate, TODAY)), () => rowDate),
      );

      expect(findEarlierDate(planner, `${date}T00:00`, TODAY)).toBe(rowDates.slice(-6)[0]);
    });

    fc.assert(property, { seed: 1 });
  });
});

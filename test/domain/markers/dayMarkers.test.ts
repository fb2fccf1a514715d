import { createBirthdayFixture, createTrackerFixture } from '@/dev/data/recordFixtures';
import { getDayMarkers } from '@/domain/markers/dayMarkers';
import { applyChangeSet } from '@/domain/planner/changeSet';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { getMonthRange, listDates } from '@/utils/localDate';

const TODAY = '2027-03-10';

/** Returns "<day> <label>" for each marker of `month`, with outlined markers in parentheses. */
function listMonthMarkers(plannerData, month, today = TODAY) {
  const { fromDate, toDate } = getMonthRange(month);
  return listDates(fromDate, toDate).flatMap((date, index) =>
    getDayMarkers(plannerData, date, today).map(
      ({ label, isOutlined }) => `${index + 1} ${isOutlined ? `(${label})` : label}`,
    ),
  );
}

describe('tracker markers', () => {
  const plannerData = createTestPlanner({
    trackers: [createTrackerFixture({ lastDoneDate: '2027-03-01', intervalDays: 10 })],
  });

  it('are solid on the next due date and outlined on later ones', () => {
    expect(listMonthMarkers(plannerData, '2027-03')).toEqual([
      '11 Lenses due',
      '21 (Lenses due)',
      '31 (Lenses due)',
    ]);
  });

  it('continue in later years', () => {
    expect(listMonthMarkers(plannerData, '2028-03')).toEqual([
      '5 (Lenses due)',
      '15 (Lenses due)',
      '25 (Lenses due)',
    ]);
  });

  it('are absent before lastDoneDate', () => {
    expect(listMonthMarkers(plannerData, '2027-02')).toEqual([]);
  });

  it('also mark today while the tracker is overdue', () => {
    expect(listMonthMarkers(plannerData, '2027-03', '2027-03-13')).toEqual([
      '11 Lenses overdue',
      '13 Lenses overdue',
      '21 (Lenses due)',
      '31 (Lenses due)',
    ]);
  });

  it('mark today once when it is a later due date too', () => {
    expect(listMonthMarkers(plannerData, '2027-03', '2027-03-21')).toEqual([
      '11 Lenses overdue',
      '21 Lenses overdue',
      '31 (Lenses due)',
    ]);
  });

  it('keep their identity when another tracker is added', () => {
    const changedData = applyChangeSet(plannerData, {
      trackers: { put: [createTrackerFixture()] },
    });

    expect(getDayMarkers(changedData, '2027-03-11', TODAY)[0]).toBe(
      getDayMarkers(plannerData, '2027-03-11', TODAY)[0],
    );
  });
});

describe('birthday markers', () => {
  const plannerData = createTestPlanner({
    birthdays: [createBirthdayFixture({ day: 29, month: 2, year: 2000 })],
  });

  it.each([
    ['2027-02', '28 Sam turns 27'],
    ['2028-02', '29 Sam turns 28'],
    ['2000-02', "29 Sam's birthday"],
  ])('show 29 February 2000 in %s as "%s"', (month, expectedMarker) => {
    expect(listMonthMarkers(plannerData, month)).toEqual([expectedMarker]);
  });

  it('are absent before the birth year', () => {
    expect(listMonthMarkers(plannerData, '1999-02')).toEqual([]);
  });

  it('have no age without a birth year', () => {
    const birthdays = [createBirthdayFixture({ day: 24, month: 12 })];

    expect(listMonthMarkers(createTestPlanner({ birthdays }), '2027-12')).toEqual([
      "24 Sam's birthday",
    ]);
  });
});

describe('a day with several markers', () => {
  it('lists birthdays, then solid trackers, then outlined ones', () => {
    const plannerData = createTestPlanner({
      birthdays: [createBirthdayFixture({ name: 'Zoe', day: 21, month: 3 })],
      trackers: [
        createTrackerFixture({ name: 'Bins', lastDoneDate: '2027-03-01', intervalDays: 10 }),
        createTrackerFixture({ name: 'Lenses', lastDoneDate: '2027-03-01', intervalDays: 20 }),
      ],
    });

    expect(getDayMarkers(plannerData, '2027-03-21', TODAY).map(({ label }) => label)).toEqual([
      "Zoe's birthday",
      'Lenses due',
      'Bins due',
    ]);
  });
});

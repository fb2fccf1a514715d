import { findEvent, getDayEvents } from '@/domain/events/eventQueries';
import {
  applyValidChanges,
  createRulePlanner,
  deleteEventOn,
  editEventOn,
  listMarchDays,
  listMarchStarts,
} from '@/test/support/weekly';

describe('weekly occurrences', () => {
  it('keep their wall-clock time across the European DST change', () => {
    expect(listMarchStarts(createRulePlanner({ startDate: '2027-03-22' }))).toEqual([
      '22 09:00',
      '29 09:00',
    ]);
  });

  it('keep their dates when the first day of the week changes', () => {
    const planner = createRulePlanner({
      weekdays: [7, 2, 4],
      intervalWeeks: 2,
      weekStart: 7,
      startDate: '2027-03-07',
    });

    const dayLists = [7, 1].map((weekStart) =>
      listMarchDays(applyValidChanges(planner, { settings: { weekStart } })),
    );

    expect(dayLists).toEqual([
      [7, 9, 11, 21, 23, 25],
      [7, 9, 11, 21, 23, 25],
    ]);
  });

  it('leave their original date when one is moved', () => {
    const planner = editEventOn(createRulePlanner(), '2027-03-08', { start: '2027-03-07T09:00' });

    expect(listMarchDays(planner)).toEqual([1, 7, 15, 22, 29]);
  });

  it('do not return when a moved one is deleted', () => {
    const planner = editEventOn(createRulePlanner(), '2027-03-08', { start: '2027-03-07T09:00' });

    expect(listMarchDays(deleteEventOn(planner, '2027-03-07'))).toEqual([1, 15, 22, 29]);
  });

  it('reach into the next month when they run past midnight', () => {
    const planner = createRulePlanner({ weekdays: [3], time: '22:00', durationMin: 180 });

    expect(getDayEvents(planner, '2027-04-01')).toMatchObject([{ start: '2027-03-31T22:00' }]);
  });

  it('are not found by id once skipped', () => {
    const planner = createRulePlanner();
    const [occurrence] = getDayEvents(planner, '2027-03-08');

    expect(findEvent(deleteEventOn(planner, '2027-03-08'), occurrence.id)).toBeUndefined();
  });
});

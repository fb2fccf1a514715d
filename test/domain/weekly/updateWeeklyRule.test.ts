import { updateWeeklyRule } from '@/domain/weekly/updateWeeklyRule';
import {
  applyValidChanges,
  createId,
  createRulePlanner,
  deleteEventOn,
  editEventOn,
  listMarchDays,
  listMarchStarts,
} from '@/test/support/weekly';

/** The default `now` is a Wednesday. */
function updateRule(planner, fields, now = '2027-03-10T09:41') {
  const rule = planner.weeklyRules.get('yoga');
  return applyValidChanges(
    planner,
    updateWeeklyRule(planner, rule, { ...rule, ...fields }, now, createId),
  );
}

describe('updateWeeklyRule', () => {
  it('keeps the past and the parity of a fortnightly rule', () => {
    const planner = updateRule(
      createRulePlanner({ intervalWeeks: 2 }),
      { time: '16:00' },
      '2027-03-09T12:00',
    );

    expect(listMarchStarts(planner)).toEqual(['01 09:00', '15 16:00', '29 16:00']);
  });

  it("does not repeat today's occurrence once it has started", () => {
    const planner = updateRule(createRulePlanner({ weekdays: [3], endDate: '2027-03-17' }), {
      time: '16:00',
    });

    expect(listMarchStarts(planner)).toEqual(['03 09:00', '10 09:00', '17 16:00']);
  });

  it("changes today's occurrence until it starts", () => {
    const planner = updateRule(
      createRulePlanner({ weekdays: [3], time: '16:00', endDate: '2027-03-17' }),
      { time: '08:00' },
    );

    expect(listMarchStarts(planner)).toEqual(['03 16:00', '10 08:00', '17 08:00']);
  });

  it('adds a weekday from its next date, before the next old occurrence', () => {
    const planner = updateRule(createRulePlanner({ endDate: '2027-03-16' }), {
      weekdays: [1, 2, 4],
    });

    expect(listMarchDays(planner)).toEqual([1, 8, 11, 15, 16]);
  });

  it('carries over deleted and edited occurrences', () => {
    let planner = deleteEventOn(createRulePlanner(), '2027-03-15');
    planner = editEventOn(planner, '2027-03-22', { start: '2027-03-22T17:00' });

    expect(listMarchStarts(updateRule(planner, { time: '16:00' }))).toEqual([
      '01 09:00',
      '08 09:00',
      '22 17:00',
      '29 16:00',
    ]);
  });

  it('keeps a deleted week empty when its weekday is replaced', () => {
    const planner = deleteEventOn(createRulePlanner(), '2027-03-22');

    expect(listMarchDays(updateRule(planner, { weekdays: [2] }))).toEqual([1, 8, 16, 30]);
  });

  it('keeps an edited occurrence of a removed weekday as a one-off event', () => {
    const planner = editEventOn(createRulePlanner({ weekdays: [1, 5] }), '2027-03-19', {
      comment: 'Exam',
    });

    expect([...updateRule(planner, { weekdays: [1] }).events.values()]).toMatchObject([
      { comment: 'Exam', weeklyRuleId: null },
    ]);
  });

  it('counts a longer interval from the next occurrence', () => {
    const planner = updateRule(createRulePlanner({ startDate: '2027-03-08' }), {
      intervalWeeks: 2,
    });

    expect(listMarchDays(planner)).toEqual([8, 15, 29]);
  });

  it('takes the parity from a new start date', () => {
    const planner = updateRule(createRulePlanner({ intervalWeeks: 2 }), {
      startDate: '2027-03-17',
    });

    expect(listMarchDays(planner)).toEqual([1, 22]);
  });

  it('keeps one rule when no occurrence has started', () => {
    const planner = updateRule(createRulePlanner({ startDate: '2027-03-09' }), { time: '16:00' });

    expect([...planner.weeklyRules.values()]).toMatchObject([{ id: 'yoga', time: '16:00' }]);
  });

  it('keeps one rule when only the end date changes', () => {
    const planner = updateRule(createRulePlanner(), { endDate: '2027-03-22' });

    expect([...planner.weeklyRules.values()]).toMatchObject([
      { startDate: '2027-03-01', endDate: '2027-03-22' },
    ]);
  });

  it('changes nothing for equal values', () => {
    const planner = createRulePlanner();

    expect(updateRule(planner, {}).weeklyRules).toBe(planner.weeklyRules);
  });

  it('does not fill the gap when an ended rule starts again', () => {
    const planner = updateRule(createRulePlanner({ endDate: '2027-03-01' }), { endDate: null });

    expect(listMarchDays(planner)).toEqual([1, 15, 22, 29]);
  });

  it('keeps a paused rule hidden', () => {
    const planner = updateRule(createRulePlanner({ paused: true, pausedFromDate: '2027-03-02' }), {
      weekdays: [3],
      time: '16:00',
    });

    expect(listMarchDays(planner)).toEqual([1]);
  });

  it('keeps importUid on both rules', () => {
    const planner = updateRule(createRulePlanner({ importUid: 'uid-1' }), { time: '16:00' });

    expect([...planner.weeklyRules.values()].map((rule) => rule.importUid)).toEqual([
      'uid-1',
      'uid-1',
    ]);
  });
});

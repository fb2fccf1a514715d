import { createEventFixture } from '@/dev/data/recordFixtures';
import { getDayEvents } from '@/domain/events/eventQueries';
import { addWeeklyRule } from '@/domain/weekly/addWeeklyRule';
import { createWeeklyRule, createWeeklyRuleDraft } from '@/domain/weekly/ruleFactory';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { applyValidChanges, listMarchDays, listMarchStarts } from '@/test/support/weekly';

const NOW = '2027-03-10T09:41';

/** Repeats the first of the events weekly. */
function repeatEvent(eventFieldsList, ruleFields = {}) {
  const events = eventFieldsList.map(createEventFixture);
  const planner = createTestPlanner({ events });
  const rule = createWeeklyRule({
    id: 'gym',
    weekStart: 1,
    ...createWeeklyRuleDraft(events[0], NOW),
    ...ruleFields,
  });
  return applyValidChanges(planner, addWeeklyRule(planner, rule, NOW, events[0].id));
}

describe('addWeeklyRule', () => {
  it('does not double the source event', () => {
    expect(listMarchDays(repeatEvent([{ start: '2027-03-09T18:00' }]))).toEqual([9, 16, 23, 30]);
  });

  it('adds no past occurrences after an old source event', () => {
    expect(listMarchDays(repeatEvent([{ start: '2027-03-02T18:00' }]))).toEqual([2, 16, 23, 30]);
  });

  it("gives the rule's time to a source event that has not started", () => {
    expect(
      listMarchStarts(repeatEvent([{ start: '2027-03-23T18:00' }], { time: '07:00' })),
    ).toEqual(['23 07:00', '30 07:00']);
  });

  it('keeps the time of a source event that has started', () => {
    const planner = repeatEvent([{ start: '2027-03-09T18:00' }], {
      time: '07:00',
      endDate: '2027-03-16',
    });

    expect(listMarchStarts(planner)).toEqual(['09 18:00', '16 07:00']);
  });

  it('keeps a source event that is not on a day of the rule', () => {
    expect(listMarchDays(repeatEvent([{ start: '2027-03-23T18:00' }], { weekdays: [3] }))).toEqual([
      23, 24, 31,
    ]);
  });

  it.each([
    { voiceNoteUri: 'media/note.m4a', voiceNoteSec: 4 },
    { status: 'cancelled' },
    { importUid: 'uid-1' },
  ])('keeps %j on the source event', (fields) => {
    const planner = repeatEvent([{ start: '2027-03-16T18:00', ...fields }]);

    expect(getDayEvents(planner, '2027-03-16')).toMatchObject([{ weeklyRuleId: 'gym', ...fields }]);
  });

  it('does not double a copy in a later week', () => {
    expect(
      listMarchDays(repeatEvent([{ start: '2027-03-16T18:00' }, { start: '2027-03-23T18:00' }])),
    ).toEqual([16, 23, 30]);
  });

  it('keeps the comment of a copy in a later week', () => {
    const planner = repeatEvent([
      { start: '2027-03-16T18:00' },
      { start: '2027-03-23T18:00', comment: 'Leg day' },
    ]);

    expect(getDayEvents(planner, '2027-03-23')).toMatchObject([{ comment: 'Leg day' }]);
  });

  it("leaves another client's event at the same time alone", () => {
    const planner = repeatEvent([
      { start: '2027-03-23T18:00' },
      { start: '2027-03-30T18:00', clientIds: ['maya'] },
    ]);

    expect(listMarchDays(planner)).toEqual([23, 30, 30]);
  });

  it('starts a fortnightly rule on the first chosen weekday after its start date', () => {
    const planner = repeatEvent([{ start: '2027-03-01T18:00' }], { intervalWeeks: 2 });

    expect(listMarchDays(planner)).toEqual([1, 15, 29]);
  });
});

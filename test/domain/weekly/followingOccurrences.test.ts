import { getDayEvents } from '@/domain/events/eventQueries';
import {
  canUpdateFollowing,
  deleteFollowingOccurrences,
  findSeriesRule,
  updateFollowingOccurrences,
} from '@/domain/weekly/followingOccurrences';
import {
  applyValidChanges,
  createId,
  createRulePlanner,
  deleteEventOn,
  editEventOn,
  listMarchDays,
  listMarchStarts,
} from '@/test/support/weekly';

const VOICE_NOTE = { voiceNoteUri: 'media/note.m4a', voiceNoteSec: 4 };

function createEdit(planner, date, fields) {
  const [event] = getDayEvents(planner, date);
  return { rule: findSeriesRule(planner, event), event, editedEvent: { ...event, ...fields } };
}

function updateFrom(planner, date, fields) {
  return applyValidChanges(
    planner,
    updateFollowingOccurrences(planner, createEdit(planner, date, fields), createId),
  );
}

function deleteFrom(planner, date) {
  const { rule, event } = createEdit(planner, date, {});
  return applyValidChanges(planner, deleteFollowingOccurrences(planner, rule, event));
}

describe('updateFollowingOccurrences', () => {
  it('ends the old rule and starts a new one at the occurrence', () => {
    const planner = updateFrom(createRulePlanner(), '2027-03-15', { start: '2027-03-15T16:00' });

    expect([...planner.weeklyRules.values()]).toMatchObject([
      { time: '09:00', startDate: '2027-03-01', endDate: '2027-03-14' },
      { time: '16:00', startDate: '2027-03-15', endDate: null },
    ]);
  });

  it('leaves one rule when it starts at the first occurrence', () => {
    const planner = updateFrom(createRulePlanner({ startDate: '2027-02-24' }), '2027-03-01', {
      title: 'Pilates',
    });

    expect([...planner.weeklyRules.values()]).toMatchObject([{ id: 'yoga', title: 'Pilates' }]);
  });

  it('carries over deleted and edited occurrences', () => {
    let planner = createRulePlanner({
      weekdays: [1, 2, 3, 4, 5],
      time: '14:00',
      startDate: '2027-03-05',
      endDate: '2027-03-11',
    });
    planner = editEventOn(planner, '2027-03-09', { start: '2027-03-09T17:00' });
    planner = deleteEventOn(planner, '2027-03-10');

    planner = updateFrom(planner, '2027-03-08', { start: '2027-03-08T16:00' });

    expect(listMarchStarts(planner)).toEqual(['05 14:00', '08 16:00', '09 17:00', '11 16:00']);
  });

  it('links a later edited occurrence to the new rule', () => {
    let planner = editEventOn(createRulePlanner(), '2027-03-22', { comment: 'Bring a mat' });

    planner = updateFrom(planner, '2027-03-15', { title: 'Pilates' });

    expect(findSeriesRule(planner, planner.events.first()).title).toBe('Pilates');
  });

  it('keeps the parity of a fortnightly rule', () => {
    const planner = updateFrom(
      createRulePlanner({ weekdays: [1, 3], intervalWeeks: 2 }),
      '2027-03-03',
      { title: 'Pilates' },
    );

    expect(listMarchDays(planner)).toEqual([1, 3, 15, 17, 29, 31]);
  });

  it('does not spread an earlier change of that one occurrence', () => {
    let planner = editEventOn(createRulePlanner({ startDate: '2027-03-22' }), '2027-03-22', {
      start: '2027-03-25T17:00',
    });

    planner = updateFrom(planner, '2027-03-25', { title: 'Pilates' });

    expect(listMarchStarts(planner)).toEqual(['25 17:00', '29 09:00']);
  });

  it('keeps a new voice note on that occurrence', () => {
    const planner = updateFrom(createRulePlanner(), '2027-03-15', {
      title: 'Pilates',
      ...VOICE_NOTE,
    });

    expect(getDayEvents(planner, '2027-03-15')).toMatchObject([
      { title: 'Pilates', ...VOICE_NOTE },
    ]);
  });

  it('makes an all-day rule timed when the time of a timed occurrence changes', () => {
    let planner = createRulePlanner({ allDay: true, time: '00:00', durationMin: 1440 });
    planner = editEventOn(planner, '2027-03-15', {
      allDay: false,
      start: '2027-03-15T09:00',
      durationMin: 45,
    });

    planner = updateFrom(planner, '2027-03-15', { start: '2027-03-15T10:00' });

    expect(getDayEvents(planner, '2027-03-22')).toMatchObject([
      { allDay: false, start: '2027-03-22T10:00', durationMin: 45 },
    ]);
  });

  describe('with a new date', () => {
    it('moves only that weekday', () => {
      const planner = createRulePlanner({ weekdays: [1, 3], startDate: '2027-03-15' });

      expect(
        listMarchDays(updateFrom(planner, '2027-03-22', { start: '2027-03-25T09:00' })),
      ).toEqual([15, 17, 24, 25, 31]);
    });

    it('does not double a weekday that the occurrence moves back across', () => {
      const planner = createRulePlanner({ weekdays: [2, 4], startDate: '2027-03-22' });

      expect(
        listMarchDays(updateFrom(planner, '2027-03-25', { start: '2027-03-22T09:00' })),
      ).toEqual([22, 23, 29, 30]);
    });

    it('keeps a last occurrence that moves past the end date', () => {
      const planner = createRulePlanner({ weekdays: [1, 3], endDate: '2027-03-15' });

      expect(
        listMarchDays(updateFrom(planner, '2027-03-08', { start: '2027-03-11T09:00' })),
      ).toEqual([1, 3, 10, 11, 18]);
    });

    it('keeps a deleted week empty', () => {
      const planner = deleteEventOn(createRulePlanner(), '2027-03-22');

      expect(
        listMarchDays(updateFrom(planner, '2027-03-15', { start: '2027-03-16T09:00' })),
      ).toEqual([1, 8, 16, 30]);
    });

    it('does not double an edited week', () => {
      const planner = editEventOn(createRulePlanner(), '2027-03-22', { start: '2027-03-26T09:00' });

      expect(
        listMarchDays(updateFrom(planner, '2027-03-15', { start: '2027-03-16T09:00' })),
      ).toEqual([1, 8, 16, 26, 30]);
    });

    it('moves a fortnightly rule into the other week', () => {
      const planner = createRulePlanner({ intervalWeeks: 2 });

      expect(
        listMarchDays(updateFrom(planner, '2027-03-15', { start: '2027-03-12T09:00' })),
      ).toEqual([1, 12, 26]);
    });
  });
});

describe('canUpdateFollowing', () => {
  it.each([
    ['a new title', { title: 'Pilates' }, true],
    ['a free day of the same week', { start: '2027-03-16T09:00' }, true],
    ['only a voice note', VOICE_NOTE, false],
    ['another day of the rule', { start: '2027-03-17T09:00' }, false],
    ['a day of another week', { start: '2027-03-23T09:00' }, false],
  ])('for a rule with two weekdays and %s', (_description, fields, expectedResult) => {
    const planner = createRulePlanner({ weekdays: [1, 3] });

    expect(canUpdateFollowing(createEdit(planner, '2027-03-15', fields))).toBe(expectedResult);
  });
});

describe('deleteFollowingOccurrences', () => {
  it('ends the rule on the day before', () => {
    expect(deleteFrom(createRulePlanner(), '2027-03-15').weeklyRules.get('yoga').endDate).toBe(
      '2027-03-14',
    );
  });

  it('removes the rule from its first occurrence', () => {
    expect(
      deleteFrom(createRulePlanner({ startDate: '2027-02-24' }), '2027-03-01').weeklyRules.size,
    ).toBe(0);
  });

  it('removes the rule when every earlier occurrence was deleted', () => {
    const planner = deleteEventOn(createRulePlanner(), '2027-03-01');

    expect(deleteFrom(planner, '2027-03-08').weeklyRules.size).toBe(0);
  });

  it('deletes later edited occurrences', () => {
    const planner = editEventOn(createRulePlanner(), '2027-03-22', { start: '2027-03-23T09:00' });

    expect(listMarchDays(deleteFrom(planner, '2027-03-15'))).toEqual([1, 8]);
  });

  it('keeps a later occurrence that was moved to an earlier date, as a one-off event', () => {
    const planner = editEventOn(createRulePlanner(), '2027-03-22', { start: '2027-03-09T09:00' });

    expect(getDayEvents(deleteFrom(planner, '2027-03-15'), '2027-03-09')).toMatchObject([
      { weeklyRuleId: null },
    ]);
  });

  it('keeps the dates before it paused', () => {
    let planner = editEventOn(createRulePlanner(), '2027-03-29', { comment: 'Bring a mat' });
    const pausedRule = {
      ...planner.weeklyRules.get('yoga'),
      paused: true,
      pausedFromDate: '2027-03-10',
    };
    planner = applyValidChanges(planner, { weeklyRules: { put: [pausedRule] } });

    expect(deleteFrom(planner, '2027-03-29').weeklyRules.get('yoga')).toMatchObject({
      pausedFromDate: '2027-03-10',
      endDate: '2027-03-28',
    });
  });
});

import { createTemplateFixture, createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { listInheritedRuleEdits } from '@/domain/weekly/templateRules';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const template = createTemplateFixture({ id: 'yoga', name: 'Yoga', durationMin: 1440 });

function listRuleEdits(ruleFields, templateEdit) {
  const planner = createTestPlanner({
    templates: [template],
    weeklyRules: [
      createWeeklyRuleFixture({ templateId: 'yoga', durationMin: 1440, ...ruleFields }),
    ],
  });
  return listInheritedRuleEdits(planner, { ...template, ...templateEdit }, '2027-03-10T09:41');
}

describe('listInheritedRuleEdits', () => {
  it('replaces the values that a rule shares with its template', () => {
    expect(listRuleEdits({}, { name: 'Pilates', durationMin: 45 })).toMatchObject([
      { title: 'Pilates', durationMin: 45 },
    ]);
  });

  it("keeps a rule's own value", () => {
    expect(
      listRuleEdits({ locationId: 'park' }, { name: 'Pilates', locationId: 'studio' }),
    ).toMatchObject([{ locationId: 'park' }]);
  });

  it.each([
    ['a field that rules do not have', {}, { pinned: true }],
    ['an ended rule', { endDate: '2027-03-08' }, { name: 'Pilates' }],
    ['the duration of an all-day rule', { allDay: true, time: '00:00' }, { durationMin: 45 }],
  ])('ignores %s', (_description, ruleFields, templateEdit) => {
    expect(listRuleEdits(ruleFields, templateEdit)).toEqual([]);
  });
});

import { deleteWeeklyRule } from '@/domain/weekly/deleteWeeklyRule';
import {
  applyValidChanges,
  createId,
  createRulePlanner,
  editEventOn,
  listMarchDays,
} from '@/test/support/weekly';

function deleteRule(scope) {
  let planner = createRulePlanner({ weekdays: [1, 3] });
  planner = editEventOn(planner, '2027-03-03', { start: '2027-03-04T09:00' });
  planner = editEventOn(planner, '2027-03-15', { start: '2027-03-16T09:00' });
  return applyValidChanges(
    planner,
    deleteWeeklyRule(planner, 'yoga', scope, '2027-03-10T09:41', createId),
  );
}

describe('deleteWeeklyRule', () => {
  it.each(['upcoming', 'all'])('removes the rule with the scope %s', (scope) => {
    expect(deleteRule(scope).weeklyRules.size).toBe(0);
  });

  it('keeps the occurrences that have started with the scope upcoming', () => {
    expect(listMarchDays(deleteRule('upcoming'))).toEqual([1, 4, 8, 10]);
  });

  it('detaches the kept occurrences', () => {
    expect([...deleteRule('upcoming').events.values()].map((event) => event.weeklyRuleId)).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  it('keeps no occurrence with the scope all', () => {
    expect(listMarchDays(deleteRule('all'))).toEqual([]);
  });
});

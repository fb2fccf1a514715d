import { createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { createRuleFormSchema } from '@/domain/weekly/ruleFormSchema';

const NO_DATE_MESSAGE = 'It ends before its next day. Choose a later end date';
const runningRule = createWeeklyRuleFixture();
const endedRule = createWeeklyRuleFixture({ endDate: '2027-03-08' });

function findErrorMessage(storedRule, fields) {
  const schema = createRuleFormSchema(storedRule, '2027-03-10T09:41');
  return schema.safeParse({ ...(storedRule ?? runningRule), ...fields }).error?.issues[0].message;
}

describe('createRuleFormSchema', () => {
  it('accepts a new rule that starts in the past', () => {
    expect(findErrorMessage(undefined, { startDate: '2027-01-04' })).toBeUndefined();
  });

  it('rejects an end date before the start date', () => {
    expect(findErrorMessage(undefined, { endDate: '2027-02-28' })).toBe(
      'Choose an end date on or after the start date',
    );
  });

  it('rejects a new rule without any date', () => {
    expect(findErrorMessage(undefined, { startDate: '2027-03-10', endDate: '2027-03-14' })).toBe(
      NO_DATE_MESSAGE,
    );
  });

  it.each(['startDate', 'endDate'])('rejects moving %s of a stored rule into the past', (field) => {
    expect(findErrorMessage(runningRule, { [field]: '2027-03-05' })).toBe(
      "Past events don't change. Choose today or later",
    );
  });

  it('accepts ending a running rule today', () => {
    expect(findErrorMessage(runningRule, { endDate: '2027-03-10' })).toBeUndefined();
  });

  it('rejects a change to an ended rule that would apply to no date', () => {
    expect(findErrorMessage(endedRule, { title: 'Pilates' })).toBe(NO_DATE_MESSAGE);
  });

  it('accepts an ended rule without changes', () => {
    expect(findErrorMessage(endedRule, {})).toBeUndefined();
  });
});

import { createTodoFixture } from '@/dev/data/recordFixtures';
import { formatLastBackupDate, isBackupDue } from '@/domain/backup/backupStatus';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const TODAY = '2027-03-10';

function toInstant(localDateTime) {
  return localDateTime && new Date(localDateTime).toISOString();
}

describe('isBackupDue', () => {
  it.each([
    [true, null],
    [true, '2027-02-08T23:30'],
    [false, '2027-02-09T00:30'],
  ])('is %s when the last backup was at %s', (expectedResult, dateTime) => {
    const plannerData = createTestPlanner({
      todos: [createTodoFixture()],
      settings: { lastBackupAt: toInstant(dateTime) },
    });

    expect(isBackupDue(plannerData, TODAY)).toBe(expectedResult);
  });

  it('is false for an empty planner', () => {
    expect(isBackupDue(createTestPlanner(), TODAY)).toBe(false);
  });
});

it.each([
  [null, 'Never'],
  ['2027-03-10T00:05', 'Today'],
  ['2027-03-09T23:55', 'Yesterday'],
  ['2027-03-08T12:00', '8 Mar 2027'],
])('formats a last backup at %s as "%s"', (dateTime, expectedText) => {
  expect(formatLastBackupDate(toInstant(dateTime), TODAY)).toBe(expectedText);
});

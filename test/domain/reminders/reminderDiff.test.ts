import { diffReminders, getReminderSignature } from '@/domain/reminders/reminderDiff';
import type { Reminder } from '@/types/reminderServices.types';

const reminder: Reminder = {
  id: 'event:gym',
  fireAt: '2027-03-11T17:45',
  title: 'Gym',
  body: '',
  target: { type: 'app' },
  hasNavigateAction: false,
};
const pendingReminders = [{ id: reminder.id, signature: getReminderSignature(reminder) }];

it('leaves an unchanged reminder alone', () => {
  expect(diffReminders(pendingReminders, [{ ...reminder }])).toEqual({
    staleIds: [],
    missingReminders: [],
  });
});

it.each([{ fireAt: '2027-03-11T18:45' }, { title: 'Swim' }, { hasNavigateAction: true }])(
  'replaces a reminder that changed to %j',
  (fields) => {
    const changedReminder = { ...reminder, ...fields };

    expect(diffReminders(pendingReminders, [changedReminder])).toEqual({
      staleIds: ['event:gym'],
      missingReminders: [changedReminder],
    });
  },
);

it('cancels a reminder that is no longer planned', () => {
  expect(diffReminders(pendingReminders, []).staleIds).toEqual(['event:gym']);
});

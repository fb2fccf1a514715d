import type { PendingReminder, Reminder } from '@/types/reminderServices.types';

import { toFireDate } from './fireDate';

interface ReminderDiff {
  staleIds: string[];
  missingReminders: Reminder[];
}

/** Changes with any field of `reminder`, and when another time zone shifts its instant. */
export function getReminderSignature(reminder: Reminder): string {
  return JSON.stringify([reminder, toFireDate(reminder.fireAt).getTime()]);
}

/** A changed reminder is both stale and missing. */
export function diffReminders(
  pendingReminders: readonly PendingReminder[],
  plannedReminders: readonly Reminder[],
): ReminderDiff {
  const pendingSignatures = new Set(pendingReminders.map(({ signature }) => signature));
  const plannedSignatures = new Set(plannedReminders.map(getReminderSignature));
  return {
    staleIds: pendingReminders
      .filter(({ signature }) => !plannedSignatures.has(signature))
      .map(({ id }) => id),
    missingReminders: plannedReminders.filter(
      (reminder) => !pendingSignatures.has(getReminderSignature(reminder)),
    ),
  };
}

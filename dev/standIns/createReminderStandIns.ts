import type { PreviewOptions } from '@/dev/previewOptions';
import { toFireDate } from '@/domain/reminders/fireDate';
import { getReminderSignature } from '@/domain/reminders/reminderDiff';
import type { Reminder, ReminderResponse, ReminderServices } from '@/types/reminderServices.types';

import { createPermissionStandIn } from './createPermissionStandIn';

const POLL_INTERVAL_MS = 1000;

/** While the tab is open, shows each due reminder as a browser dialog whose OK acts as the tap. */
export function createReminderStandIns(options: PreviewOptions): ReminderServices {
  const remindersById = new Map<string, Reminder>();
  const clockOffsetMs = options.now ? new Date(options.now).getTime() - Date.now() : 0;

  function showDueReminders(onResponse: (response: ReminderResponse) => void): void {
    for (const { id, fireAt, title, body, target } of remindersById.values()) {
      if (toFireDate(fireAt).getTime() > Date.now() + clockOffsetMs) continue;
      remindersById.delete(id);
      if (window.confirm(`${title}\n${body}`)) onResponse({ target, action: 'open' });
    }
  }

  return {
    notifications: {
      permission: createPermissionStandIn('notifications', options),
      maxPendingCount: 60,
      listPendingReminders: async () =>
        [...remindersById.values()].map((reminder) => ({
          id: reminder.id,
          signature: getReminderSignature(reminder),
        })),
      scheduleReminders: async (reminders) =>
        reminders.forEach((reminder) => remindersById.set(reminder.id, reminder)),
      cancelReminders: async (reminderIds) => reminderIds.forEach((id) => remindersById.delete(id)),
      subscribeToResponses(listener) {
        const timer = setInterval(() => showDueReminders(listener), POLL_INTERVAL_MS);
        return () => clearInterval(timer);
      },
    },
  };
}

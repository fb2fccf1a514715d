import { getReminderSignature } from '@/domain/reminders/reminderDiff';

import { createPermissionFake } from './createPermissionFake';

/** `emitResponse` simulates a tap on a notification; before the app subscribes, a cold start. */
export function createReminderFakes() {
  const pendingById = new Map();
  let responseListener = null;
  let launchResponse = null;

  const notifications = {
    permission: createPermissionFake(),
    maxPendingCount: 60,
    peakPendingCount: 0,
    listPendingReminders: jest.fn(async () => [...pendingById.values()]),
    scheduleReminders: jest.fn(async (reminders) => {
      for (const reminder of reminders) {
        pendingById.set(reminder.id, { ...reminder, signature: getReminderSignature(reminder) });
      }
      notifications.peakPendingCount = Math.max(notifications.peakPendingCount, pendingById.size);
    }),
    cancelReminders: jest.fn(async (reminderIds) => {
      reminderIds.forEach((id) => pendingById.delete(id));
    }),
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => {
        responseListener = null;
      };
    },
    emitResponse(response) {
      if (responseListener) responseListener(response);
      else launchResponse = response;
    },
    /** Returns "<fireAt> <title>" for each pending reminder, soonest first. */
    listPendingLabels: () =>
      [...pendingById.values()].map(({ fireAt, title }) => `${fireAt} ${title}`).sort(),
  };
  return { notifications };
}

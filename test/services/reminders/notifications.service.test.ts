import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { diffReminders } from '@/domain/reminders/reminderDiff';
import { createReminderServices } from '@/services/reminders/createReminderServices';
import type { Reminder } from '@/types/reminderServices.types';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = ExpoNotifications as unknown as Record<keyof typeof ExpoNotifications, jest.Mock>;
const reminder: Reminder = {
  id: 'event:gym',
  fireAt: '2027-03-29T08:30',
  title: 'Gym',
  body: 'Mon 29 Mar · 9:00 – 10:00',
  target: { type: 'event', eventId: 'gym' },
  hasNavigateAction: false,
};
let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  notifications = createReminderServices().notifications;
});

describe('scheduling', () => {
  async function scheduleReminder(fields = {}) {
    await notifications.scheduleReminders([{ ...reminder, ...fields }]);
    return library.scheduleNotificationAsync.mock.lastCall[0];
  }

  it('has the limit of the platform', () => {
    expect(notifications.maxPendingCount).toBe(Platform.select({ ios: 60, android: 200 }));
  });

  it('uses a zoneless calendar trigger on iOS and the local instant on Android', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger).toEqual(
      Platform.select<object>({
        ios: { type: 'calendar', year: 2027, month: 3, day: 29, hour: 8, minute: 30 },
        android: { type: 'date', date: new Date(2027, 2, 29, 8, 30), channelId: 'reminders' },
      }),
    );
  });

  it('creates the channel only on Android', async () => {
    await scheduleReminder();

    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['reminders', { name: 'Reminders', importance: 6 }]] }),
    );
  });

  it('attaches the category with the Navigate action', async () => {
    const { content } = await scheduleReminder({ hasNavigateAction: true });

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(content.categoryIdentifier, [
      { identifier: 'navigate', buttonTitle: 'Navigate', options: { opensAppToForeground: true } },
    ]);
  });

  it('attaches no category without a location', async () => {
    expect((await scheduleReminder()).content).not.toHaveProperty('categoryIdentifier');
  });

  it('lists a scheduled reminder as up to date', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleReminder()]);

    expect(diffReminders(await notifications.listPendingReminders(), [reminder])).toEqual({
      staleIds: [],
      missingReminders: [],
    });
  });

  it('rejects when the system refuses a reminder', async () => {
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));

    await expect(scheduleReminder()).rejects.toThrow('Failed to schedule');
  });

  it('cancels each id', async () => {
    await notifications.cancelReminders(['event:gym', 'refresh']);

    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([
      ['event:gym'],
      ['refresh'],
    ]);
  });

  it('shows a reminder that fires while the app is open', async () => {
    const [handler] = library.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('responses', () => {
  const listener = jest.fn();

  function storeResponse(actionIdentifier, data: object = { target: reminder.target }) {
    library.getLastNotificationResponse.mockReturnValue({
      actionIdentifier,
      notification: { request: { identifier: reminder.id, content: { data } } },
    });
  }

  function clearResponse() {
    library.getLastNotificationResponse.mockReturnValue(null);
  }

  function emitStoredResponse() {
    library.addNotificationResponseReceivedListener.mock.lastCall[0]();
  }

  beforeEach(() => {
    clearResponse();
    library.clearLastNotificationResponse.mockImplementation(clearResponse);
  });

  it('reports the launch response once, although the library also emits it', () => {
    storeResponse('expo.modules.notifications.actions.DEFAULT');

    notifications.subscribeToResponses(listener);
    emitStoredResponse();

    expect(listener.mock.calls).toEqual([[{ target: reminder.target, action: 'open' }]]);
  });

  it('reports a Navigate action that arrives after the subscription', () => {
    notifications.subscribeToResponses(listener);

    storeResponse('navigate');
    emitStoredResponse();

    expect(listener).toHaveBeenCalledWith({ target: reminder.target, action: 'navigate' });
  });

  it('dismisses the notification after its Navigate action', () => {
    storeResponse('navigate');

    notifications.subscribeToResponses(listener);

    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('event:gym');
  });

  it('ignores a response without a valid target', () => {
    storeResponse('navigate', { target: { type: 'unknown' } });

    notifications.subscribeToResponses(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('reads %s with canAskAgain %s as %s', async (status, canAskAgain, expectedStatus) => {
    library.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await notifications.permission.getStatus()).toBe(expectedStatus);
  });

  it('stays denied after a refusal that Android would let the app ask about again', async () => {
    const refusal = { status: 'denied', canAskAgain: true };
    library.requestPermissionsAsync.mockResolvedValue(refusal);
    library.getPermissionsAsync.mockResolvedValue(refusal);

    await notifications.permission.requestAccess();

    expect(await notifications.permission.getStatus()).toBe('denied');
  });
});

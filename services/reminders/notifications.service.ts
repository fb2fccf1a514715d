import * as Notifications from 'expo-notifications';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import { toFireDate } from '@/domain/reminders/fireDate';
import { getReminderSignature } from '@/domain/reminders/reminderDiff';
import {
  type LocalNotifications,
  type PendingReminder,
  type Reminder,
  type ReminderResponse,
  reminderTargetSchema,
} from '@/types/reminderServices.types';

import { createNotificationPermission } from './notificationPermission.service';

/** iOS keeps 64 pending notifications per app. */
const MAX_IOS_PENDING_COUNT = 60;
/** Android throws above 500 alarms per app. */
const MAX_ANDROID_PENDING_COUNT = 200;

const CHANNEL_ID = 'reminders';
const LOCATION_CATEGORY_ID = 'eventWithLocation';
const NAVIGATE_ACTION_ID = 'navigate';

/** Idempotent. */
async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(LOCATION_CATEGORY_ID, [
    {
      identifier: NAVIGATE_ACTION_ID,
      buttonTitle: 'Navigate',
      options: { opensAppToForeground: true },
    },
  ]);
}

/** A calendar trigger without a zone follows the wall clock. Android has only instants. */
function createTrigger(date: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date, channelId: CHANNEL_ID };
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

function scheduleReminder(reminder: Reminder): Promise<string> {
  const { id, fireAt, title, body, target, hasNavigateAction } = reminder;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { target, signature: getReminderSignature(reminder) },
      ...(hasNavigateAction && { categoryIdentifier: LOCATION_CATEGORY_ID }),
    },
    trigger: createTrigger(toFireDate(fireAt)),
  });
}

async function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  await registerChannelAndCategory();
  await Promise.all(reminders.map(scheduleReminder));
}

async function cancelReminders(reminderIds: readonly string[]): Promise<void> {
  await Promise.all(reminderIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

async function listPendingReminders(): Promise<PendingReminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    signature: String(content.data?.signature ?? ''),
  }));
}

function subscribeToResponses(listener: (response: ReminderResponse) => void): () => void {
  // The native module stores a response before it emits it. Consuming the stored one reports each
  // response once, whether it arrives before or after the subscription.
  function consumeLastResponse(): void {
    const response = Notifications.getLastNotificationResponse();
    if (!response) return;
    Notifications.clearLastNotificationResponse();

    const { identifier, content } = response.notification.request;
    const action = response.actionIdentifier === NAVIGATE_ACTION_ID ? 'navigate' : 'open';
    // Android keeps a notification after a tap on its action. On failure it only stays visible.
    if (action === 'navigate') Notifications.dismissNotificationAsync(identifier).catch(noop);
    const target = reminderTargetSchema.safeParse(content.data?.target).data;
    if (target) listener({ target, action });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}

export function createLocalNotifications(): LocalNotifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    permission: createNotificationPermission(),
    maxPendingCount: Platform.OS === 'android' ? MAX_ANDROID_PENDING_COUNT : MAX_IOS_PENDING_COUNT,
    listPendingReminders,
    scheduleReminders,
    cancelReminders,
    subscribeToResponses,
  };
}

import { z } from 'zod';

import type { LocalDateTime } from './date.types';
import type { Permission } from './device.types';
import { localDateSchema } from './field.schemas';

/** What a tap on a notification opens. */
export const reminderTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('event'), eventId: z.string() }),
  z.object({ type: z.literal('markers'), date: localDateSchema }),
  z.object({ type: z.literal('app') }),
]);

type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export interface ReminderContent {
  title: string;
  body: string;
  target: ReminderTarget;
  hasNavigateAction: boolean;
}

export interface Reminder extends ReminderContent {
  /** Derived from the source record, so it is the same in every plan. */
  id: string;
  fireAt: LocalDateTime;
}

export interface PendingReminder {
  id: string;
  /** The result of `getReminderSignature` when the reminder was scheduled. */
  signature: string;
}

export interface ReminderResponse {
  target: ReminderTarget;
  action: 'open' | 'navigate';
}

export interface LocalNotifications {
  permission: Permission;
  maxPendingCount: number;
  listPendingReminders(): Promise<PendingReminder[]>;
  scheduleReminders(reminders: readonly Reminder[]): Promise<void>;
  cancelReminders(reminderIds: readonly string[]): Promise<void>;
  /** Also reports the response that launched the app. Returns the unsubscribe function. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
}

export interface ReminderServices {
  notifications: LocalNotifications;
}

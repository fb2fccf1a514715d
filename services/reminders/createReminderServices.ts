import type { ReminderServices } from '@/types/reminderServices.types';

import { createLocalNotifications } from './notifications.service';

export function createReminderServices(): ReminderServices {
  return { notifications: createLocalNotifications() };
}

// TODO: implement.
import type { ReminderServices } from '@/types/reminderServices.types';

export function createReminderServices(): ReminderServices {
  return {};
}

import type { Services } from '@/types/services.types';

import { createCoreServices } from './core/createCoreServices';
import { dateTimePicker } from './core/dateTimePicker.service';
import { createFileServices } from './files/createFileServices';
import { createMediaServices } from './media/createMediaServices';
import { createPlaceServices } from './places/createPlaceServices';
import { createReminderServices } from './reminders/createReminderServices';

export function createDeviceServices(): Services {
  return {
    ...createCoreServices(),
    ...createFileServices(),
    ...createMediaServices(),
    ...createPlaceServices(),
    ...createReminderServices(),
    dateTimePicker,
  };
}

import { createCoreServices } from '@/services/core/createCoreServices';
import type { Services } from '@/types/services.types';
import { toLocalDate } from '@/utils/localDate';

import { parsePreviewOptions } from './previewOptions';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { createFileStandIns } from './standIns/createFileStandIns';
import { createMediaStandIns } from './standIns/createMediaStandIns';
import { createPlaceStandIns } from './standIns/createPlaceStandIns';
import { createPreviewRepository } from './standIns/createPreviewRepository';
import { createReminderStandIns } from './standIns/createReminderStandIns';
import { emulateNativeStyles } from './standIns/emulateNativeStyles';
import { emulateNativeTouch } from './standIns/emulateNativeTouch';

export function createBrowserServices(): Services {
  emulateNativeTouch();
  emulateNativeStyles();
  const options = parsePreviewOptions(window.location.search);
  const coreServices = createCoreServices();
  const clockOffsetMs = options.now ? new Date(options.now).getTime() - Date.now() : 0;
  const getNow = (): Date => new Date(Date.now() + clockOffsetMs);

  return {
    ...coreServices,
    ...createFileStandIns(options),
    ...createMediaStandIns(options),
    ...createPlaceStandIns(options),
    ...createReminderStandIns(options),
    repository: createPreviewRepository(options, toLocalDate(getNow())),
    clock: { getNow },
    device: {
      ...coreServices.device,
      // react-native-web always answers true.
      isScreenReaderEnabled: async () => false,
      openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    dateTimePicker: { presentation: 'embedded', Picker: BrowserDateTimePicker },
  };
}

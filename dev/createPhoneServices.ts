import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/types/services.types';
import { toLocalDate } from '@/utils/localDate';

import { DATA_SETS } from './data/dataSets';

export function createPhoneServices(): Services {
  const services = createDeviceServices();
  registerDevMenuItems(
    Object.entries(DATA_SETS).map(([name, createRecords]) => ({
      name: `Replace all data with the ${name} data set`,
      callback: async () => {
        await services.repository.replaceRecords(
          createRecords(toLocalDate(services.clock.getNow())),
        );
        await services.device.reloadApp();
      },
    })),
  );
  return services;
}

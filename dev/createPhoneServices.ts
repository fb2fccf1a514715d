import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceServices } from '@/services/createDeviceServices';
import { createConfiguredGeocoder } from '@/services/places/photonSearch.service';
import type { Services } from '@/types/services.types';
import { toLocalDate } from '@/utils/localDate';

import { DATA_SETS } from './data/dataSets';
import { fixedPlaceSearch } from './standIns/fixedPlaceSearch';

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
  return { ...services, placeSearch: createConfiguredGeocoder() ?? fixedPlaceSearch };
}

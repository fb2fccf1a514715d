import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import type { OfflineMap, PlaceServices } from '@/types/placeServices.types';

import { cacheSuccess } from './cacheSuccess';
import { createConnectivity } from './connectivity.service';
import { geolocation } from './geolocation.service';
import { prepareMapSources, readTownList } from './mapFiles.service';
import { createConfiguredGeocoder } from './photonSearch.service';
import { createTownSearch } from './townSearch.service';

async function loadOfflineMap(): Promise<OfflineMap> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- MapLibre is evaluated when the first map opens, not at launch.
  const { NativeMapView }: typeof import('./NativeMapView') = require('./NativeMapView');
  return { MapView: NativeMapView, sources: await prepareMapSources() };
}

export function createPlaceServices(): PlaceServices {
  const townSearch = createTownSearch(readTownList);
  return {
    placeSearch: createConfiguredGeocoder() ?? townSearch,
    townSearch,
    connectivity: createConnectivity(),
    geolocation,
    navigationLinks: {
      canOpenUrl: (url) => Linking.canOpenURL(url),
      openUrl: (url) => Linking.openURL(url),
    },
    loadOfflineMap: cacheSuccess(loadOfflineMap),
    readClipboardText: () => Clipboard.getStringAsync(),
  };
}

import type { PreviewOptions } from '@/dev/previewOptions';
import { cacheSuccess } from '@/services/places/cacheSuccess';
import { TOWN_LIST_ASSET } from '@/services/places/mapAssets';
import { createConfiguredGeocoder } from '@/services/places/photonSearch.service';
import { createTownSearch } from '@/services/places/townSearch.service';
import type { PlaceSearch, PlaceServices } from '@/types/placeServices.types';

import { createPermissionStandIn } from './createPermissionStandIn';
import { fetchAsset } from './fetchAsset';
import { fixedPlaceSearch } from './fixedPlaceSearch';

const PREVIEW_POSITION = { lat: 52.5163, lng: 13.3777 };

/** By the value of the `geocoder` query parameter. */
const GEOCODER_STAND_INS: Record<string, PlaceSearch> = {
  fixed: fixedPlaceSearch,
  pending: { coverage: 'addresses', search: () => new Promise(() => {}) },
  failing: {
    coverage: 'addresses',
    search: () => Promise.reject(new Error('Search rejected by geocoder=failing')),
  },
};

export function createPlaceStandIns(options: PreviewOptions): PlaceServices {
  const townSearch = createTownSearch(async () => (await fetchAsset(TOWN_LIST_ASSET)).text());
  return {
    placeSearch:
      GEOCODER_STAND_INS[options.geocoderName ?? ''] ?? createConfiguredGeocoder() ?? townSearch,
    townSearch,
    connectivity: {
      addListener(listener) {
        listener(!options.isOffline);
        return () => {};
      },
    },
    geolocation: {
      permission: createPermissionStandIn('location', options),
      getCurrentPosition: async () => PREVIEW_POSITION,
    },
    navigationLinks: {
      canOpenUrl: async () => true,
      openUrl: async (url) => window.alert(`On a phone, this opens ${url}`),
    },
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- maplibre-gl is evaluated when the first map opens.
    loadOfflineMap: cacheSuccess(async () => require('./loadBrowserMap').loadBrowserMap()),
    readClipboardText: async () => navigator.clipboard.readText(),
  };
}

import { View } from 'react-native';

import { fixedPlaceSearch } from '@/dev/standIns/fixedPlaceSearch';

import { createPermissionFake } from './createPermissionFake';

/** Exposes the map's props on a view with the test id "map". */
function FakeMapView({ markers, ...mapProps }) {
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ id, coordinates, view }) => (
        <View key={id} testID={`marker-${id}`} coordinates={coordinates}>
          {view}
        </View>
      ))}
    </View>
  );
}

function createConnectivityFake() {
  const listeners = new Set();
  let isOnline = true;
  return {
    addListener(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

export function createPlaceFakes() {
  return {
    placeSearch: { ...fixedPlaceSearch, search: jest.fn(fixedPlaceSearch.search) },
    townSearch: {
      coverage: 'towns',
      search: jest.fn(async () => [
        { name: 'Lyon', lat: 45.748, lng: 4.847, address: 'Rhône-Alpes, France' },
      ]),
    },
    connectivity: createConnectivityFake(),
    geolocation: {
      permission: createPermissionFake(),
      getCurrentPosition: jest.fn(async () => ({ lat: 48.1374, lng: 11.5755 })),
    },
    navigationLinks: { canOpenUrl: jest.fn(async () => false), openUrl: jest.fn(async () => {}) },
    loadOfflineMap: jest.fn(async () => ({
      MapView: FakeMapView,
      sources: {
        archiveUrl: 'file:///world.pmtiles',
        glyphsUrl: 'file:///{fontstack}/{range}.pbf',
      },
    })),
    readClipboardText: jest.fn(async () => ''),
  };
}

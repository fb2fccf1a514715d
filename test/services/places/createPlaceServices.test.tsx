import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { createPlaceServices } from '@/services/places/createPlaceServices';

const TOWN_LIST = {
  regions: ['France'],
  names: ['Lyon'],
  regionIndexes: [0],
  latitudes: [45.748],
  longitudes: [4.847],
};

const mockCopyFile = jest.fn();
const mockReadFile = jest.fn(async () => JSON.stringify(TOWN_LIST));

jest.mock('@/services/places/mapAssets', () => ({
  TILE_ARCHIVE_ASSET: 1,
  TOWN_LIST_ASSET: 2,
  GLYPH_ASSETS: { '0-255': 3 },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({ getStringAsync: async () => '52.52,13.405' }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 48.1, longitude: 11.5 } })),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId) => ({
      downloadAsync: async () => ({ localUri: `file:///asset-${assetId}` }),
    }),
  },
}));
jest.mock('expo-file-system', () => {
  const joinPath = (parts) => parts.map((part) => part.uri ?? part).join('');
  return {
    Paths: { cache: 'file:///cache/' },
    Directory: function (...parts) {
      return { uri: `${joinPath(parts)}/`, create: () => {} };
    },
    File: function (...parts) {
      const uri = joinPath(parts);
      return {
        uri,
        text: () => mockReadFile(uri),
        copy: (target, options) => mockCopyFile(uri, target.uri, options),
      };
    },
  };
});
jest.mock('@maplibre/maplibre-react-native', () => ({}));

beforeEach(() => jest.clearAllMocks());

describe('the town list', () => {
  it('serves the place search when no geocoder is configured', async () => {
    expect(await createPlaceServices().placeSearch.search('lyon')).toEqual([
      { name: 'Lyon', lat: 45.748, lng: 4.847, address: 'France' },
    ]);
  });

  it('is read once for concurrent searches', async () => {
    const { townSearch } = createPlaceServices();

    await Promise.all([townSearch.search('l'), townSearch.search('ly')]);

    expect(mockReadFile.mock.calls).toEqual([['file:///asset-2']]);
  });

  it('is read again after a failure', async () => {
    const { townSearch } = createPlaceServices();
    mockReadFile.mockRejectedValueOnce(new Error('Read failed'));
    await expect(townSearch.search('lyon')).rejects.toThrow('Read failed');

    expect(await townSearch.search('lyon')).toHaveLength(1);
  });
});

describe('the offline map', () => {
  it('reads its tiles and glyphs from files', async () => {
    const { sources } = await createPlaceServices().loadOfflineMap();

    expect(sources).toEqual({
      archiveUrl: 'file:///asset-1',
      glyphsUrl: 'file:///cache/glyphs/{fontstack}/{range}.pbf',
    });
  });

  it('copies the glyphs over those of an earlier launch', async () => {
    await createPlaceServices().loadOfflineMap();

    expect(mockCopyFile).toHaveBeenCalledWith(
      'file:///asset-3',
      'file:///cache/glyphs/Inter/0-255.pbf',
      { overwrite: true },
    );
  });
});

describe('connectivity', () => {
  it("turns off NetInfo's reachability requests", () => {
    createPlaceServices();

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %s as online: %s', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    createPlaceServices().connectivity.addListener(listener);

    NetInfo.addEventListener.mock.calls[0][0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });
});

describe('geolocation', () => {
  it('returns the answer to the foreground permission prompt', async () => {
    expect(await createPlaceServices().geolocation.permission.requestAccess()).toBe('denied');
  });

  it('reads the current position', async () => {
    expect(await createPlaceServices().geolocation.getCurrentPosition()).toEqual({
      lat: 48.1,
      lng: 11.5,
    });
  });

  it("does not offer Android's network location dialog", async () => {
    await createPlaceServices().geolocation.getCurrentPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: 4,
      mayShowUserSettingsDialog: false,
    });
  });
});

it('rejects a navigation link that no app opens', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(createPlaceServices().navigationLinks.openUrl('geo:1,2')).rejects.toThrow(
    'No Activity found',
  );
});

it('reads the clipboard', async () => {
  expect(await createPlaceServices().readClipboardText()).toBe('52.52,13.405');
});

import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

const mockEvaluatedModules = [];

function mockEvaluation(name) {
  mockEvaluatedModules.push(name);
  return {};
}

jest.mock('@maplibre/maplibre-react-native', () => mockEvaluation('MapLibre'));
jest.mock('ical.js', () => mockEvaluation('ical.js'));
jest.mock('htmlparser2', () => mockEvaluation('htmlparser2'));
jest.mock('windows-iana', () => mockEvaluation('windows-iana'));
jest.mock('@/assets/notices.json', () => mockEvaluation('notices.json'));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@/services/places/mapAssets', () => ({ TOWN_LIST_ASSET: 'towns.txt' }));
// Under Jest, these packages throw or warn when they are imported.
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-audio', () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  RecordingPresets: { HIGH_QUALITY: {} },
}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('the release entry', () => {
  beforeAll(() => {
    jest.spyOn(Asset, 'fromModule');
    require('@/index');
  });

  it('registers the app', () => {
    expect(registerRootComponent).toHaveBeenCalledTimes(1);
  });

  it('evaluates none of the large modules that only one feature needs', () => {
    expect(mockEvaluatedModules).toEqual([]);
  });

  it('does not open the town list', () => {
    expect(Asset.fromModule).not.toHaveBeenCalledWith('towns.txt');
  });
});

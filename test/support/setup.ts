import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Reanimated follows a scroll offset by the view's native tag, which the mock lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// Jest has no layout, so FlashList gets a phone-sized viewport and rows of one height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// The real drawer reveals its content through animated props, which Jest does not apply.
jest.mock('react-native-drawer-layout', () => ({
  Drawer: require('@/test/fakes/FakeDrawer').FakeDrawer,
}));

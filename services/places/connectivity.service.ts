import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/types/placeServices.types';

export function createConnectivity(): Connectivity {
  // Without this, NetInfo probes a Google URL every 60 seconds on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which must not disable the search.
    addListener: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

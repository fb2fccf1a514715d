import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createApp } from '@/createApp';
import { createFakeServices } from '@/test/fakes/createFakeServices';

/** A Wednesday. The visible week is 8–14 March 2027. */
export const DEFAULT_NOW = '2027-03-10T09:41';

const appStateListeners = new Set();

/** Launches the whole app under fake timers, and returns its services. */
export async function renderApp({
  records = undefined,
  now = DEFAULT_NOW,
  services = createFakeServices(records),
  wrapper = undefined,
} = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await mountApp(services, wrapper);
  return services;
}

async function mountApp(services, wrapper?) {
  const App = createApp(services);
  render(<App />, { wrapper });
  await act(async () => {});
}

/** Unmounts the app and launches it again on the same services. */
export async function restartApp(services) {
  screen.unmount();
  await mountApp(services);
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(state) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

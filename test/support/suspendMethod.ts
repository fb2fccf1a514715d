import { act } from '@testing-library/react-native';

/** Suspends the calls of `service[methodName]` until the returned function is called. */
export function suspendMethod(service, methodName) {
  const method = service[methodName];
  let resumeCalls;
  const resumption = new Promise((resolve) => (resumeCalls = resolve));
  service[methodName] = (...args) => resumption.then(() => method(...args));
  return () => act(async () => resumeCalls());
}

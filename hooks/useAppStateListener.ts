import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `targetState`. */
export function useAppStateListener(
  targetState: 'active' | 'background',
  listener: () => void,
): void {
  const handleEnter = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === targetState) handleEnter();
    });
    return () => subscription.remove();
  }, [targetState]);
}

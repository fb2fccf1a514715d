import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from './useAppContext';

export function useIsScreenReaderEnabled(): boolean {
  const { device } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    device.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, [device]);

  return isEnabled;
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from './useAppContext';
import { useAppStateListener } from './useAppStateListener';
import { usePlannerActions } from './usePlanner';

/**
 * Hermes caches the time zone until it restarts. After a zone change, reloads the app once the
 * calling screen is in front, no sheet is open and the queued writes have finished.
 */
export function useTimeZoneReload(): void {
  const { device } = useServices();
  const { waitForWrites } = usePlannerActions();
  const isFocused = useIsFocused();
  const [launchTimeZone] = useState(device.getTimeZone);
  const [hasZoneChanged, setHasZoneChanged] = useState(false);
  const isReloadDue = useStore(
    useStores().overlayStore,
    ({ sheets }) => hasZoneChanged && isFocused && sheets.length === 0,
  );

  useAppStateListener('active', () => setHasZoneChanged(device.getTimeZone() !== launchTimeZone));

  useEffect(() => {
    if (isReloadDue) waitForWrites().then(() => device.reloadApp());
  }, [isReloadDue, waitForWrites, device]);
}

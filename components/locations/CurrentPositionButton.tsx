import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useServices } from '@/hooks/useAppContext';
import { usePermission } from '@/hooks/usePermission';
import type { Coordinates } from '@/types/location.types';

/** expo-location has no timeout of its own, and indoors a position may never arrive. */
const POSITION_TIMEOUT_MS = 20_000;

interface CurrentPositionButtonProps {
  onPosition: (coordinates: Coordinates) => void;
}

/** Asks for the location permission on the first tap, and reads one position. */
export function CurrentPositionButton({ onPosition }: CurrentPositionButtonProps): ReactElement {
  const { geolocation } = useServices();
  const { isDenied, requestAccess } = usePermission(geolocation.permission);
  const [status, setStatus] = useState<'idle' | 'denied' | 'locating' | 'failed'>('idle');
  const isLocating = status === 'locating';

  const finishLocating = useEffectEvent((coordinates: Coordinates | null) => {
    if (!isLocating) return;
    setStatus(coordinates ? 'idle' : 'failed');
    if (coordinates) onPosition(coordinates);
  });

  useEffect(() => {
    if (!isLocating) return;
    const timer = setTimeout(() => finishLocating(null), POSITION_TIMEOUT_MS);
    geolocation.getCurrentPosition().then(finishLocating, () => finishLocating(null));
    return () => clearTimeout(timer);
  }, [isLocating, geolocation]);

  async function startLocating(): Promise<void> {
    setStatus((await requestAccess()) ? 'locating' : 'denied');
  }

  if (status === 'denied' && isDenied) {
    return (
      <PermissionNotice
        icon="location-off"
        message="Allow location access to use your current position."
      />
    );
  }
  return (
    <>
      <Button
        label={isLocating ? 'Finding your position…' : 'Use my current position'}
        icon="my-location"
        variant="tinted"
        size="compact"
        disabled={isLocating}
        onPress={startLocating}
      />
      {status === 'failed' && (
        <Notice
          tone="warning"
          icon="location-off"
          message="Couldn't find your position. Check that location is turned on, then try again."
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { usePlannerData } from '@/hooks/usePlanner';

import { useDirections } from './useDirections';

interface NavigateButtonProps {
  locationId: string;
  color: string;
}

/** A 44-point directions icon in `color`, labelled "Navigate to <name>". */
export function NavigateButton({ locationId, color }: NavigateButtonProps): ReactElement | null {
  const location = usePlannerData(({ locations }) => locations.get(locationId));
  const openDirections = useDirections();
  if (!location) return null;
  return (
    <Touchable
      label={`Navigate to ${location.name}`}
      onPress={() => openDirections(location)}
      className="size-11 items-center justify-center"
    >
      <Icon name="directions" size={22} color={color} />
    </Touchable>
  );
}

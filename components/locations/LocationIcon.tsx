import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { MENU_SECTIONS } from '@/constants/menuSections';

interface LocationIconProps {
  hasCoordinates: boolean;
}

export function LocationIcon({ hasCoordinates }: LocationIconProps): ReactElement {
  return (
    <IconTile icon={hasCoordinates ? 'place' : 'signpost'} color={MENU_SECTIONS.locations.color} />
  );
}

// TODO: implement.
import type { ReactElement } from 'react';

interface NavigateButtonProps {
  locationId: string;
  color: string;
}

/** A 44-point directions icon in `color`, labelled "Navigate to <name>". */
export function NavigateButton(_props: NavigateButtonProps): ReactElement | null {
  return null;
}

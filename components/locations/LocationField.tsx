// TODO: implement.
import type { ReactElement } from 'react';

interface LocationFieldProps {
  value: string | null;
  onChange: (locationId: string | null) => void;
}

/** A row of a `CardGroup`, titled "Location", that opens the location picker. */
export function LocationField(_props: LocationFieldProps): ReactElement | null {
  return null;
}

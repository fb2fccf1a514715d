// TODO: implement.
import type { ReactElement } from 'react';

interface ClientsFieldProps {
  value: string[];
  onChange: (clientIds: string[]) => void;
  isSingleChoice?: boolean;
}

/** A row of a `CardGroup`, titled "Clients" ("Client" for a single choice), that opens the client picker. */
export function ClientsField(_props: ClientsFieldProps): ReactElement | null {
  return null;
}

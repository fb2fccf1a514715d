// TODO: implement.
import type { ReactElement } from 'react';

interface EventClientRowProps {
  clientId: string;
}

/** A row of the event detail: avatar, name, phone and a call button. */
export function EventClientRow(_props: EventClientRowProps): ReactElement | null {
  return null;
}

// TODO: implement.
import type { ReactElement } from 'react';

import type { Client } from '@/types/client.types';

interface ClientStatementProps {
  client: Client;
  initialMonth?: string;
}

/** The "Statement" section of the client detail, with the rate editor. */
export function ClientStatement(_props: ClientStatementProps): ReactElement | null {
  return null;
}

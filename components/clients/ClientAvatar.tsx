// TODO: implement.
import type { ReactElement } from 'react';

import type { Client } from '@/types/client.types';

interface ClientAvatarProps {
  client: Client;
  size: number;
}

/** The photo, or the initials. */
export function ClientAvatar(_props: ClientAvatarProps): ReactElement | null {
  return null;
}

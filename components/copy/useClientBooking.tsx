import { useSheet } from '@/hooks/useSheet';
import type { Client } from '@/types/client.types';

import { TemplateSourceSheet } from './TemplateSourceSheet';

/** Returns a function that asks for a template and starts copy mode for a client. */
export function useClientBooking(): (client: Client) => void {
  const { openSheet } = useSheet();
  return (client) => openSheet(<TemplateSourceSheet clientId={client.id} />);
}

import { useDialogs } from '@/components/sheets/useDialogs';
import { formatClientDeletion } from '@/domain/clients/clientText';
import { deleteReferencedRecord } from '@/domain/planner/references';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { Client } from '@/types/client.types';

/** Returns a function that confirms and deletes a client, and resolves to true once it is deleted. */
export function useClientDeletion(): (client: Client) => Promise<boolean> {
  const { confirmAction } = useDialogs();
  const { commitChanges, getPlannerData } = usePlannerActions();

  return async (client) => {
    const isConfirmed = await confirmAction({
      title: `Delete ${client.name}?`,
      message: formatClientDeletion(getPlannerData(), client),
      confirmLabel: 'Delete client',
    });
    if (!isConfirmed) return false;
    return commitChanges(
      deleteReferencedRecord(getPlannerData(), 'clients', client.id),
      `${client.name} deleted`,
    );
  };
}

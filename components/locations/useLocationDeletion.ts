import { useDialogs } from '@/components/sheets/useDialogs';
import { formatDeletionEffect } from '@/domain/locations/locationText';
import { deleteReferencedRecord } from '@/domain/planner/references';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { SavedLocation } from '@/types/location.types';
import type { ChangeSet } from '@/types/planner.types';

/** Returns a function that confirms and deletes a location, and resolves to true once it is deleted. */
export function useLocationDeletion(): (location: SavedLocation) => Promise<boolean> {
  const { confirmAction } = useDialogs();
  const { commitChanges, getPlannerData } = usePlannerActions();

  return async ({ id, name }) => {
    // Computed again after the confirmation, because Undo can change the data while it is open.
    const createDeletion = (): ChangeSet =>
      deleteReferencedRecord(getPlannerData(), 'locations', id);
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: formatDeletionEffect(createDeletion()),
      confirmLabel: 'Delete location',
    });
    return isConfirmed && commitChanges(createDeletion(), `${name} deleted`);
  };
}

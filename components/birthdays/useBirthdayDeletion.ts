import { usePlannerActions } from '@/hooks/usePlanner';
import type { Birthday } from '@/types/birthday.types';

/** Returns a function that deletes a birthday with an undo toast, and resolves to true once it is deleted. */
export function useBirthdayDeletion(): (birthday: Birthday) => Promise<boolean> {
  const { commitChanges } = usePlannerActions();
  return ({ id, name }) =>
    commitChanges({ birthdays: { remove: [id] } }, `${name}'s birthday deleted`);
}

import { useDialogs } from '@/components/sheets/useDialogs';
import { deleteReferencedRecord } from '@/domain/planner/references';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { Template } from '@/types/event.types';

/** Returns a function that confirms and deletes a template, and resolves to true once it is deleted. */
export function useTemplateDeletion(): (template: Template) => Promise<boolean> {
  const { confirmAction } = useDialogs();
  const { commitChanges, getPlannerData } = usePlannerActions();

  return async ({ id, name }) => {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: 'Events made from this template stay in your calendar.',
      confirmLabel: 'Delete template',
    });
    return (
      isConfirmed &&
      commitChanges(deleteReferencedRecord(getPlannerData(), 'templates', id), `${name} deleted`)
    );
  };
}

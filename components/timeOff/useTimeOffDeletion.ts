import sumBy from 'lodash/sumBy';

import { useDialogs } from '@/components/sheets/useDialogs';
import { deleteTimeOff, listTimeOffSkips } from '@/domain/timeOff/timeOff';
import type { RuleOccurrenceDates } from '@/domain/weekly/skippedOccurrences';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { CalendarEvent } from '@/types/event.types';
import { formatCount } from '@/utils/text';

/** Returns a function that deletes a time off event, and resolves to true once it is deleted. */
export function useTimeOffDeletion(): (event: CalendarEvent) => Promise<boolean> {
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { chooseOption } = useDialogs();

  /** Resolves to the occurrences to restore, or to `undefined` when the user cancels. */
  async function chooseRestoredOccurrences(
    event: CalendarEvent,
  ): Promise<RuleOccurrenceDates[] | undefined> {
    const skippedOccurrences = listTimeOffSkips(getPlannerData(), event);
    const skippedCount = sumBy(skippedOccurrences, ({ dates }) => dates.length);
    if (skippedCount === 0) return [];
    return chooseOption<RuleOccurrenceDates[]>({
      title: 'Delete time off?',
      subtitle: `${formatCount(skippedCount, 'weekly event is', 'weekly events are')} skipped on these days.`,
      options: [
        { label: 'Delete and restore events', icon: 'event-repeat', value: skippedOccurrences },
        { label: 'Only delete the time off', icon: 'event-busy', value: [] },
      ],
    });
  }

  return async (event) => {
    const restoredOccurrences = await chooseRestoredOccurrences(event);
    if (!restoredOccurrences) return false;
    return commitChanges(deleteTimeOff(event, restoredOccurrences), 'Time off deleted');
  };
}

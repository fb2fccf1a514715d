import { useDialogs } from '@/components/sheets/useDialogs';
import { getOccurrenceDate } from '@/domain/weekly/editedOccurrences';
import { formatRecurrence } from '@/domain/weekly/recurrenceText';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import { formatDate } from '@/utils/dateFormat';
import { getDatePart } from '@/utils/localTime';

type OccurrenceScope = 'single' | 'following';

/** Returns a function that asks which occurrences an action covers; `undefined` when dismissed. */
export function useOccurrenceScope(): (
  action: 'update' | 'delete',
  rule: WeeklyRule,
  event: CalendarEvent,
) => Promise<OccurrenceScope | undefined> {
  const { chooseOption } = useDialogs();

  return (action, rule, event) => {
    const isDestructive = action === 'delete';
    return chooseOption<OccurrenceScope>({
      title: `${isDestructive ? 'Delete' : 'Change'} ${event.title}`,
      subtitle: formatRecurrence(rule),
      options: [
        {
          label: 'This one',
          subtitle: `Only ${formatDate(getDatePart(event.start), 'shortWeekdayDayMonth')}`,
          icon: 'event',
          isDestructive,
          value: 'single',
        },
        {
          label: 'This and following',
          subtitle: `From ${formatDate(getOccurrenceDate(event), 'shortWeekdayDayMonth')} on`,
          icon: 'event-repeat',
          isDestructive,
          value: 'following',
        },
      ],
    });
  };
}

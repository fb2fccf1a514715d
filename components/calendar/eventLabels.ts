import { formatEventSchedule } from '@/domain/events/eventTime';
import { findSoleClient, formatEventTitle } from '@/domain/events/eventTitle';
import type { ClockFormat } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import { memoizeByIdentity } from '@/utils/memoize';

export const STATUS_LABELS = {
  scheduled: null,
  cancelled: 'Cancelled',
  noShow: 'No-show',
} as const;

function getFirstWord(name: string): string {
  return name.split(' ', 1).join('');
}

const countFirstWords = memoizeByIdentity((clients: PlannerData['clients']) =>
  clients.countBy(({ name }) => getFirstWord(name)),
);

/** Returns the name of the event's only client, as short as stays unambiguous, or else its title. */
export function formatShortTitle(event: CalendarEvent, clients: PlannerData['clients']): string {
  const clientName = findSoleClient(event, clients)?.name;
  if (!clientName) return event.title;
  const firstWord = getFirstWord(clientName);
  // An abbreviation or a title, such as "J." or "Mrs", identifies nobody.
  const isFirstName = !/\.$|^(mr|mrs|ms|dr)$/i.test(firstWord);
  return isFirstName && countFirstWords(clients).get(firstWord) === 1 ? firstWord : clientName;
}

/** Returns, for example, "Maya Lind · Maths, Wed 10 Mar · 10:00 – 11:30". */
export function formatEventAccessibilityLabel(
  event: CalendarEvent,
  clients: PlannerData['clients'],
  clock: ClockFormat,
): string {
  return [
    formatEventTitle(event, clients),
    formatEventSchedule(event, clock),
    STATUS_LABELS[event.status],
  ]
    .filter(Boolean)
    .join(', ');
}

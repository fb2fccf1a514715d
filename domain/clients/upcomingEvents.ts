import { MAX_DATE } from '@/constants/limits';
import type { Schedule } from '@/domain/events/eventQueries';
import { compareEvents, countSpannedDays, getEventEnd } from '@/domain/events/eventTime';
import { listOccurrences } from '@/domain/weekly/occurrences';
import type { LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { EventDateIndex, RecordMap } from '@/types/planner.types';
import { addDays } from '@/utils/localDate';
import { getDatePart } from '@/utils/localTime';
import { memoizeByIdentity, memoizeByValue } from '@/utils/memoize';

function groupByClientId<Item extends { clientIds: string[] }>(
  items: Iterable<Item>,
): Map<string, Item[]> {
  const itemsByClientId = new Map<string, Item[]>();
  for (const item of items) {
    for (const clientId of item.clientIds) {
      const clientItems = itemsByClientId.get(clientId);
      if (clientItems) clientItems.push(item);
      else itemsByClientId.set(clientId, [item]);
    }
  }
  return itemsByClientId;
}

/** Built once for all clients. A past day costs one comparison; its events are not read. */
const getEventIndexFactory = memoizeByIdentity((eventsByDate: EventDateIndex) =>
  memoizeByValue((today: LocalDate) => {
    const events = new Set<CalendarEvent>();
    eventsByDate.forEach((dayEvents, date) => {
      if (date >= today) dayEvents.forEach((event) => events.add(event));
    });
    return groupByClientId(events);
  }),
);

const getRuleIndex = memoizeByIdentity((rules: RecordMap<WeeklyRule>) =>
  groupByClientId(rules.values()),
);

/** Returns the occurrences that touch `today`, and at least `minCount` later ones if they exist. */
function listOccurrencesFrom(
  rule: WeeklyRule,
  today: LocalDate,
  minCount: number,
): CalendarEvent[] {
  const skippedCount = rule.skippedDates.filter((date) => date >= today).length;
  const cycleCount = Math.ceil((minCount + skippedCount) / rule.weekdays.length);
  const fromDate = addDays(today, 1 - countSpannedDays(rule.time, rule.durationMin));
  const toDate = addDays(
    rule.startDate > today ? rule.startDate : today,
    cycleCount * rule.intervalWeeks * 7,
  );
  return listOccurrences(rule, fromDate, toDate < MAX_DATE ? toDate : MAX_DATE);
}

/** Returns the client's first `maxCount` scheduled events and occurrences that have not ended. */
export function listUpcomingClientEvents(
  { eventsByDate, weeklyRules }: Schedule,
  clientId: string,
  now: LocalDateTime,
  maxCount: number,
): CalendarEvent[] {
  const today = getDatePart(now);
  const getEventIndex = getEventIndexFactory(eventsByDate);
  const storedEvents = getEventIndex(today).get(clientId) ?? [];
  const rules = getRuleIndex(weeklyRules).get(clientId) ?? [];
  return [...storedEvents, ...rules.flatMap((rule) => listOccurrencesFrom(rule, today, maxCount))]
    .filter(
      (event) => event.status === 'scheduled' && (event.start >= now || getEventEnd(event) > now),
    )
    .sort(compareEvents)
    .slice(0, maxCount);
}

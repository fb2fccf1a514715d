import { type AgendaDay, type AgendaPage, takePage } from '@/domain/agenda/agendaDays';
import { iterateEventDates } from '@/domain/agenda/dateIterators';
import { getDayEvents, type Schedule } from '@/domain/events/eventQueries';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import type { PlannerData, RecordMap } from '@/types/planner.types';
import { addDays } from '@/utils/localDate';
import { memoizeByIdentity, memoizeByValue } from '@/utils/memoize';
import { normalizeSearchText } from '@/utils/text';

type SearchRecords = Schedule & Pick<PlannerData, 'clients' | 'locations'>;

/** `upcoming` runs forwards from today, `past` backwards from yesterday. */
export type SearchScope = 'upcoming' | 'past';

interface SearchRequest {
  query: string;
  /** With `null`, the scope is `upcoming` unless only past events match. */
  scope: SearchScope | null;
  today: LocalDate;
  rowCount: number;
}

interface SearchPage extends AgendaPage {
  scope: SearchScope;
}

/** Accepts an event or a weekly rule. */
type Matcher = (
  record: Pick<CalendarEvent, 'title' | 'comment' | 'clientIds' | 'locationId'>,
) => boolean;

/** Normalizes each distinct text once for as long as the records are unchanged. */
const getTextNormalizer = memoizeByIdentity((_records: SearchRecords) =>
  memoizeByValue(normalizeSearchText),
);

function collectIds<Value>(
  records: RecordMap<Value>,
  isMatch: (record: Value) => boolean,
): Set<string | null> {
  return new Set(records.toSeq().filter(isMatch).keys());
}

function createWordMatcher(records: SearchRecords, word: string): Matcher {
  const normalizeText = getTextNormalizer(records);
  const hasWord = memoizeByValue((text: string) => normalizeText(text).includes(word));
  const matchingClientIds = collectIds(records.clients, ({ name }) => hasWord(name));
  const matchingLocationIds = collectIds(
    records.locations,
    ({ name, address }) => hasWord(name) || (address !== null && hasWord(address)),
  );
  return ({ title, comment, clientIds, locationId }) =>
    hasWord(title) ||
    (comment !== null && hasWord(comment)) ||
    matchingLocationIds.has(locationId) ||
    clientIds.some((clientId) => matchingClientIds.has(clientId));
}

function createQueryMatcher(records: SearchRecords, query: string): Matcher {
  const words = normalizeSearchText(query).trim().split(/\s+/);
  const wordMatchers = words.map((word) => createWordMatcher(records, word));
  return (record) => wordMatchers.every((isMatch) => isMatch(record));
}

function* iterateMatchingDays(
  records: SearchRecords,
  isMatch: Matcher,
  scope: SearchScope,
  today: LocalDate,
): Generator<AgendaDay, void> {
  const schedule = { ...records, weeklyRules: records.weeklyRules.filter(isMatch) };
  const dates =
    scope === 'upcoming'
      ? iterateEventDates(schedule, today, 1, isMatch)
      : iterateEventDates(schedule, addDays(today, -1), -1, isMatch);

  for (const date of dates) {
    // An event that spans several dates is one result: on its first date, or today while it lasts.
    const events = getDayEvents(schedule, date).filter(
      (event) => (date === today || event.start.startsWith(date)) && isMatch(event),
    );
    yield { date, markers: [], events };
  }
}

/**
 * Returns the events and occurrences nearest to `today` that have every word of `query` in their
 * title, comment, clients or location, ignoring case and accents. The scan stops at `rowCount`.
 */
export function searchEvents(records: SearchRecords, request: SearchRequest): SearchPage {
  const isMatch = createQueryMatcher(records, request.query);

  function searchScope(scope: SearchScope): SearchPage {
    const days = iterateMatchingDays(records, isMatch, scope, request.today);
    return { ...takePage(days, request.rowCount), scope };
  }

  if (request.scope) return searchScope(request.scope);
  const upcomingPage = searchScope('upcoming');
  if (upcomingPage.days.length > 0) return upcomingPage;
  const pastPage = searchScope('past');
  return pastPage.days.length > 0 ? pastPage : upcomingPage;
}

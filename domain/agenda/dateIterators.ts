import { MAX_DATE, MAX_YEAR, MIN_YEAR } from '@/constants/limits';
import { getBirthdayDate } from '@/domain/birthdays/birthdayDates';
import type { Schedule } from '@/domain/events/eventQueries';
import { countSpannedDays } from '@/domain/events/eventTime';
import { listDueDates } from '@/domain/trackers/trackerDates';
import { expandWeeklyRule } from '@/domain/weekly/expandWeeklyRule';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { EventDateIndex, PlannerData } from '@/types/planner.types';
import { addDays, fromDayNumber, getYear, listDates, toDayNumber } from '@/utils/localDate';
import { memoizeByIdentity } from '@/utils/memoize';

// Each iterator starts at `fromDate`, inclusive, and is lazy: its cost depends on how many dates
// the caller takes, not on the length of the empty ranges between them.

/** 1 iterates into the future, -1 into the past. */
export type Direction = 1 | -1;

/** Nearer dates are looked up one by one, so a typical page never sorts the whole index. */
const LOOKUP_DAY_COUNT = 120;
const RULE_WINDOW_DAY_COUNT = 28;

const getSortedEntries = memoizeByIdentity((index: EventDateIndex) =>
  [...index.keys()].sort().map((date) => ({ date, events: index.get(date, []) })),
);

function isAtOrBeyond(date: LocalDate, boundaryDate: LocalDate, direction: Direction): boolean {
  return direction === 1 ? date >= boundaryDate : date <= boundaryDate;
}

function orderByDirection<Item>(ascendingItems: Item[], direction: Direction): Item[] {
  return direction === 1 ? ascendingItems : [...ascendingItems].reverse();
}

/** Merges iterators that run in `direction` into one without duplicates. */
export function* mergeDates(
  iterators: readonly Iterator<LocalDate, void>[],
  direction: Direction,
): Generator<LocalDate, void> {
  const cursors = iterators.map((iterator) => ({ iterator, date: iterator.next().value }));
  while (true) {
    let nearestDate: LocalDate | undefined;
    for (const { date } of cursors) {
      if (date && (!nearestDate || isAtOrBeyond(nearestDate, date, direction))) nearestDate = date;
    }
    if (!nearestDate) return;
    yield nearestDate;
    for (const cursor of cursors) {
      while (cursor.date === nearestDate) cursor.date = cursor.iterator.next().value;
    }
  }
}

function* iterateStoredDates(
  index: EventDateIndex,
  fromDate: LocalDate,
  direction: Direction,
  isMatch: (event: CalendarEvent) => boolean,
): Generator<LocalDate, void> {
  for (let dayOffset = 0; dayOffset < LOOKUP_DAY_COUNT; dayOffset++) {
    const date = addDays(fromDate, dayOffset * direction);
    if (index.get(date)?.some(isMatch)) yield date;
  }
  const boundaryDate = addDays(fromDate, LOOKUP_DAY_COUNT * direction);
  for (const { date, events } of orderByDirection(getSortedEntries(index), direction)) {
    if (isAtOrBeyond(date, boundaryDate, direction) && events.some(isMatch)) yield date;
  }
}

function* iterateRuleDates(
  rule: WeeklyRule,
  fromDate: LocalDate,
  direction: Direction,
): Generator<LocalDate, void> {
  // An occurrence also touches this many dates after the one on which it starts.
  const extraDayCount = countSpannedDays(rule.time, rule.durationMin) - 1;
  const firstDay = toDayNumber(rule.startDate);
  const lastDay = toDayNumber(rule.pausedFromDate ?? rule.endDate ?? MAX_DATE) + extraDayCount;
  const fromDay = toDayNumber(fromDate);
  let day = direction === 1 ? Math.max(fromDay, firstDay) : Math.min(fromDay, lastDay);

  for (; day >= firstDay && day <= lastDay; day += RULE_WINDOW_DAY_COUNT * direction) {
    const windowStart = fromDayNumber(direction === 1 ? day : day - RULE_WINDOW_DAY_COUNT + 1);
    const windowEnd = addDays(windowStart, RULE_WINDOW_DAY_COUNT - 1);
    const dates = expandWeeklyRule(rule, addDays(windowStart, -extraDayCount), windowEnd)
      .flatMap((startDate) => listDates(startDate, addDays(startDate, extraDayCount)))
      .filter((date) => date >= windowStart && date <= windowEnd && date <= MAX_DATE);
    yield* orderByDirection(dates.sort(), direction);
  }
}

/** Yields the dates that an occurrence, or a stored event that `isMatch` accepts, touches. */
export function iterateEventDates(
  { eventsByDate, weeklyRules }: Schedule,
  fromDate: LocalDate,
  direction: Direction,
  isMatch: (event: CalendarEvent) => boolean = () => true,
): Generator<LocalDate, void> {
  return mergeDates(
    [
      iterateStoredDates(eventsByDate, fromDate, direction, isMatch),
      ...[...weeklyRules.values()].map((rule) => iterateRuleDates(rule, fromDate, direction)),
    ],
    direction,
  );
}

/** Yields the dates that can have a marker. `today` is one, because of overdue trackers. */
export function* iterateMarkerDates(
  { birthdays, trackers }: Pick<PlannerData, 'birthdays' | 'trackers'>,
  fromDate: LocalDate,
  direction: Direction,
  today: LocalDate,
): Generator<LocalDate, void> {
  for (let year = getYear(fromDate); year >= MIN_YEAR && year <= MAX_YEAR; year += direction) {
    const range = { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
    const dates = new Set([
      ...[...birthdays.values()]
        .filter((birthday) => (birthday.year ?? MIN_YEAR) <= year)
        .map((birthday) => getBirthdayDate(birthday, year)),
      ...[...trackers.values()].flatMap((tracker) => listDueDates(tracker, range)),
    ]);
    if (getYear(today) === year) dates.add(today);
    const remainingDates = [...dates].filter((date) => isAtOrBeyond(date, fromDate, direction));
    yield* orderByDirection(remainingDates.sort(), direction);
  }
}

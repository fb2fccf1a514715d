import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import { findEvent } from '@/domain/events/eventQueries';
import { expandWeeklyRule } from '@/domain/weekly/expandWeeklyRule';
import type { LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { SavedLocation } from '@/types/location.types';
import type { PlannerData } from '@/types/planner.types';
import { addMonths } from '@/utils/localDate';
import { getDatePart, joinDateTime } from '@/utils/localTime';

import { EXPANSION_YEAR_COUNT } from './icsLimits';
import type { ImportError } from './importErrors';
import type { ParsedCalendar } from './parseIcs';

/** A row of the preview: a weekly rule with its edited occurrences, or the events of one title. */
export interface ImportItem {
  id: string;
  /** The weekly rule, or else the first event. */
  mainRecord: CalendarEvent | WeeklyRule;
  weeklyRule: WeeklyRule | null;
  events: CalendarEvent[];
  locationName: string | null;
  start: LocalDateTime;
  /** The date on which the last occurrence starts; null for a rule without an end. */
  lastDate: LocalDate | null;
}

export interface ImportPreview {
  /** The items that the planner lacks: upcoming ones, soonest first, then past ones, latest first. */
  items: ImportItem[];
  duplicateCount: number;
  locations: SavedLocation[];
  /** Unreadable entries first. */
  importErrors: ImportError[];
}

/** Events without a weekly rule form one item when their `groupField` is equal. */
function listItems(
  { events, weeklyRules, locations }: Omit<ParsedCalendar, 'importErrors'>,
  groupField: 'importUid' | 'title',
): ImportItem[] {
  const locationNames = new Map<string | null, string>(locations.map(({ id, name }) => [id, name]));
  const [editedOccurrences, otherEvents] = partition(orderBy(events, 'start'), 'weeklyRuleId');
  const occurrencesByRuleId = groupBy(editedOccurrences, 'weeklyRuleId');

  const ruleItems = weeklyRules.map((rule) => ({
    id: rule.id,
    mainRecord: rule,
    weeklyRule: rule,
    events: occurrencesByRuleId[rule.id] ?? [],
    locationName: locationNames.get(rule.locationId) ?? null,
    start: joinDateTime(rule.startDate, rule.time),
    lastDate: rule.endDate,
  }));
  const eventItems = Object.values(groupBy(otherEvents, groupField)).map((group) => {
    const firstEvent = group[0]!;
    const hasOneLocation = group.every(({ locationId }) => locationId === firstEvent.locationId);
    return {
      id: firstEvent.id,
      mainRecord: firstEvent,
      weeklyRule: null,
      events: group,
      locationName: hasOneLocation ? (locationNames.get(firstEvent.locationId) ?? null) : null,
      start: firstEvent.start,
      lastDate: getDatePart(group.at(-1)!.start),
    };
  });
  return [...ruleItems, ...eventItems];
}

export function listItemRecords(
  items: readonly ImportItem[],
): Pick<ParsedCalendar, 'events' | 'weeklyRules'> {
  return {
    events: items.flatMap((item) => item.events),
    weeklyRules: items.flatMap((item) => item.weeklyRule ?? []),
  };
}

/** Returns a predicate that is true for a UID that was imported before or that the planner exports. */
function createUidMatcher(plannerData: PlannerData): (uid: string | null) => boolean {
  const { events, weeklyRules } = plannerData;
  const importedUids = new Set(
    [...events.values(), ...weeklyRules.values()].map(({ importUid }) => importUid),
  );
  return (uid) =>
    uid !== null &&
    (importedUids.has(uid) || weeklyRules.has(uid) || findEvent(plannerData, uid) !== undefined);
}

function getContentKey(record: CalendarEvent | WeeklyRule): string {
  const schedule =
    'weekdays' in record
      ? [record.startDate, record.endDate, record.time, record.intervalWeeks, ...record.weekdays]
      : [record.start];
  return [...schedule, record.durationMin, record.title].join('|');
}

/** Some timetable servers generate new UIDs for each download of the same events. */
function createContentMatcher({ events, weeklyRules }: PlannerData): (item: ImportItem) => boolean {
  const importedKeys = new Set(
    [...events.values(), ...weeklyRules.values()]
      .filter(({ importUid }) => importUid !== null)
      .map(getContentKey),
  );
  return (item) =>
    (item.weeklyRule ? [item.weeklyRule] : item.events).every((record) =>
      importedKeys.has(getContentKey(record)),
    );
}

function isPastItem({ lastDate }: ImportItem, today: LocalDate): boolean {
  return lastDate !== null && lastDate < today;
}

export function createImportPreview(
  calendar: ParsedCalendar,
  plannerData: PlannerData,
  today: LocalDate,
): ImportPreview {
  const isKnownUid = createUidMatcher(plannerData);
  const hasKnownContent = createContentMatcher(plannerData);
  const [duplicateItems, newItems] = partition(
    listItems(calendar, 'importUid'),
    (item) => isKnownUid(item.mainRecord.importUid) || hasKnownContent(item),
  );
  // A timetable often lists each lecture as an event of its own.
  const items = listItems({ ...calendar, ...listItemRecords(newItems) }, 'title');
  const [pastItems, upcomingItems] = partition(items, (item) => isPastItem(item, today));
  const importErrors = calendar.importErrors.filter(({ importUid }) => !isKnownUid(importUid));
  return {
    items: [
      ...orderBy(upcomingItems, 'start'),
      ...orderBy(pastItems, ['lastDate', 'start'], ['desc', 'desc']),
    ],
    duplicateCount: duplicateItems.length,
    locations: calendar.locations,
    importErrors: orderBy(importErrors, ({ outcome }) => outcome !== 'unreadable'),
  };
}

/** Returns the date of the item's next occurrence, or else of its last one. */
export function getNearestDate(
  { weeklyRule, events, start }: ImportItem,
  today: LocalDate,
): LocalDate {
  const searchEndDate = addMonths(today, EXPANSION_YEAR_COUNT * 12);
  const dates = [
    ...(weeklyRule ? expandWeeklyRule(weeklyRule, weeklyRule.startDate, searchEndDate) : []),
    ...events.map((event) => getDatePart(event.start)),
  ].sort();
  return dates.find((date) => date >= today) ?? dates.at(-1) ?? getDatePart(start);
}

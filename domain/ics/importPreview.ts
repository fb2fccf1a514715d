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

/** The records that one event or one series of the file becomes. */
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

function listItems({ events, weeklyRules, locations }: ParsedCalendar): ImportItem[] {
  const locationNames = new Map<string | null, string>(locations.map(({ id, name }) => [id, name]));
  const [editedOccurrences, otherEvents] = partition(orderBy(events, 'start'), 'weeklyRuleId');
  const occurrencesByRuleId = groupBy(editedOccurrences, 'weeklyRuleId');
  const eventGroups = Object.values(
    groupBy(otherEvents, ({ importUid, title }) => `${title}\n${importUid}`),
  );

  function createItem(
    mainRecord: CalendarEvent | WeeklyRule,
    itemEvents: CalendarEvent[],
  ): ImportItem {
    const fields = {
      id: mainRecord.id,
      mainRecord,
      events: itemEvents,
      locationName: locationNames.get(mainRecord.locationId) ?? null,
    };
    if ('weekdays' in mainRecord) {
      return {
        ...fields,
        weeklyRule: mainRecord,
        start: joinDateTime(mainRecord.startDate, mainRecord.time),
        lastDate: mainRecord.endDate,
      };
    }
    const lastEvent = itemEvents.at(-1) ?? mainRecord;
    return {
      ...fields,
      weeklyRule: null,
      start: mainRecord.start,
      lastDate: getDatePart(lastEvent.start),
    };
  }

  return [
    ...weeklyRules.map((rule) => createItem(rule, occurrencesByRuleId[rule.id] ?? [])),
    ...eventGroups.flatMap((group) => (group[0] ? createItem(group[0], group) : [])),
  ];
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

function isPastItem({ lastDate }: ImportItem, today: LocalDate): boolean {
  return lastDate !== null && lastDate < today;
}

export function createImportPreview(
  calendar: ParsedCalendar,
  plannerData: PlannerData,
  today: LocalDate,
): ImportPreview {
  const isKnownUid = createUidMatcher(plannerData);
  const [duplicateItems, newItems] = partition(listItems(calendar), ({ mainRecord }) =>
    isKnownUid(mainRecord.importUid),
  );
  const [pastItems, upcomingItems] = partition(newItems, (item) => isPastItem(item, today));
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

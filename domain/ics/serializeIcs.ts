import ICAL from 'ical.js';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { MAX_DATE, MAX_ICS_FILE_BYTES } from '@/constants/limits';
import { getEventEnd } from '@/domain/events/eventTime';
import { findRecord, findRecords } from '@/domain/planner/plannerData';
import { getEventFireTime } from '@/domain/reminders/reminderLead';
import { expandWeeklyRule } from '@/domain/weekly/expandWeeklyRule';
import type { LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent, SharedFields, WeeklyRule } from '@/types/event.types';
import type { SavedLocation } from '@/types/location.types';
import type { PlannerData } from '@/types/planner.types';
import { addDays } from '@/utils/localDate';
import { getDatePart, getMinuteDifference, joinDateTime } from '@/utils/localTime';

import { COLOR_PROPERTY, CONTROL_CHARACTERS, PRODUCT_ID, WEEKDAY_CODES } from './icsFormat';
import type { IncrementalTask } from './incrementalTask';

interface ExportOptions {
  now: Date;
  /** The IANA zone that a calendar without floating times should assume. */
  timeZone: string;
}

/** jCal, RFC 7265. */
type Property = [name: string, parameters: object, type: string, value: unknown];
type Component = [name: string, properties: Property[], subcomponents: Component[]];
type ExportedEvent = SharedFields &
  Pick<CalendarEvent, 'id' | 'title' | 'start' | 'allDay' | 'status'>;

// RFC 5545 allows 75 octets a line, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

const CALENDAR_END = 'END:VCALENDAR\r\n';

function createTextProperty(name: string, text: string): Property {
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '')];
}

/** Times are floating, as in the planner. */
function formatTimeValue(dateTime: LocalDateTime, isAllDay: boolean): string {
  return isAllDay ? getDatePart(dateTime) : `${dateTime}:00`;
}

function createTimeProperty(name: string, dateTime: LocalDateTime, isAllDay: boolean): Property {
  return [name, {}, isAllDay ? 'date' : 'date-time', formatTimeValue(dateTime, isAllDay)];
}

function createLocationProperties({ name, address, lat, lng }: SavedLocation): Property[] {
  const text = createTextProperty(
    'location',
    address && address !== name ? `${name}\n${address}` : name,
  );
  return lat === null || lng === null
    ? [text]
    : [text, ['geo', {}, 'float', [lat.toFixed(6), lng.toFixed(6)]]];
}

function createAlarms(event: ExportedEvent): Component[] {
  if (event.reminderLeadMin === null) return [];
  const offsetMin = getMinuteDifference(
    event.start,
    getEventFireTime(event, event.reminderLeadMin),
  );
  const trigger: Property = [
    'trigger',
    {},
    'duration',
    ICAL.Duration.fromSeconds(offsetMin * 60).toString(),
  ];
  return [
    [
      'valarm',
      [
        createTextProperty('action', 'DISPLAY'),
        createTextProperty('description', event.title),
        trigger,
      ],
      [],
    ],
  ];
}

function serializeEvent(
  event: ExportedEvent,
  { clients, locations }: PlannerData,
  now: Date,
  recurrenceProperties: Property[] = [],
): string {
  const location = findRecord(locations, event.locationId);
  const clientNames = findRecords(clients, event.clientIds)
    .map(({ name }) => name)
    .join(', ');
  const description = compact([event.comment, clientNames && `With ${clientNames}`]).join('\n\n');
  const properties: (Property | false)[] = [
    createTextProperty('uid', event.id),
    ['dtstamp', {}, 'date-time', now.toISOString().replace(/\.\d+/, '')],
    createTimeProperty('dtstart', event.start, event.allDay),
    createTimeProperty('dtend', getEventEnd(event), event.allDay),
    ...recurrenceProperties,
    createTextProperty('summary', event.title),
    description !== '' && createTextProperty('description', description),
    ...(location ? createLocationProperties(location) : []),
    event.status === 'cancelled' && createTextProperty('status', 'CANCELLED'),
    [COLOR_PROPERTY, {}, 'unknown', event.color],
  ];
  return ICAL.stringify(['vevent', compact(properties), createAlarms(event)]);
}

/** A paused rule ends on the day before its pause. */
function getLastDate({ endDate, pausedFromDate }: WeeklyRule): LocalDate | null {
  const isEndedByPause = pausedFromDate !== null && pausedFromDate <= (endDate ?? MAX_DATE);
  return isEndedByPause ? addDays(pausedFromDate, -1) : endDate;
}

/** Returns an empty string for a rule that ends before its first occurrence. */
function serializeWeeklyRule(rule: WeeklyRule, plannerData: PlannerData, now: Date): string {
  const { startDate, time, allDay, intervalWeeks } = rule;
  // DTSTART counts as an occurrence, whereas `startDate` can be any weekday.
  const [firstDate] = expandWeeklyRule(
    { ...rule, skippedDates: [] },
    startDate,
    addDays(startDate, intervalWeeks * 7),
  );
  if (!firstDate) return '';
  const lastDate = getLastDate(rule);
  const recurrence = {
    freq: 'WEEKLY',
    interval: intervalWeeks,
    byday: rule.weekdays.map((weekday) => WEEKDAY_CODES[weekday - 1]),
    wkst: WEEKDAY_CODES[rule.weekStart - 1],
    ...(lastDate && { until: formatTimeValue(joinDateTime(lastDate, '23:59'), allDay) }),
  };
  return serializeEvent(
    { ...rule, start: joinDateTime(firstDate, time), status: 'scheduled' },
    plannerData,
    now,
    [
      ['rrule', {}, 'recur', recurrence],
      ...rule.skippedDates.map((date) =>
        createTimeProperty('exdate', joinDateTime(date, time), allDay),
      ),
    ],
  );
}

function serializeCalendar(eventTexts: string[], timeZone: string): string {
  const properties: Property[] = [
    createTextProperty('version', '2.0'),
    createTextProperty('prodid', PRODUCT_ID),
    ['x-wr-timezone', {}, 'unknown', timeZone],
  ];
  const header = ICAL.stringify(['vcalendar', properties, []]).slice(0, -CALENDAR_END.length);
  return header + eventTexts.join('') + CALENDAR_END;
}

/** Returns a calendar with `event` alone. It names no client, because it goes to other people. */
export function serializeSharedEvent(
  event: CalendarEvent,
  plannerData: PlannerData,
  { now, timeZone }: ExportOptions,
): string {
  return serializeCalendar(
    [serializeEvent({ ...event, clientIds: [] }, plannerData, now)],
    timeZone,
  );
}

/**
 * Returns every weekly rule and event as the texts of as many files as the import's size limit
 * requires; none for an empty planner.
 */
export function* serializePlanner(
  plannerData: PlannerData,
  { now, timeZone }: ExportOptions,
): IncrementalTask<string[]> {
  const records = [
    ...sortBy([...plannerData.weeklyRules.values()], 'startDate'),
    ...sortBy([...plannerData.events.values()], 'start'),
  ];
  const encoder = new TextEncoder();
  const maxByteCount = MAX_ICS_FILE_BYTES - encoder.encode(serializeCalendar([], timeZone)).length;
  const files: { eventTexts: string[]; byteCount: number }[] = [];

  for (const [index, record] of records.entries()) {
    const text =
      'weekdays' in record
        ? serializeWeeklyRule(record, plannerData, now)
        : serializeEvent(record, plannerData, now);
    const byteCount = encoder.encode(text).length;
    const file = files.at(-1);
    if (file && file.byteCount + byteCount <= maxByteCount) {
      file.eventTexts.push(text);
      file.byteCount += byteCount;
    } else if (text) {
      files.push({ eventTexts: [text], byteCount });
    }
    yield index / records.length;
  }
  return files.map(({ eventTexts }) => serializeCalendar(eventTexts, timeZone));
}

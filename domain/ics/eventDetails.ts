import min from 'lodash/min';

import { MAX_REMINDER_LEAD_MIN, MAX_TEXT_LENGTH } from '@/constants/limits';
import { EVENT_COLORS } from '@/constants/palette';
import type { CalendarEvent } from '@/types/event.types';
import { colorSchema } from '@/types/field.schemas';
import type { Coordinates, SavedLocation } from '@/types/location.types';
import { getMinuteDifference, MINUTES_PER_DAY } from '@/utils/localTime';
import { truncateText } from '@/utils/text';

import { convertHtmlDescription } from './descriptionText';
import type { EventTiming } from './eventTiming';
import { type IcsComponent, type IcsProperty, readProperties, readValue } from './icsComponents';
import { COLOR_PROPERTY, REPLACEMENT_CHARACTER } from './icsFormat';
import { parseIcsDuration, parseIcsTime } from './icsTime';
import type { EventContext } from './importContext';
import type { ImportErrorCode } from './importErrors';
import { convertDateTime } from './timeZones';

export type SourceLocation = Pick<SavedLocation, 'name' | 'address' | 'lat' | 'lng'>;

export interface EventDetails extends Pick<
  CalendarEvent,
  'title' | 'comment' | 'color' | 'reminderLeadMin'
> {
  location: SourceLocation | null;
}

const MEETING_LINK = /^https?:\/\/\S+$/i;
const COORDINATE_PAIR = /^(?:geo:)?([+-]?\d+(?:\.\d+)?)\\?[;,]([+-]?\d+(?:\.\d+)?)$/i;

function limitText(
  text: string,
  maxLength: number,
  warning: ImportErrorCode,
  { warnings }: EventContext,
): string {
  if (text.length > maxLength) warnings.add(warning);
  if (text.includes(REPLACEMENT_CHARACTER)) warnings.add('invalidEncoding');
  return truncateText(text, maxLength);
}

export function readTitle(component: IcsComponent): string {
  return readValue(component, 'summary').replace(/\n+/g, ' ') || 'Untitled event';
}

function readColor(component: IcsComponent): string {
  const color = readValue(component, COLOR_PROPERTY);
  return color && colorSchema.safeParse(color).success ? color : EVENT_COLORS.blue;
}

function readCoordinates(component: IcsComponent, context: EventContext): Coordinates | null {
  const geoText = readProperties(component, 'geo')
    .map(({ value }) => value)
    .join(';');
  const text = geoText || readValue(component, 'x-apple-structured-location');
  const [, lat = NaN, lng = NaN] = COORDINATE_PAIR.exec(text)?.map(Number) ?? [];
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  if (geoText) context.warnings.add('invalidCoordinates');
  return null;
}

/** As in Apple Calendar, the first line of `text` is the name and the others are the address. */
function parseLocation(text: string, coordinates: Coordinates | null): SourceLocation | null {
  if (!text)
    return (
      coordinates && {
        ...coordinates,
        name: `${coordinates.lat}, ${coordinates.lng}`,
        address: null,
      }
    );
  const [firstLine = '', ...addressLines] = text.split('\n');
  const name = truncateText(firstLine, MAX_TEXT_LENGTH.name);
  const address = name === firstLine.trim() ? addressLines.join('\n').trim() : text;
  return coordinates
    ? { ...coordinates, name, address: address || null }
    : { lat: null, lng: null, name, address: address || name };
}

/** Returns the minutes from the event's start to `trigger`; NaN when it is malformed. */
function getTriggerOffsetMin(
  { parameters, value }: IcsProperty,
  { start, durationMin }: EventTiming,
): number {
  const time = parseIcsTime(value);
  if (time)
    return getMinuteDifference(
      start.dateTime,
      convertDateTime(time.dateTime, time.zone ?? start.zone, start.zone),
    );
  const duration = parseIcsDuration(value);
  if (!duration) return NaN;
  const anchorOffsetMin = parameters.related?.toUpperCase() === 'END' ? durationMin : 0;
  return anchorOffsetMin + duration.nominalMin + duration.exactMin;
}

/** Returns the lead of the alarm that is nearest to the start. */
function readReminderLeadMin(
  component: IcsComponent,
  timing: EventTiming,
  context: EventContext,
): number | null {
  const offsets = component.subcomponents
    // Apple Calendar writes ACTION:NONE for "no alert".
    .filter((alarm) => readValue(alarm, 'action').toUpperCase() !== 'NONE')
    .flatMap((alarm) => readProperties(alarm, 'trigger'))
    .map((trigger) => getTriggerOffsetMin(trigger, timing))
    // The reminder of an all-day event has a fixed time, so only the alarm's day carries over.
    .map((offsetMin) =>
      timing.start.isDate ? Math.floor(offsetMin / MINUTES_PER_DAY) * MINUTES_PER_DAY : offsetMin,
    );
  const leads = offsets
    .filter((offsetMin) => offsetMin <= 0 && offsetMin >= -MAX_REMINDER_LEAD_MIN)
    .map(Math.abs);
  if (offsets.length > 0 && leads.length === 0) context.warnings.add('unsupportedAlarm');
  return min(leads) ?? null;
}

export function readEventDetails(
  component: IcsComponent,
  timing: EventTiming,
  context: EventContext,
): EventDetails {
  const rawDescription = readValue(component, 'description');
  const description = context.isOwnExport ? rawDescription : convertHtmlDescription(rawDescription);
  const locationText = limitText(
    readValue(component, 'location'),
    MAX_TEXT_LENGTH.note,
    'truncatedLocation',
    context,
  );
  // A meeting link cannot be navigated to, and each one would add a saved location.
  const isMeetingLink = !context.isOwnExport && MEETING_LINK.test(locationText);
  const comment =
    isMeetingLink && !description.includes(locationText)
      ? `${locationText}\n${description}`
      : description;
  return {
    title: limitText(readTitle(component), MAX_TEXT_LENGTH.title, 'truncatedTitle', context),
    comment: limitText(comment, MAX_TEXT_LENGTH.note, 'truncatedComment', context) || null,
    color: readColor(component),
    reminderLeadMin: readReminderLeadMin(component, timing, context),
    location: parseLocation(isMeetingLink ? '' : locationText, readCoordinates(component, context)),
  };
}

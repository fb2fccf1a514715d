import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import sortBy from 'lodash/sortBy';
import sortedLastIndex from 'lodash/sortedLastIndex';
import { findIanaAliases, WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { MAX_DATE } from '@/constants/limits';
import { memoizeByValue } from '@/utils/memoize';

import { type IcsComponent, readProperties, readValue } from './icsComponents';
import { parseIcsTime } from './icsTime';
import { expandRecurrence, type IterationCounter, parseRecurrence } from './recurrence';
import {
  createFixedZone,
  createIanaZone,
  parseOffsetMin,
  parseOffsetZone,
  type TimeZone,
  toEpochMin,
} from './timeZones';

/** Returns the zone of a TZID, the same object for the same name, or null when it is unknown. */
export type ZoneResolver = (name: string) => TimeZone | null;

interface Transition {
  epochMin: number;
  fromOffsetMin: number;
  toOffsetMin: number;
}

/** CLDR lists the default IANA zone of each Windows zone under the territory 001. */
const WINDOWS_ZONES = WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001');
const DISPLAY_NAME_PREFIX = /^\((UTC|GMT)[^)]*\)\s*/;
/** As in "/mozilla.org/20070129_1/Europe/Berlin". */
const VENDOR_PREFIX = /^\/[\w.-]+\.\w+\/(?:\d\w*\/|Tzfile\/)?/;

/** Lists the onsets of a STANDARD or DAYLIGHT component; none when it is malformed. */
function listTransitions(observance: IcsComponent, counter: IterationCounter): Transition[] {
  const fromOffsetMin = parseOffsetMin(readValue(observance, 'tzoffsetfrom'));
  const toOffsetMin = parseOffsetMin(readValue(observance, 'tzoffsetto'));
  const start = parseIcsTime(readValue(observance, 'dtstart'));
  if (fromOffsetMin === null || toOffsetMin === null || !start) return [];

  const zone = createFixedZone(fromOffsetMin);
  const ruleText = readValue(observance, 'rrule');
  const recurrence = parseRecurrence(ruleText, { ...start, zone });
  if (ruleText && recurrence?.rule.freq !== 'YEARLY') return [];
  const onsets = [
    ...(recurrence
      ? expandRecurrence(recurrence, start.dateTime, MAX_DATE, counter).starts
      : [start.dateTime]),
    ...readProperties(observance, 'rdate').flatMap(
      ({ value }) => parseIcsTime(value)?.dateTime ?? [],
    ),
  ];
  return onsets.map((onset) => ({ epochMin: toEpochMin(onset, zone), fromOffsetMin, toOffsetMin }));
}

/** `ICAL.Timezone` is not used because it iterates the file's rules without a bound. */
function parseZoneDefinition(
  definition: IcsComponent | undefined,
  counter: IterationCounter,
): TimeZone | null {
  const transitionLists =
    definition?.subcomponents.map((observance) => listTransitions(observance, counter)) ?? [];
  const transitions = sortBy(transitionLists.flat(), 'epochMin');
  const [firstTransition] = transitions;
  if (!firstTransition || transitionLists.some(({ length }) => length === 0)) return null;
  const onsets = transitions.map(({ epochMin }) => epochMin);
  return {
    getOffsetMin: (epochMin) =>
      transitions[sortedLastIndex(onsets, epochMin) - 1]?.toOffsetMin ??
      firstTransition.fromOffsetMin,
  };
}

/** A system can know a zone under only one of its names, such as Asia/Calcutta or Asia/Kolkata. */
function findIanaZone(name: string): TimeZone | null {
  for (const alias of [name, ...findIanaAliases(name)]) {
    const zone = attempt(createIanaZone, alias);
    if (!isError(zone)) return zone;
  }
  return null;
}

/**
 * Accepts a Windows id, "Eastern Standard Time", and a display name, such as
 * "(UTC-05:00) Eastern Time (US & Canada)" or "(UTC+01:00) Amsterdam, Berlin, Bern".
 */
function findWindowsZone(name: string): TimeZone | null {
  const labels = name
    .replace(DISPLAY_NAME_PREFIX, '')
    .replace('Time (US & Canada)', 'Standard Time')
    .split(', ');
  const windowsZone = WINDOWS_ZONES.find(({ windowsName, iana }) =>
    labels.some(
      (label) => label === windowsName || iana[0].endsWith(`/${label.replace(/ /g, '_')}`),
    ),
  );
  return windowsZone ? findIanaZone(windowsZone.iana[0]) : null;
}

/**
 * For an IANA name the system's rules take precedence, because a VTIMEZONE often has only the
 * current ones. For any other name the file's definition does.
 */
export function createZoneResolver(
  definitions: IcsComponent[],
  counter: IterationCounter,
): ZoneResolver {
  const definitionsByName = new Map(
    definitions.map((definition) => [readValue(definition, 'tzid'), definition]),
  );
  return memoizeByValue(
    (name: string) =>
      (name.includes('/') ? findIanaZone(name) : null) ??
      parseZoneDefinition(definitionsByName.get(name), counter) ??
      findWindowsZone(name) ??
      parseOffsetZone(name.replace(/^(UTC|GMT)/, '')) ??
      findIanaZone(name.replace(VENDOR_PREFIX, '')),
  );
}

import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { MAX_TEXT_LENGTH } from '@/constants/limits';
import { truncateText } from '@/utils/text';

import { type EventDetails, readEventDetails } from './eventDetails';
import { type EventTiming, readEventTiming, readTime } from './eventTiming';
import { type IcsComponent, readProperties, readValue } from './icsComponents';
import type { IcsTime } from './icsTime';
import type { EventContext, ImportContext } from './importContext';
import type { ImportErrorCode } from './importErrors';

/** One VEVENT, with its times as the file states them. */
export interface SourceEvent extends EventTiming {
  importUid: string;
  /** Equal for two events that have the same content. */
  contentKey: string;
  sequence: number;
  /** The occurrence that this event overrides. */
  recurrenceId: IcsTime | null;
  isCancelled: boolean;
  details: EventDetails;
  warnings: ImportErrorCode[];
}

/** An event, which may repeat, and the events that override single occurrences of it. */
export interface SourceSeries {
  master: SourceEvent;
  overrides: SourceEvent[];
}

const CONTENT_PROPERTIES = [
  'dtstart',
  'dtend',
  'duration',
  'rrule',
  'summary',
  'location',
  'description',
];
const MAX_DERIVED_UID_LENGTH = 255;
/** The ics.js generator numbers the events of every file from `0@default`. */
const COUNTER_UID = /^\d+@default$/;

/** Identifies an event whose UID is absent or not unique. */
function deriveUid(contentKey: string): string {
  return truncateText(contentKey, MAX_DERIVED_UID_LENGTH);
}

/** Returns the reason when the event is unreadable. */
export function readSourceEvent(
  component: IcsComponent,
  { deviceZone, resolveZone, isOwnExport }: ImportContext,
): SourceEvent | ImportErrorCode {
  if (!component.isTerminated) return 'invalidEvent';
  const context: EventContext = { deviceZone, resolveZone, isOwnExport, warnings: new Set() };
  const timing = readEventTiming(component, context);
  if (!timing) return 'invalidStart';

  const [recurrenceProperty] = readProperties(component, 'recurrence-id');
  const recurrenceId = recurrenceProperty ? readTime(recurrenceProperty, context) : null;
  if (recurrenceProperty?.value && !recurrenceId) return 'invalidEvent';
  if (recurrenceProperty?.parameters.range) context.warnings.add('unsupportedRange');
  if (component.hasInvalidLine) context.warnings.add('invalidLine');

  const details = readEventDetails(component, timing, context);
  const contentKey = CONTENT_PROPERTIES.map((name) => readValue(component, name)).join('|');
  const uid = truncateText(readValue(component, 'uid'), MAX_TEXT_LENGTH.note);
  return {
    ...timing,
    importUid: uid && !COUNTER_UID.test(uid) ? uid : deriveUid(contentKey),
    contentKey,
    sequence: Number(readValue(component, 'sequence')) || 0,
    recurrenceId,
    isCancelled: readValue(component, 'status').toUpperCase() === 'CANCELLED',
    details,
    warnings: [...context.warnings],
  };
}

/** Separates the events with the highest SEQUENCE from the earlier versions of the same event. */
function partitionVersions(
  events: SourceEvent[],
): [latest: SourceEvent[], superseded: SourceEvent[]] {
  const getVersionKey = ({ importUid, recurrenceId }: SourceEvent): string =>
    `${recurrenceId?.dateTime}/${importUid}`;
  const maxSequenceByKey = new Map<string, number>();
  for (const event of events) {
    const key = getVersionKey(event);
    maxSequenceByKey.set(key, Math.max(event.sequence, maxSequenceByKey.get(key) ?? -Infinity));
  }
  return partition(
    events,
    (event) => event.sequence === maxSequenceByKey.get(getVersionKey(event)),
  );
}

/**
 * `events` share a UID. Timetable generators give different events the same one, and an invitation
 * to one occurrence has no master, so each such event is a series of its own.
 */
function assembleSeries(events: SourceEvent[]): SourceSeries[] {
  const [overrides, masters] = partition(events, ({ recurrenceId }) => recurrenceId !== null);
  const distinctMasters = uniqBy(masters, 'contentKey');
  const distinctOverrides = uniqBy(overrides, ({ recurrenceId }) => recurrenceId?.dateTime);
  if (masters.length === 0) {
    return distinctOverrides.map((override) => ({
      master: { ...override, recurrence: null },
      overrides: [],
    }));
  }
  return distinctMasters.map((master, index) => {
    const importUid = distinctMasters.length > 1 ? deriveUid(master.contentKey) : master.importUid;
    return {
      master: { ...master, importUid },
      overrides: index === 0 ? distinctOverrides.map((event) => ({ ...event, importUid })) : [],
    };
  });
}

export function groupSeries(events: SourceEvent[]): {
  seriesList: SourceSeries[];
  supersededEvents: SourceEvent[];
} {
  const [latestEvents, supersededEvents] = partitionVersions(events);
  const seriesList = Object.values(groupBy(latestEvents, 'importUid')).flatMap(assembleSeries);
  return { seriesList, supersededEvents };
}

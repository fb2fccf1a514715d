import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import takeRight from 'lodash/takeRight';
import uniqBy from 'lodash/uniqBy';

import { createEvent } from '@/domain/events/eventFactory';
import { expandWeeklyRule } from '@/domain/weekly/expandWeeklyRule';
import type { LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import { addDays, getDayDifference } from '@/utils/localDate';
import { addMinutes, getDatePart, getMinuteDifference, getTimePart } from '@/utils/localTime';

import type { SourceSpan } from './eventTiming';
import { MAX_SERIES_EVENT_COUNT } from './icsLimits';
import { alignWithStart, isSupportedDate } from './icsTime';
import type { ImportContext } from './importContext';
import type { ImportErrorCode } from './importErrors';
import { createRecordFields, normalizeDurationMin } from './recordFields';
import { expandRecurrence, type Expansion } from './recurrence';
import type { SourceEvent, SourceSeries } from './sourceEvents';
import { convertDateTime } from './timeZones';
import { convertToWeeklyRule, isStartOutsidePattern } from './weeklyPattern';

export interface SeriesRecords {
  weeklyRule: WeeklyRule | null;
  events: CalendarEvent[];
  /** True when a limit cut off some of the occurrences. */
  isTruncated: boolean;
}

/** An occurrence in the device's zone. */
interface LocalOccurrence {
  source: SourceEvent;
  start: LocalDateTime;
  durationMin: number;
}

/** Lists the excluded and overridden occurrences on the master's clock; a DATE stays a date. */
function listExclusions({ master, overrides }: SourceSeries): (LocalDate | LocalDateTime)[] {
  return [...master.exclusions, ...overrides.flatMap(({ recurrenceId }) => recurrenceId ?? [])]
    .map((time) => (time.isDate ? getDatePart(time.dateTime) : alignWithStart(time, master.start)))
    .filter(isSupportedDate);
}

/** Lists the starts of `master` that `weeklyRule` does not cover. */
function expandMaster(
  master: SourceEvent,
  weeklyRule: WeeklyRule | null,
  { expansionEndDate, counter }: ImportContext,
): Expansion {
  const { recurrence, start } = master;
  if (recurrence && !weeklyRule)
    return expandRecurrence(recurrence, start.dateTime, expansionEndDate, counter);
  return { starts: isStartOutsidePattern(master) ? [start.dateTime] : [], isComplete: true };
}

function listMasterSpans(
  master: SourceEvent,
  starts: LocalDateTime[],
  exclusions: string[],
): SourceSpan[] {
  const exactExclusions = new Set(exclusions);
  const excludedDates = new Set(exclusions.map(getDatePart));
  // Producers write EXDATE with a stale or zoneless time. With one start a day, its date suffices.
  const hasOneStartPerDay = new Set(starts.map(getTimePart)).size === 1;
  const ruleSpans = starts
    .filter((start) => !hasOneStartPerDay || !excludedDates.has(getDatePart(start)))
    .map((start) => ({ start, durationMin: master.durationMin }));
  return uniqBy([...master.additionalSpans, ...ruleSpans], 'start').filter(
    ({ start }) => !exactExclusions.has(start) && !exactExclusions.has(getDatePart(start)),
  );
}

function toLocalOccurrence(
  source: SourceEvent,
  span: SourceSpan,
  { deviceZone }: ImportContext,
): LocalOccurrence {
  const start = convertDateTime(span.start, source.start.zone, deviceZone);
  const end = convertDateTime(
    addMinutes(span.start, span.durationMin),
    source.start.zone,
    deviceZone,
  );
  // When the device's clock is set back during the event, its end can precede its start.
  return {
    source,
    start,
    durationMin: end > start ? getMinuteDifference(start, end) : span.durationMin,
  };
}

/** Keeps the upcoming occurrences first, and fills the remainder with the most recent past ones. */
function selectNearestOccurrences(
  occurrences: LocalOccurrence[],
  today: LocalDate,
): LocalOccurrence[] {
  const [past, upcoming] = partition(sortBy(occurrences, 'start'), ({ start }) => start < today);
  const selectedUpcoming = upcoming.slice(0, MAX_SERIES_EVENT_COUNT);
  return [
    ...takeRight(past, MAX_SERIES_EVENT_COUNT - selectedUpcoming.length),
    ...selectedUpcoming,
  ];
}

/** An RDATE can repeat an occurrence of the RRULE. */
function isRuleOccurrence(
  { source, start }: LocalOccurrence,
  weeklyRule: WeeklyRule | null,
): boolean {
  if (source.recurrenceId || weeklyRule?.time !== getTimePart(start)) return false;
  return expandWeeklyRule(weeklyRule, getDatePart(start), getDatePart(start)).length > 0;
}

/** Links an override to its weekly rule, as editing that occurrence in the planner does. */
function getRuleReference(
  { recurrenceId }: SourceEvent,
  master: SourceEvent,
  weeklyRule: WeeklyRule | null,
): Partial<CalendarEvent> {
  if (!weeklyRule || !recurrenceId || !isSupportedDate(recurrenceId.dateTime)) return {};
  const dayShift = getDayDifference(getDatePart(master.start.dateTime), weeklyRule.startDate);
  const occurrenceDate = addDays(getDatePart(alignWithStart(recurrenceId, master.start)), dayShift);
  return weeklyRule.skippedDates.includes(occurrenceDate)
    ? { weeklyRuleId: weeklyRule.id, occurrenceDate }
    : {};
}

/** Returns the reason when the series has nothing to import. */
export function convertSeries(
  series: SourceSeries,
  context: ImportContext,
): SeriesRecords | ImportErrorCode {
  const { master, overrides } = series;
  if (master.isCancelled && master.recurrence) return 'cancelledSeries';

  const exclusions = listExclusions(series);
  const weeklyRule = convertToWeeklyRule(master, new Set(exclusions.map(getDatePart)), context);
  const { starts, isComplete } = expandMaster(master, weeklyRule, context);
  const occurrences = [
    ...listMasterSpans(master, starts, exclusions).map((span) =>
      toLocalOccurrence(master, span, context),
    ),
    ...overrides
      .filter(({ isCancelled }) => !isCancelled)
      .map((override) =>
        toLocalOccurrence(
          override,
          { start: override.start.dateTime, durationMin: override.durationMin },
          context,
        ),
      ),
  ].filter((occurrence) => !isRuleOccurrence(occurrence, weeklyRule));
  const supportedOccurrences = occurrences.filter(({ start }) => isSupportedDate(start));
  if (!weeklyRule && supportedOccurrences.length === 0)
    return occurrences.length > 0 ? 'dateOutOfRange' : 'cancelledSeries';

  const events = selectNearestOccurrences(supportedOccurrences, context.today).map(
    ({ source, start, durationMin }) =>
      createEvent({
        ...createRecordFields(source, context),
        ...getRuleReference(source, master, weeklyRule),
        start,
        durationMin: normalizeDurationMin(durationMin, source.start.isDate),
        status: source.isCancelled ? 'cancelled' : 'scheduled',
      }),
  );
  return { weeklyRule, events, isTruncated: !isComplete || events.length < occurrences.length };
}

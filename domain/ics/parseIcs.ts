import uniq from 'lodash/uniq';

import { MAX_ICS_FILE_BYTES, MAX_TEXT_LENGTH } from '@/constants/limits';
import { BACKUP_FORMAT_NAME } from '@/domain/backup/backupFormat';
import {
  type CalendarEvent,
  calendarEventSchema,
  type WeeklyRule,
  weeklyRuleSchema,
} from '@/types/event.types';
import type { SavedLocation } from '@/types/location.types';
import { truncateText } from '@/utils/text';

import { convertSeries, type SeriesRecords } from './convertSeries';
import { readTitle } from './eventDetails';
import { estimateExpansionSize, findExceededLimit } from './fileLimits';
import { type IcsComponent, isCalendarText, splitComponents } from './icsComponents';
import { createImportContext, type ImportContext, type ImportOptions } from './importContext';
import { createImportError, type ImportError, type ImportErrorCode } from './importErrors';
import { type IncrementalTask, runTask, scaleProgress } from './incrementalTask';
import { groupSeries, readSourceEvent, type SourceEvent, type SourceSeries } from './sourceEvents';
import { assignTitleColors } from './titleColors';

export interface ParsedCalendar {
  events: CalendarEvent[];
  weeklyRules: WeeklyRule[];
  locations: SavedLocation[];
  importErrors: ImportError[];
}

function rejectFile(code: ImportErrorCode): ParsedCalendar {
  return { events: [], weeklyRules: [], locations: [], importErrors: [createImportError(code)] };
}

function classifyForeignText(text: string): ImportErrorCode {
  if (text.includes(`"${BACKUP_FORMAT_NAME}"`)) return 'backupFile';
  return text.trim() ? 'notCalendar' : 'emptyFile';
}

/** Confines an exception, such as one from the recurrence iterator of ical.js, to one event. */
function catchEventError<Result>(convert: () => Result): Result | 'invalidEvent' {
  try {
    return convert();
  } catch {
    return 'invalidEvent';
  }
}

/** Throws for an invalid record, which would fail the commit of the whole import. */
function convertValidSeries(
  series: SourceSeries,
  context: ImportContext,
): SeriesRecords | ImportErrorCode {
  const result = convertSeries(series, context);
  if (typeof result === 'string') return result;
  if (result.weeklyRule) weeklyRuleSchema.parse(result.weeklyRule);
  for (const event of result.events) calendarEventSchema.parse(event);
  return result;
}

function* readEntries(
  components: IcsComponent[],
  context: ImportContext,
  importErrors: ImportError[],
): IncrementalTask<SourceEvent[]> {
  const entries = components.filter(({ name }) => ['vevent', 'vtodo', 'vjournal'].includes(name));
  const sourceEvents: SourceEvent[] = [];
  for (const [index, entry] of entries.entries()) {
    const result =
      entry.name === 'vevent' ? catchEventError(() => readSourceEvent(entry, context)) : 'notEvent';
    if (typeof result === 'string')
      importErrors.push(
        createImportError(result, truncateText(readTitle(entry), MAX_TEXT_LENGTH.title)),
      );
    else sourceEvents.push(result);
    yield index / entries.length;
  }
  return sourceEvents;
}

function* createRecords(
  seriesList: SourceSeries[],
  context: ImportContext,
  importErrors: ImportError[],
): IncrementalTask<ParsedCalendar> {
  const events: CalendarEvent[] = [];
  const weeklyRules: WeeklyRule[] = [];
  for (const [index, series] of seriesList.entries()) {
    const { details, importUid } = series.master;
    const result = catchEventError(() => convertValidSeries(series, context));
    if (typeof result === 'string') {
      importErrors.push(createImportError(result, details.title));
    } else {
      events.push(...result.events);
      if (result.weeklyRule) weeklyRules.push(result.weeklyRule);
      const warnings = uniq(
        [series.master, ...series.overrides].flatMap((source) => source.warnings),
      );
      if (result.isTruncated) warnings.push('truncatedSeries');
      importErrors.push(
        ...warnings.map((code) => createImportError(code, details.title, importUid)),
      );
    }
    const exceededLimit = findExceededLimit({ ...context.counter, eventCount: events.length });
    if (exceededLimit) return rejectFile(exceededLimit);
    yield index / seriesList.length;
  }
  return { events, weeklyRules, locations: [...context.locationsByKey.values()], importErrors };
}

/** `parseIcs` as a task, for a caller that shows progress. */
export function* parseIcsIncrementally(
  text: string,
  options: ImportOptions,
): IncrementalTask<ParsedCalendar> {
  if (text.length > MAX_ICS_FILE_BYTES) return rejectFile('fileTooLarge');
  if (!isCalendarText(text)) return rejectFile(classifyForeignText(text));

  const components = yield* scaleProgress(splitComponents(text), 0, 0.2);
  const isTruncated = components.some(
    ({ name, isTerminated }) => name === 'vcalendar' && !isTerminated,
  );
  const importErrors = isTruncated ? [createImportError('truncatedFile')] : [];
  const context = createImportContext(components, options);

  const sourceEvents = yield* scaleProgress(
    readEntries(components, context, importErrors),
    0.2,
    0.6,
  );
  const { seriesList, supersededEvents } = groupSeries(
    context.isOwnExport ? sourceEvents : assignTitleColors(sourceEvents),
  );
  const exceededLimit = findExceededLimit(
    estimateExpansionSize(seriesList, context.expansionEndDate),
  );
  if (exceededLimit) return rejectFile(exceededLimit);

  for (const { details } of supersededEvents)
    importErrors.push(createImportError('supersededVersion', details.title));
  return yield* scaleProgress(createRecords(seriesList, context, importErrors), 0.6, 1);
}

/** Converts iCalendar text to valid records. Every fault of `text` is reported in `importErrors`. */
export function parseIcs(text: string, options: ImportOptions): ParsedCalendar {
  return runTask(parseIcsIncrementally(text, options));
}

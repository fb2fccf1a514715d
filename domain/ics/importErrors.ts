import {
  MAX_EVENT_DURATION_DAYS,
  MAX_ICS_FILE_BYTES,
  MAX_TEXT_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '@/constants/limits';
import { formatCount } from '@/utils/text';

import {
  EXPANSION_YEAR_COUNT,
  MAX_FILE_EVENT_COUNT,
  MAX_FILE_ITERATION_COUNT,
  MAX_SERIES_EVENT_COUNT,
} from './icsLimits';

/**
 * - `rejected`: nothing is imported from the file.
 * - `unreadable`: the entry is invalid and is not imported.
 * - `omitted`: the entry is valid and is not imported.
 * - `adjusted`: the entry is imported with a change.
 */
export type ImportOutcome = 'rejected' | 'unreadable' | 'omitted' | 'adjusted';

const SPLIT_ADVICE = 'Export one calendar or a shorter period at a time.';

const ERROR_DEFINITIONS = {
  emptyFile: ['rejected', 'This file is empty. Export the calendar again.'],
  notCalendar: ['rejected', "This isn't an iCalendar file. Choose a file that ends in .ics."],
  backupFile: ['rejected', 'This is a Dittoday backup. Open it with "Import backup" in Settings.'],
  zipArchive: [
    'rejected',
    'This is a ZIP archive. Unzip it in your Files app, then choose the .ics file inside.',
  ],
  fileTooLarge: [
    'rejected',
    `This file is over the ${MAX_ICS_FILE_BYTES / 1024 ** 2} MB limit. ${SPLIT_ADVICE}`,
  ],
  tooManyEvents: [
    'rejected',
    `With its repeats, this file has more than ${formatCount(MAX_FILE_EVENT_COUNT, 'event')}. ${SPLIT_ADVICE}`,
  ],
  tooManyIterations: [
    'rejected',
    `The series in this file repeat more than ${formatCount(MAX_FILE_ITERATION_COUNT, 'time')}. ${SPLIT_ADVICE}`,
  ],
  truncatedFile: ['unreadable', 'The file is cut off here, so later events may be missing.'],
  invalidEvent: ['unreadable', 'This event is damaged or incomplete.'],
  invalidStart: ['unreadable', "Its start date is missing or isn't a valid date."],
  dateOutOfRange: ['unreadable', `Its date isn't between ${MIN_YEAR} and ${MAX_YEAR}.`],
  notEvent: ['omitted', "Tasks and journal entries aren't imported."],
  cancelledSeries: ['omitted', 'Every date of this series is cancelled.'],
  supersededVersion: ['omitted', 'The file also has a newer version of this event.'],
  truncatedSeries: [
    'adjusted',
    `Its repeats are added up to ${EXPANSION_YEAR_COUNT} years ahead, as at most ${formatCount(MAX_SERIES_EVENT_COUNT, 'event')}.`,
  ],
  unsupportedRecurrence: [
    'adjusted',
    "Its repeat pattern isn't supported, so only its first date is added.",
  ],
  unsupportedRange: ['adjusted', 'A change to "this and following" applies to this date only.'],
  invalidSeriesDate: ['adjusted', "One of its added or deleted dates isn't valid and is ignored."],
  unknownTimeZone: ['adjusted', "Its time zone isn't known, so its time is kept as written."],
  invalidEnd: ['adjusted', "Its end isn't valid, so check how long it lasts."],
  truncatedDuration: ['adjusted', `It is shortened to ${MAX_EVENT_DURATION_DAYS} days.`],
  truncatedTitle: ['adjusted', `Its title is shortened to ${MAX_TEXT_LENGTH.title} characters.`],
  truncatedComment: [
    'adjusted',
    `Its description is shortened to ${formatCount(MAX_TEXT_LENGTH.note, 'character')}.`,
  ],
  truncatedLocation: [
    'adjusted',
    `Its location is shortened to ${formatCount(MAX_TEXT_LENGTH.note, 'character')}.`,
  ],
  invalidCoordinates: ['adjusted', "Its coordinates aren't valid and are left out."],
  unsupportedAlarm: [
    'adjusted',
    "Its reminder is left out, because it isn't within 4 weeks before the start.",
  ],
  invalidLine: ['adjusted', 'A damaged line of its text is left out.'],
  invalidEncoding: ['adjusted', "Some letters are lost, because the file isn't saved as UTF-8."],
} satisfies Record<string, [outcome: ImportOutcome, message: string]>;

export type ImportErrorCode = keyof typeof ERROR_DEFINITIONS;

export interface ImportError {
  code: ImportErrorCode;
  outcome: ImportOutcome;
  /** The reason, in the users' words. */
  message: string;
  /** Null when the error concerns the file rather than one entry. */
  title: string | null;
  /** Null when the entry has no record. */
  importUid: string | null;
}

export function createImportError(
  code: ImportErrorCode,
  title: string | null = null,
  importUid: string | null = null,
): ImportError {
  const [outcome, message] = ERROR_DEFINITIONS[code];
  return { code, outcome, message, title, importUid };
}

/** Returns the reason to reject a file without reading it. */
export function findFileError(fileName: string, byteCount: number): ImportError | null {
  if (/\.zip$/i.test(fileName)) return createImportError('zipArchive');
  return byteCount > MAX_ICS_FILE_BYTES ? createImportError('fileTooLarge') : null;
}

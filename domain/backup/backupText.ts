import isObject from 'lodash/isObject';

import {
  MAX_BACKUP_FILE_BYTES,
  MAX_BACKUP_RECORD_COUNT,
  MAX_MEDIA_FILE_BYTES,
} from '@/constants/limits';
import type { ClockFormat } from '@/types/date.types';
import { formatDate, formatTime } from '@/utils/dateFormat';
import { getDatePart, getTimePart, toLocalDateTime } from '@/utils/localTime';
import { formatCount, truncateText } from '@/utils/text';

import type { BackupProblem, EntryReference } from './backupError';

const MAX_EXCERPT_LENGTH = 40;

export const SECTION_LABELS = {
  events: { singular: 'Event', plural: 'Events' },
  weeklyRules: { singular: 'Weekly event', plural: 'Weekly events' },
  templates: { singular: 'Template', plural: 'Templates' },
  clients: { singular: 'Client', plural: 'Clients' },
  locations: { singular: 'Location', plural: 'Locations' },
  trackers: { singular: 'Tracker', plural: 'Trackers' },
  todos: { singular: 'To-do', plural: 'To-dos' },
  birthdays: { singular: 'Birthday', plural: 'Birthdays' },
  media: { singular: 'Photo or voice note', plural: 'Photos and voice notes' },
} satisfies Record<EntryReference['section'], { singular: string; plural: string }>;

/** Returns, for example, "3 KB", "1.2 MB" or "2 GB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 1024 ** 2) return `${Math.ceil(byteCount / 1024)} KB`;
  if (byteCount < 1024 ** 3) return `${Number((byteCount / 1024 ** 2).toFixed(1))} MB`;
  return `${Number((byteCount / 1024 ** 3).toFixed(1))} GB`;
}

/** Returns, for example, "Tue 9 Mar 2027, 18:05". */
export function formatInstant(instant: Date, clock: ClockFormat): string {
  const dateTime = toLocalDateTime(instant);
  const dateText = formatDate(getDatePart(dateTime), 'shortWeekdayDayMonthYear');
  return `${dateText}, ${formatTime(getTimePart(dateTime), clock)}`;
}

function getExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${truncateText(text, MAX_EXCERPT_LENGTH)}…` : text;
}

function describeEntry(entry: EntryReference | null): string {
  if (!entry) return 'The backup';
  const position = `${SECTION_LABELS[entry.section].singular} ${entry.index + 1}`;
  return entry.label ? `${position} (${getExcerpt(entry.label)})` : position;
}

function describeInvalidField(field: string, value: unknown): string {
  if (value === undefined) return `no "${field}"`;
  if (isObject(value)) return `an invalid "${field}"`;
  return `an invalid "${field}": ${getExcerpt(JSON.stringify(value))}`;
}

export function describeBackupProblem(problem: BackupProblem): string {
  switch (problem.type) {
    case 'emptyFile':
      return 'This file is empty.';
    case 'foreignFile':
      return "This file isn't a Dittoday backup.";
    case 'calendarFile':
      return 'This is a calendar file, not a backup. Open it with "Import calendar" in Settings.';
    case 'zipArchive':
      return 'This is a ZIP archive. Unzip it in your Files app, then choose the backup inside.';
    case 'utf16Text':
      return 'This file was saved as UTF-16 text. Choose the original backup, or save it as UTF-8.';
    case 'newerFormat':
      return 'This backup is from a newer version of Dittoday. Update the app to open it.';
    case 'truncatedFile':
      return 'This file is incomplete: its end is missing.';
    case 'malformedJson':
      return "This file is damaged: it isn't valid UTF-8 JSON.";
    case 'entryTooLarge':
      return 'This file is damaged: one of its entries is far too large.';
    case 'fileTooLarge':
      return `A backup can be at most ${formatByteCount(MAX_BACKUP_FILE_BYTES)}, and this one is larger.`;
    case 'tooManyRecords':
      return `A backup can hold at most ${formatCount(MAX_BACKUP_RECORD_COUNT, 'item')}, and this one has more.`;
    case 'mediaFileTooLarge':
      return `A photo or voice note is over the limit of ${formatByteCount(MAX_MEDIA_FILE_BYTES)}.`;
    case 'insufficientSpace':
      return `This phone needs about ${formatByteCount(problem.missingByteCount)} more free space.`;
    case 'missingSection':
      return `The backup has no "${problem.section}" list.`;
    case 'duplicateId':
      return `${describeEntry(problem.entry)} has the same id as an earlier one: "${getExcerpt(problem.id)}".`;
    case 'invalidField':
      return `${describeEntry(problem.entry)} has ${describeInvalidField(problem.field, problem.value)}.`;
  }
}

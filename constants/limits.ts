/** The version of the storage and backup formats, specified in docs/data-format.md. */
export const FORMAT_VERSION = 1;

export const MAX_TEXT_LENGTH = {
  templateName: 40,
  trackerName: 40,
  name: 60,
  phone: 60,
  title: 80,
  todo: 200,
  note: 2000,
} as const;

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;

export const MIN_DURATION_MIN = 5;
export const MAX_TEMPLATE_DURATION_MIN = 24 * 60;
export const MAX_EVENT_DURATION_DAYS = 366;
export const MAX_EVENT_DURATION_MIN = MAX_EVENT_DURATION_DAYS * 24 * 60;
export const MAX_REMINDER_LEAD_MIN = 28 * 24 * 60;

export const MAX_INTERVAL_WEEKS = 8;
export const MAX_INTERVAL_DAYS = 365;
export const MAX_WEEK_DAY_COUNT = 10;
export const MAX_MENU_PIN_COUNT = 6;
export const MAX_COPY_COUNT = 200;
export const MAX_COPY_RANGE_DAYS = 366;

export const MAX_VOICE_NOTE_SEC = 300;
export const MAX_MEDIA_FILE_BYTES = 5 * 1024 ** 2;
export const MAX_ICS_FILE_BYTES = 20 * 1024 ** 2;
export const MAX_BACKUP_FILE_BYTES = 2 * 1024 ** 3;
export const MAX_BACKUP_RECORD_COUNT = 500_000;
export const MAX_PASTE_LENGTH = 10_000;

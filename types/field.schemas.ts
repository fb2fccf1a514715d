import { z } from 'zod';

import {
  MAX_DATE,
  MAX_EVENT_DURATION_DAYS,
  MAX_EVENT_DURATION_MIN,
  MAX_TEXT_LENGTH,
  MAX_YEAR,
  MIN_DATE,
  MIN_DURATION_MIN,
  MIN_YEAR,
} from '@/constants/limits';

// Forms show the messages of these schemas under the field, so they are in the users' words.

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Parses blank text as `null`. */
export function createOptionalTextSchema(maxLength: number): z.ZodNullable<z.ZodString> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => text || null);
}

export function createIntegerSchema(min: number, max: number, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

function isInDateRange(dateOrDateTime: string): boolean {
  const date = dateOrDateTime.slice(0, 10);
  return date >= MIN_DATE && date <= MAX_DATE;
}

const DATE_RANGE_MESSAGE = `Choose a date between ${MIN_YEAR} and ${MAX_YEAR}`;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Not a valid id');
export const colorSchema = z.string().regex(/^#[\da-f]{6}$/i, 'Choose a color');
export const nameSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.name, 'Enter a name');
export const titleSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.title, 'Enter a title');
export const noteSchema = createOptionalTextSchema(MAX_TEXT_LENGTH.note);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency');
export const weekStartSchema = z.literal([1, 7]);

/** A path relative to the document directory, such as `media/3f2a.jpg`. */
export const mediaUriSchema = z.string().regex(/^media\/[\w-]+\.\w+$/, 'Not a valid file name');

export const instantSchema = z.iso.datetime('Not a valid date and time');
export const localMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Choose a month');
export const localTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time' });
export const localDateSchema = z.iso
  .date('Choose a date')
  .refine(isInDateRange, DATE_RANGE_MESSAGE);
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'Choose a date and time' })
  .length('YYYY-MM-DDTHH:mm'.length, 'Choose a date and time')
  .refine(isInDateRange, DATE_RANGE_MESSAGE);

export const eventDurationSchema = createIntegerSchema(
  MIN_DURATION_MIN,
  MAX_EVENT_DURATION_MIN,
  `Choose between ${MIN_DURATION_MIN} minutes and ${MAX_EVENT_DURATION_DAYS} days`,
);

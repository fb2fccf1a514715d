import { isExists } from 'date-fns/isExists';
import { z } from 'zod';

import { MAX_YEAR, MIN_YEAR } from '@/constants/limits';

import { createIntegerSchema, idSchema, nameSchema } from './field.schemas';

/** A year in which every birthday's day and month exist. */
export const LEAP_YEAR = 2000;

const birthDateSchema = z.object({
  day: createIntegerSchema(1, 31, 'Enter a day between 1 and 31'),
  month: createIntegerSchema(1, 12, 'Choose a month'),
  year: createIntegerSchema(
    MIN_YEAR,
    MAX_YEAR,
    `Enter a year between ${MIN_YEAR} and ${MAX_YEAR}`,
  ).nullable(),
});

export const birthdaySchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    ...birthDateSchema.shape,
    clientId: idSchema.nullable(),
  })
  .refine(({ year, month, day }) => isExists(year ?? LEAP_YEAR, month - 1, day), {
    path: ['day'],
    error: "That month doesn't have this day",
    // An invalid year must not be reported as an invalid day too.
    when: ({ value }) => birthDateSchema.safeParse(value).success,
  });

export type Birthday = z.infer<typeof birthdaySchema>;

/** Adds the editor's rule that depends on the clock. */
export function createBirthdayFormSchema(currentYear: number): typeof birthdaySchema {
  return birthdaySchema.refine(({ year }) => year === null || year <= currentYear, {
    path: ['year'],
    error: "The year can't be in the future",
  });
}

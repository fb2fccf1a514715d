import { isExists } from 'date-fns/isExists';
import { z } from 'zod';

import { MAX_YEAR, MIN_YEAR } from '@/constants/limits';

import { createIntegerSchema, idSchema, nameSchema } from './field.schemas';

const LEAP_YEAR = 2000;

export const birthdaySchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    day: createIntegerSchema(1, 31, 'Enter a day between 1 and 31'),
    month: createIntegerSchema(1, 12, 'Choose a month'),
    year: createIntegerSchema(
      MIN_YEAR,
      MAX_YEAR,
      `Enter a year between ${MIN_YEAR} and ${MAX_YEAR}`,
    ).nullable(),
    clientId: idSchema.nullable(),
  })
  .refine(({ year, month, day }) => isExists(year ?? LEAP_YEAR, month - 1, day), {
    path: ['day'],
    error: "That month doesn't have this day",
  });

export type Birthday = z.infer<typeof birthdaySchema>;

import { z } from 'zod';

import { MAX_INTERVAL_DAYS, MAX_TEXT_LENGTH } from '@/constants/limits';

import {
  colorSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  idSchema,
  localDateSchema,
} from './field.schemas';

export const trackerSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_TEXT_LENGTH.trackerName, 'Enter a name'),
  intervalDays: createIntegerSchema(
    1,
    MAX_INTERVAL_DAYS,
    `Choose between 1 and ${MAX_INTERVAL_DAYS} days`,
  ),
  lastDoneDate: localDateSchema,
  color: colorSchema,
  history: z.array(localDateSchema),
});

export type Tracker = z.infer<typeof trackerSchema>;

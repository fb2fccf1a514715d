import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '@/constants/limits';

import {
  createOptionalTextSchema,
  currencySchema,
  idSchema,
  localDateSchema,
  localMonthSchema,
  mediaUriSchema,
  nameSchema,
  noteSchema,
} from './field.schemas';

export const clientRateSchema = z.object({
  fromDate: localDateSchema,
  amountMinorUnits: z.int().min(0),
  currency: currencySchema,
  unit: z.enum(['hour', 'visit']),
});

const clientPaymentSchema = z.object({ month: localMonthSchema, amountMinorUnits: z.int().min(0) });

export const clientSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phone: createOptionalTextSchema(MAX_TEXT_LENGTH.phone),
  note: noteSchema,
  photoUri: mediaUriSchema.nullable(),
  deviceContactId: z.string().nullable(),
  locationId: idSchema.nullable(),
  rates: z.array(clientRateSchema),
  payments: z.array(clientPaymentSchema),
});

export type ClientRate = z.infer<typeof clientRateSchema>;
export type Client = z.infer<typeof clientSchema>;

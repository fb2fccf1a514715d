import sortBy from 'lodash/sortBy';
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

/** Its product with the longest `durationMin` is still a safe integer. */
export const MAX_RATE_MINOR_UNITS = 9_999_999_999;

export const clientRateSchema = z.object({
  fromDate: localDateSchema,
  amountMinorUnits: z.int().min(0).max(MAX_RATE_MINOR_UNITS),
  currency: currencySchema,
  unit: z.enum(['hour', 'visit']),
});

/** A payment stores no currency, so all the rates that apply in one month must share theirs. */
function hasOneCurrencyPerMonth(rates: ClientRate[]): boolean {
  return sortBy(rates, 'fromDate').every((rate, index, sortedRates) => {
    const previousRate = sortedRates[index - 1] ?? rate;
    return rate.currency === previousRate.currency || rate.fromDate.endsWith('-01');
  });
}

export const clientRatesSchema = z
  .array(clientRateSchema)
  .refine(hasOneCurrencyPerMonth, 'The currency can only change on the 1st of a month');

const clientPaymentSchema = z.object({ month: localMonthSchema, amountMinorUnits: z.int().min(0) });

export const clientSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phone: createOptionalTextSchema(MAX_TEXT_LENGTH.phone),
  note: noteSchema,
  photoUri: mediaUriSchema.nullable(),
  deviceContactId: z.string().nullable(),
  locationId: idSchema.nullable(),
  rates: clientRatesSchema,
  payments: z.array(clientPaymentSchema),
});

export type ClientRate = z.infer<typeof clientRateSchema>;
export type Client = z.infer<typeof clientSchema>;

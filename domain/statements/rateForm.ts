import minBy from 'lodash/minBy';
import { z } from 'zod';

import { type Client, type ClientRate, clientRateSchema } from '@/types/client.types';
import type { LocalDate } from '@/types/date.types';
import type { PlannerData } from '@/types/planner.types';

import { formatPlainAmount } from './money';
import { parseAmount } from './parseAmount';
import { findCommonRate, findRate, findRatesError, omitRate } from './rates';

const rateFieldsSchema = clientRateSchema
  .omit({ amountMinorUnits: true })
  .extend({ amountText: z.string() });

export type RateFormValues = z.infer<typeof rateFieldsSchema>;

/**
 * A rate that follows another keeps its unit and currency, and starts without an amount.
 * A first rate starts as the most common one in the default currency.
 */
export function createRateFormValues(
  { clients, settings }: PlannerData,
  client: Client,
  fromDate: LocalDate,
): RateFormValues {
  const currentRate = findRate(client.rates, fromDate);
  const isPriceChange = currentRate !== undefined && currentRate.fromDate !== fromDate;
  const rate =
    currentRate ??
    minBy(client.rates, 'fromDate') ??
    findCommonRate(clients.values(), settings.currency);
  return {
    fromDate,
    amountText: rate && !isPriceChange ? formatPlainAmount(rate) : '',
    currency: rate?.currency ?? settings.currency,
    unit: rate?.unit ?? 'hour',
  };
}

/** `amountText` must have passed the form's schema. */
export function toClientRate({ amountText, ...fields }: RateFormValues): ClientRate {
  const amount = parseAmount(amountText, fields.currency);
  if ('errorMessage' in amount)
    throw new RangeError(
      `amountText must be an amount in ${fields.currency}, received "${amountText}"`,
    );
  return { ...fields, ...amount };
}

/** Accepts a rate that can replace the client's rate from `previousFromDate`. */
export function createRateFormSchema(
  client: Client,
  previousFromDate: LocalDate,
): z.ZodType<RateFormValues, RateFormValues> {
  const otherRates = omitRate(client.rates, previousFromDate);
  return rateFieldsSchema.superRefine((values, context) => {
    const amount = parseAmount(values.amountText, values.currency);
    if ('errorMessage' in amount) {
      context.addIssue({ code: 'custom', path: ['amountText'], message: amount.errorMessage });
      return;
    }
    const message = findRatesError(client, [...otherRates, toClientRate(values)]);
    if (message) context.addIssue({ code: 'custom', path: ['fromDate'], message });
  });
}

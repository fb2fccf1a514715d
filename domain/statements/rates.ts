import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { type Client, type ClientRate, clientRatesSchema } from '@/types/client.types';
import type { LocalDate, LocalMonth } from '@/types/date.types';
import type { ChangeSet } from '@/types/planner.types';
import { addDays, getMonthRange } from '@/utils/localDate';

import { formatMonth } from './months';

/** Returns the rate that applies on `date`. */
export function findRate(rates: readonly ClientRate[], date: LocalDate): ClientRate | undefined {
  return maxBy(
    rates.filter((rate) => rate.fromDate <= date),
    'fromDate',
  );
}

/** Returns the latest rate in `currency` that the largest number of `clients` share. */
export function findCommonRate(
  clients: Iterable<Client>,
  currency: string,
): ClientRate | undefined {
  const latestRates = [...clients]
    .flatMap(({ rates }) => maxBy(rates, 'fromDate') ?? [])
    .filter((rate) => rate.currency === currency);
  const ratesByPrice = groupBy(latestRates, (rate) => `${rate.amountMinorUnits}/${rate.unit}`);
  return maxBy(Object.values(ratesByPrice), 'length')?.[0];
}

export function findMonthCurrency(
  rates: readonly ClientRate[],
  month: LocalMonth,
): string | undefined {
  return findRate(rates, getMonthRange(month).toDate)?.currency;
}

/** Returns the start of `statementMonth` while it has no rate; otherwise today, or the next free date. */
export function suggestRateDate(
  rates: readonly ClientRate[],
  statementMonth: LocalMonth,
  today: LocalDate,
): LocalDate {
  const { fromDate, toDate } = getMonthRange(statementMonth);
  if (!findRate(rates, toDate)) return fromDate;
  const usedDates = new Set(rates.map((rate) => rate.fromDate));
  let date = today;
  while (usedDates.has(date)) date = addDays(date, 1);
  return date;
}

/** A rate is identified by its `fromDate`. */
export function omitRate(rates: readonly ClientRate[], fromDate: LocalDate): ClientRate[] {
  return rates.filter((rate) => rate.fromDate !== fromDate);
}

/** Returns the message that explains why `client` cannot have `nextRates`, if there is a reason. */
export function findRatesError(client: Client, nextRates: ClientRate[]): string | undefined {
  if (new Set(nextRates.map((rate) => rate.fromDate)).size < nextRates.length)
    return 'Another rate already starts on this date';

  for (const { month } of client.payments) {
    const paidCurrency = findMonthCurrency(client.rates, month);
    if (paidCurrency && paidCurrency !== findMonthCurrency(nextRates, month))
      return `${formatMonth(month)} was paid at a rate in ${paidCurrency}. Mark it unpaid first.`;
  }
  return clientRatesSchema.safeParse(nextRates).error?.issues[0]?.message;
}

/** Replaces any rate that starts on `previousFromDate`, and makes the currency the default. */
export function saveRate(client: Client, previousFromDate: LocalDate, rate: ClientRate): ChangeSet {
  const rates = sortBy([...omitRate(client.rates, previousFromDate), rate], 'fromDate');
  return { clients: { put: [{ ...client, rates }] }, settings: { currency: rate.currency } };
}

export function deleteRate(client: Client, fromDate: LocalDate): ChangeSet {
  return { clients: { put: [{ ...client, rates: omitRate(client.rates, fromDate) }] } };
}

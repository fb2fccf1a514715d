import type { Client, ClientRate } from '@/types/client.types';
import type { LocalDate } from '@/types/date.types';
import { formatDate, formatDateRange } from '@/utils/dateFormat';
import { addDays } from '@/utils/localDate';

import { formatShortMoney } from './money';
import { findRate } from './rates';

const UNIT_TEXTS = { hour: 'an hour', visit: 'a visit' } as const;

export function formatRate(rate: ClientRate): string {
  return `${formatShortMoney(rate)} ${UNIT_TEXTS[rate.unit]}`;
}

/** Returns, for example, "$40 an hour", or null without a rate on `date`. */
export function formatCurrentRate(client: Client, date: LocalDate): string | null {
  const rate = findRate(client.rates, date);
  return rate ? formatRate(rate) : null;
}

/** Returns "From 1 Mar 2027" for the last of `rates`, and a date range for an earlier one. */
export function formatRatePeriod({ fromDate }: ClientRate, rates: readonly ClientRate[]): string {
  const [nextFromDate] = rates
    .map((rate) => rate.fromDate)
    .filter((date) => date > fromDate)
    .sort();
  if (!nextFromDate) return `From ${formatDate(fromDate, 'shortDayMonthYear')}`;
  return formatDateRange(fromDate, addDays(nextFromDate, -1));
}

import { memoizeByValue } from '@/utils/memoize';

export interface Money {
  amountMinorUnits: number;
  currency: string;
}

// The minor units of ISO 4217. `Intl` varies by system version, and stored amounts must not.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

function createMoneyFormat(currency: string, decimalCount: number): Intl.NumberFormat {
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

const getDecimalFormat = memoizeByValue((currency: string) =>
  createMoneyFormat(currency, getDecimalCount(currency)),
);
const getIntegerFormat = memoizeByValue((currency: string) => createMoneyFormat(currency, 0));

function toMajorUnits({ amountMinorUnits, currency }: Money): number {
  return amountMinorUnits / 10 ** getDecimalCount(currency);
}

/** Returns, for example, "$1,420.00" or "¥5,000". */
export function formatMoney(money: Money): string {
  return getDecimalFormat(money.currency).format(toMajorUnits(money));
}

/** Omits the decimals of a whole amount: "$40", but "$40.50". */
export function formatShortMoney(money: Money): string {
  const majorUnits = toMajorUnits(money);
  if (!Number.isInteger(majorUnits)) return formatMoney(money);
  return getIntegerFormat(money.currency).format(majorUnits);
}

/** Returns, for example, "1420.00": no symbol and no grouping. */
export function formatPlainAmount(money: Money): string {
  return toMajorUnits(money).toFixed(getDecimalCount(money.currency));
}

/** Returns one total per currency, ordered by currency code. */
export function sumByCurrency(amounts: readonly Money[]): Money[] {
  const currencies = [...new Set(amounts.map(({ currency }) => currency))].sort();
  return currencies.map((currency) => ({
    currency,
    amountMinorUnits: amounts
      .filter((amount) => amount.currency === currency)
      .reduce((sum, amount) => sum + amount.amountMinorUnits, 0),
  }));
}

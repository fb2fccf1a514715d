import { MAX_RATE_MINOR_UNITS } from '@/types/client.types';

import { formatMoney, getDecimalCount } from './money';

type AmountResult = { amountMinorUnits: number } | { errorMessage: string };

const DECIMAL_PATTERN = /^(\d*)[.,]?(\d*)$/;
/** Matches "1,200", "1.200" and "1 200,50". */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,' ]\d{3})+([.,]\d*)?$/;
/** The app's own notation for a currency with three decimals. */
const THREE_DECIMALS_PATTERN = /^\d+\.\d{3}$/;

/** Accepts a point or a comma as the decimal separator, and rejects what could be digit grouping. */
export function parseAmount(typedText: string, currency: string): AmountResult {
  const text = typedText.normalize('NFKC').trim();
  const decimalCount = getDecimalCount(currency);

  const isOwnNotation = decimalCount === 3 && THREE_DECIMALS_PATTERN.test(text);
  if (GROUPED_PATTERN.test(text) && !isOwnNotation) {
    const examples = decimalCount === 0 ? '1200' : '1200 or 1.20';
    return { errorMessage: `Write it without a thousands separator, like ${examples}` };
  }

  const [, integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return { errorMessage: `Enter an amount, like ${decimalCount === 0 ? '4000' : '40 or 40.50'}` };
  }
  if (fractionDigits.length > decimalCount) {
    return {
      errorMessage:
        decimalCount === 0
          ? `Enter a whole amount: ${currency} has no decimals`
          : `Use at most ${decimalCount} decimals`,
    };
  }

  const amountMinorUnits = Number(integerDigits + fractionDigits.padEnd(decimalCount, '0'));
  if (amountMinorUnits > MAX_RATE_MINOR_UNITS) {
    const maxText = formatMoney({ amountMinorUnits: MAX_RATE_MINOR_UNITS, currency });
    return { errorMessage: `Enter at most ${maxText}` };
  }
  return { amountMinorUnits };
}

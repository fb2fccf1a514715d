import fc from 'fast-check';

import { formatPlainAmount } from '@/domain/statements/money';
import { parseAmount } from '@/domain/statements/parseAmount';
import { MAX_RATE_MINOR_UNITS } from '@/types/client.types';

it.each([
  ['40', 'USD', 4000],
  ['40.5', 'USD', 4050],
  ['40,50', 'EUR', 4050],
  [' 19.99 ', 'USD', 1999],
  ['.5', 'USD', 50],
  ['0', 'USD', 0],
  ['５０００', 'JPY', 5000],
  ['12.500', 'KWD', 12_500],
  ['0,750', 'KWD', 750],
])('parses %j in %s as %i minor units', (text, currency, amountMinorUnits) => {
  expect(parseAmount(text, currency)).toEqual({ amountMinorUnits });
});

it.each([
  ['1,200', 'USD'],
  ['1.200', 'EUR'],
  ['1 200,50', 'EUR'],
  ['12,500', 'KWD'],
])('does not guess the separator of %j in %s', (text, currency) => {
  expect(parseAmount(text, currency)).toEqual({
    errorMessage: 'Write it without a thousands separator, like 1200 or 1.20',
  });
});

it.each(['', '.', '-5', '1e3', '$40', '4.0.0', 'forty'])('rejects %j', (text) => {
  expect(parseAmount(text, 'USD')).toEqual({ errorMessage: 'Enter an amount, like 40 or 40.50' });
});

it.each([
  ['40.5', 'JPY', 'Enter a whole amount: JPY has no decimals'],
  ['0.125', 'USD', 'Use at most 2 decimals'],
  ['100000000', 'USD', 'Enter at most $99,999,999.99'],
])('names the limit that %j in %s exceeds', (text, currency, errorMessage) => {
  expect(parseAmount(text, currency)).toEqual({ errorMessage });
});

it('parses every formatted amount back to itself', () => {
  const moneyArbitrary = fc.record({
    amountMinorUnits: fc.integer({ min: 0, max: MAX_RATE_MINOR_UNITS }),
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  });

  fc.assert(
    fc.property(moneyArbitrary, (money) => {
      expect(parseAmount(formatPlainAmount(money), money.currency)).toEqual({
        amountMinorUnits: money.amountMinorUnits,
      });
    }),
    { seed: 1 },
  );
});

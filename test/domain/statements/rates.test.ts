import { findRatesError, saveRate, suggestRateDate } from '@/domain/statements/rates';
import { formatCurrentRate, formatRatePeriod } from '@/domain/statements/rateText';
import { createRate, createRatedClient } from '@/test/support/statements';

const januaryRate = createRate();
const marchRate = createRate({ fromDate: '2027-03-10', amountMinorUnits: 4550, unit: 'visit' });
const maya = createRatedClient();

describe('saveRate', () => {
  it('keeps the earlier rate beside a new one', () => {
    expect(saveRate(maya, '2027-03-10', marchRate).clients?.put?.[0]?.rates).toEqual([
      januaryRate,
      marchRate,
    ]);
  });

  it('replaces an edited rate, also when its date changes', () => {
    expect(saveRate(maya, '2027-01-01', marchRate).clients?.put?.[0]?.rates).toEqual([marchRate]);
  });
});

describe('findRatesError', () => {
  it.each([
    ['2027-03-01', undefined],
    ['2027-03-10', 'The currency can only change on the 1st of a month'],
    ['2027-01-01', 'Another rate already starts on this date'],
  ])('answers a second currency from %s with %j', (fromDate, expectedMessage) => {
    expect(findRatesError(maya, [januaryRate, createRate({ fromDate, currency: 'EUR' })])).toBe(
      expectedMessage,
    );
  });

  it.each([
    ['change', [createRate({ currency: 'JPY' })]],
    ['remove', []],
  ])('refuses to %s the currency of a paid month', (_name, nextRates) => {
    const client = createRatedClient({ payments: [{ month: '2027-02', amountMinorUnits: 4000 }] });

    expect(findRatesError(client, nextRates)).toBe(
      'February 2027 was paid at a rate in USD. Mark it unpaid first.',
    );
  });
});

it.each([
  ['a first rate', [], '2027-02-01'],
  ['a later rate', [januaryRate], '2027-03-10'],
  ['a rate for a month before the first rate', [marchRate], '2027-02-01'],
  ['a rate after one that starts today', [januaryRate, marchRate], '2027-03-11'],
])('suggests a start date for %s', (_name, rates, expectedDate) => {
  expect(suggestRateDate(rates, '2027-02', '2027-03-10')).toBe(expectedDate);
});

it.each([
  ['2026-12-31', null],
  ['2027-03-09', '$40 an hour'],
  ['2027-03-10', '$45.50 a visit'],
])('formats the rate on %s as %j', (date, expectedText) => {
  expect(formatCurrentRate(createRatedClient({ rates: [januaryRate, marchRate] }), date)).toBe(
    expectedText,
  );
});

it('ends the period of a rate on the day before the next one', () => {
  const rates = [januaryRate, marchRate];

  expect(rates.map((rate) => formatRatePeriod(rate, rates))).toEqual([
    '1 Jan – 9 Mar 2027',
    'From 10 Mar 2027',
  ]);
});

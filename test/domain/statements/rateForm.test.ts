import { createClientFixture } from '@/dev/data/recordFixtures';
import { createRateFormValues } from '@/domain/statements/rateForm';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { createRate, createRatedClient } from '@/test/support/statements';

const visitRate = createRate({ amountMinorUnits: 2500, unit: 'visit' });

/** Each of `otherRates` belongs to another client. */
function getInitialValues(rates, otherRates = []) {
  const client = createRatedClient({ rates });
  const otherClients = otherRates.map((rate) => createClientFixture({ rates: [rate] }));
  return createRateFormValues(
    createTestPlanner({ clients: [client, ...otherClients] }),
    client,
    '2027-03-01',
  );
}

it('suggests the most common rate as a first rate', () => {
  expect(getInitialValues([], [createRate(), visitRate, visitRate])).toMatchObject({
    amountText: '25.00',
    unit: 'visit',
  });
});

it('suggests no rate that is not in the default currency', () => {
  expect(getInitialValues([], [createRate({ currency: 'JPY' })])).toMatchObject({
    amountText: '',
    currency: 'USD',
  });
});

it("suggests the client's earliest rate for a date before it", () => {
  const aprilRate = createRate({ fromDate: '2027-04-01', currency: 'EUR' });

  expect(getInitialValues([aprilRate], [visitRate])).toMatchObject({
    amountText: '40.00',
    currency: 'EUR',
  });
});

it('keeps the unit and suggests no amount for a price change', () => {
  expect(getInitialValues([visitRate])).toMatchObject({ amountText: '', unit: 'visit' });
});

it('returns the amount of the rate that starts on the date', () => {
  expect(getInitialValues([createRate({ fromDate: '2027-03-01' })]).amountText).toBe('40.00');
});

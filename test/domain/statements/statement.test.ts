import { createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { getDefaultStatementMonth } from '@/domain/statements/statement';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import {
  createRate,
  createRatedClient,
  createVisit,
  getTestStatement,
} from '@/test/support/statements';

const maya = createRatedClient();

function getTotals(client, records, month?) {
  const { visitCount, billableMin, balance } = getTestStatement(client, records, month);
  return { visitCount, billableMin, amount: balance?.total.amountMinorUnits };
}

describe('totals', () => {
  it('counts weekly occurrences without the skipped one, and the edited one once', () => {
    const rule = createWeeklyRuleFixture({
      clientIds: ['maya'],
      startDate: '2027-01-04',
      skippedDates: ['2027-02-08', '2027-02-15'],
    });
    const editedOccurrence = createVisit('2027-02-16T09:00', {
      durationMin: 90,
      weeklyRuleId: rule.id,
      occurrenceDate: '2027-02-15',
    });

    // 1 and 22 February at $40, and 16 February at $60.
    expect(getTotals(maya, { weeklyRules: [rule], events: [editedOccurrence] })).toEqual({
      visitCount: 3,
      billableMin: 210,
      amount: 14_000,
    });
  });

  it('applies a rate change in mid-month from its date', () => {
    const client = createRatedClient({
      rates: [createRate({ fromDate: '2027-02-15', amountMinorUnits: 4550 }), createRate()],
    });
    const events = [
      createVisit('2027-02-14T23:30'),
      createVisit('2027-02-15T00:30'),
      createVisit('2027-02-20T10:00'),
    ];

    // $40 + 2 × $45.50
    expect(getTotals(client, { events }).amount).toBe(13_100);
  });

  it('charges nothing for a visit before the first rate', () => {
    const client = createRatedClient({ rates: [createRate({ fromDate: '2027-02-15' })] });
    const events = [createVisit('2027-02-10T10:00'), createVisit('2027-02-20T10:00')];

    expect(getTotals(client, { events })).toEqual({
      visitCount: 2,
      billableMin: 120,
      amount: 4000,
    });
  });

  it('charges each client of a group visit their own rate', () => {
    const omar = createRatedClient({
      id: 'omar',
      rates: [createRate({ amountMinorUnits: 2500, unit: 'visit' })],
    });
    const events = [
      createVisit('2027-02-10T10:00', { durationMin: 90, clientIds: ['maya', 'omar'] }),
    ];

    expect([maya, omar].map((client) => getTotals(client, { events }).amount)).toEqual([
      6000, 2500,
    ]);
  });

  it('counts a visit across the month end once, in the month of its start', () => {
    const events = [createVisit('2027-01-31T23:00', { durationMin: 120 })];

    expect(
      ['2027-01', '2027-02'].map((month) => getTotals(maya, { events }, month).amount),
    ).toEqual([8000, 0]);
  });

  it.each([
    ['USD', 4000, 3333],
    ['USD', 3500, 2917],
    ['JPY', 5000, 4167],
  ])(
    'rounds 50 minutes in %s at %i minor units an hour to %i',
    (currency, amountMinorUnits, expectedAmount) => {
      const client = createRatedClient({ rates: [createRate({ currency, amountMinorUnits })] });

      expect(
        getTotals(client, { events: [createVisit('2027-02-10T10:00', { durationMin: 50 })] })
          .amount,
      ).toBe(expectedAmount);
    },
  );

  it('does not count a cancelled visit', () => {
    expect(
      getTotals(maya, { events: [createVisit('2027-02-10T10:00', { status: 'cancelled' })] }),
    ).toEqual({ visitCount: 0, billableMin: 0, amount: 0 });
  });

  it('charges a no-show', () => {
    expect(
      getTotals(maya, { events: [createVisit('2027-02-10T10:00', { status: 'noShow' })] }).amount,
    ).toBe(4000);
  });

  it.each([
    ['hour', 0],
    ['visit', 4000],
  ] as const)(
    'counts an all-day event as a visit without hours at a rate per %s',
    (unit, amount) => {
      const client = createRatedClient({ rates: [createRate({ unit })] });
      const events = [createVisit('2027-02-10T00:00', { allDay: true, durationMin: 2880 })];

      expect(getTotals(client, { events })).toEqual({ visitCount: 1, billableMin: 0, amount });
    },
  );

  it('omits visits that have not started', () => {
    const events = [createVisit('2027-03-10T09:00'), createVisit('2027-03-10T10:00')];

    expect(getTotals(maya, { events }, '2027-03').visitCount).toBe(1);
  });

  it('has no balance without a rate', () => {
    expect(
      getTestStatement(createRatedClient({ rates: [] }), {
        events: [createVisit('2027-02-10T10:00')],
      }),
    ).toMatchObject({ visitCount: 1, billableMin: 60, balance: null });
  });
});

describe('payments', () => {
  const events = [createVisit('2027-02-10T10:00')];
  const createPayingClient = (month, amountMinorUnits) =>
    createRatedClient({ payments: [{ month, amountMinorUnits }] });

  it.each([
    ['2027-01', 4000, 'unpaid', 4000, 0],
    ['2027-02', 2500, 'partlyPaid', 1500, 0],
    ['2027-02', 4000, 'paid', 0, 0],
    ['2027-02', 5000, 'overpaid', 0, 1000],
  ])('a payment for %s of %i leaves February %s', (month, paid, status, due, credit) => {
    expect(getTestStatement(createPayingClient(month, paid), { events }).balance).toMatchObject({
      status,
      due: { amountMinorUnits: due },
      credit: { amountMinorUnits: credit },
    });
  });

  it.each([
    [2500, '2027-02'],
    [4000, '2027-03'],
  ])('with %i of 4000 paid for February, the default month is %s', (paid, expectedMonth) => {
    const client = createPayingClient('2027-02', paid);

    expect(
      getDefaultStatementMonth(createTestPlanner({ events }), client, '2027-03-10T09:41'),
    ).toBe(expectedMonth);
  });
});

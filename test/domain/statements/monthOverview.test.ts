import { createTemplateFixture, createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { getMonthOverview } from '@/domain/statements/monthOverview';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { createRate, createRatedClient, createVisit } from '@/test/support/statements';

function getMarchOverview(records) {
  return getMonthOverview(createTestPlanner(records), '2027-03', '2027-03-10T09:41');
}

describe('hours by template', () => {
  it('sums events and occurrences, longest first', () => {
    const gym = createTemplateFixture();
    const { templateHours } = getMarchOverview({
      templates: [gym],
      weeklyRules: [createWeeklyRuleFixture({ templateId: gym.id })],
      events: [
        createVisit('2027-03-01T07:00'),
        createVisit('2027-03-02T10:00', { templateId: gym.id, durationMin: 30 }),
      ],
    });

    // Five Mondays of one hour, two of them past, and 30 minutes on 2 March.
    expect(templateHours).toEqual([
      { template: gym, totalMin: 330, pastMin: 150 },
      { template: null, totalMin: 60, pastMin: 60 },
    ]);
  });

  it.each([{ status: 'cancelled' }, { allDay: true, durationMin: 1440 }])(
    'omits an event with %j',
    (fields) => {
      expect(
        getMarchOverview({ events: [createVisit('2027-03-02T00:00', fields)] }).templateHours,
      ).toEqual([]);
    },
  );
});

describe('totals by client', () => {
  const overview = getMarchOverview({
    clients: [
      createRatedClient({
        id: 'ada',
        name: 'Ada',
        payments: [{ month: '2027-03', amountMinorUnits: 4000 }],
      }),
      createRatedClient({
        id: 'yuki',
        name: 'Yuki',
        rates: [createRate({ currency: 'JPY', amountMinorUnits: 5000 })],
      }),
      createRatedClient({ id: 'maya', name: 'Maya' }),
      createRatedClient({ id: 'absent', name: 'Without visits' }),
    ],
    events: [createVisit('2027-03-02T10:00', { clientIds: ['yuki', 'ada', 'maya'] })],
  });

  it('lists the clients with visits, unpaid ones first', () => {
    expect(overview.statements.map(({ client }) => client.name)).toEqual(['Maya', 'Yuki', 'Ada']);
  });

  it('never adds different currencies', () => {
    expect(overview.chargedTotals).toEqual([
      { currency: 'JPY', amountMinorUnits: 5000 },
      { currency: 'USD', amountMinorUnits: 8000 },
    ]);
  });

  it('subtracts payments from what is due', () => {
    expect(overview.dueTotals).toContainEqual({ currency: 'USD', amountMinorUnits: 4000 });
  });
});

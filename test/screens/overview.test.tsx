import { screen } from '@testing-library/react-native';

import { createTemplateFixture } from '@/dev/data/recordFixtures';
import { listVisibleDates } from '@/test/support/calendar';
import { openMenuSection, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createRate, createRatedClient, createVisit } from '@/test/support/statements';

beforeEach(async () => {
  await renderApp({
    records: {
      templates: [createTemplateFixture({ id: 'maths', name: 'Maths' })],
      clients: [
        createRatedClient(),
        createRatedClient({
          id: 'omar',
          name: 'Omar Reed',
          rates: [createRate({ currency: 'EUR', amountMinorUnits: 3000 })],
        }),
      ],
      events: [
        createVisit('2027-01-05T09:00', { durationMin: 120 }),
        createVisit('2027-03-08T09:00', { templateId: 'maths', clientIds: ['maya', 'omar'] }),
        createVisit('2027-03-22T09:00', { templateId: 'maths', durationMin: 90 }),
      ],
    },
  });
  await openMenuSection('Monthly overview');
});

it("shows a template's past and planned hours", () => {
  expect(screen.getByLabelText('Maths: 1 h of 2 h 30 min')).toBeOnTheScreen();
});

it('shows one total per currency', () => {
  expect(screen.getByLabelText('Charged: €30.00 and $40.00')).toBeOnTheScreen();
});

it("opens a client's statement on the shown month", async () => {
  await pressButton('Previous month');
  await pressButton('Previous month');
  await pressButton('Maya Lind, 1 visit · 2 h, $80.00, Unpaid');
  await pressButton('Mark paid');

  expect(screen.getByText('January 2027 marked paid')).toBeOnTheScreen();
});

it('counts one unpaid client fewer after a payment', async () => {
  await pressButton(/^Maya Lind, /);
  await pressButton('Mark paid');
  await pressButton('Back');

  expect(screen.getByText('Clients · 1 unpaid')).toBeOnTheScreen();
});

it('leads from an empty month to that month in the calendar', async () => {
  await pressButton('Next month');
  await pressButton('Open calendar');

  expect(listVisibleDates()).toContain('2027-04-01');
});

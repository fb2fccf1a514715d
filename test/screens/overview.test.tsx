import { screen } from '@testing-library/react-native';

import { createTemplateFixture } from '@/dev/data/recordFixtures';
import { listVisibleDates } from '@/test/support/calendar';
import { longPressButton, openMenuSection, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createRate, createRatedClient, createVisit } from '@/test/support/statements';

let services;

beforeEach(async () => {
  services = await renderApp({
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
        createVisit('2027-02-02T09:00', { clientIds: ['omar'] }),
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

  expect(screen.getByText('Maya Lind · January 2027 marked paid')).toBeOnTheScreen();
});

it('shows that statement above the upcoming events', async () => {
  await pressButton(/^Maya Lind, /);

  expect(screen.getAllByRole('heading', { name: /^(Statement|Upcoming)$/ })[0]).toHaveTextContent(
    'Statement',
  );
});

it('counts one unpaid client fewer after a payment', async () => {
  await pressButton(/^Maya Lind, /);
  await pressButton('Mark paid');
  await pressButton('Back');

  expect(screen.getByText('Clients · 1 unpaid')).toBeOnTheScreen();
});

it('marks a client paid from the row', async () => {
  await longPressButton(/^Maya Lind, /);
  await pressButton('Mark paid');

  expect(screen.getByLabelText('Maya Lind, 1 visit · 1 h, $40.00, Paid')).toBeOnTheScreen();
});

it("shares a client's statement from the row", async () => {
  await longPressButton(/^Maya Lind, /);
  await pressButton('Share');
  await pressButton(/^As text/);

  expect(services.fileSharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Statement for Maya Lind\nMarch 2027'),
  );
});

it('leads to last month while it has an amount due', async () => {
  await pressButton('Due from last month, 1 client · €30.00');

  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

it('does not mention last month once it is paid', async () => {
  await pressButton('Previous month');
  await longPressButton(/^Omar Reed, /);
  await pressButton('Mark paid');
  await pressButton('Next month');

  expect(screen.queryByText('Due from last month')).toBeNull();
});

it('leads from an empty month to that month in the calendar', async () => {
  await pressButton('Next month');
  await pressButton('Open calendar');

  expect(listVisibleDates()).toContain('2027-04-01');
});

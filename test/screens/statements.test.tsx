import { screen } from '@testing-library/react-native';

import {
  openTab,
  pickDateTime,
  pressButton,
  pressRadio,
  typeText,
} from '@/test/support/interactions';
import { renderApp, setAppState } from '@/test/support/renderApp';
import { createRatedClient, createVisit } from '@/test/support/statements';

const FEBRUARY_PAYMENT = { month: '2027-02', amountMinorUnits: 10_000 };
const events = [
  createVisit('2027-02-01T09:00', { durationMin: 90 }),
  createVisit('2027-02-15T09:00'),
  createVisit('2027-03-08T09:00'),
  createVisit('2027-03-11T09:00', { durationMin: 30 }),
];

/** Takes two touches from the Calendar tab. */
async function openClient(clientFields = {}) {
  const services = await renderApp({
    records: { clients: [createRatedClient(clientFields)], events },
  });
  await openTab('Clients');
  await pressButton(/^Maya Lind, /);
  return services;
}

describe('the statement', () => {
  it('opens on last month while that is unpaid', async () => {
    await openClient();

    expect(screen.getByText('$100.00')).toBeOnTheScreen();
  });

  it('shows visits and no amount without a rate', async () => {
    await openClient({ rates: [] });

    expect(screen.getByText('1 visit')).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
  });

  it('stores the amount on Mark paid', async () => {
    const { repository } = await openClient();
    await pressButton('Mark paid');

    expect(repository.records.clients[0].payments).toEqual([FEBRUARY_PAYMENT]);
  });

  it('shows a visit after the payment as still due', async () => {
    await openClient();
    await pressButton('Next month');
    await pressButton('Mark paid');

    jest.setSystemTime(new Date('2027-03-12T12:00'));
    await setAppState('active');

    expect(screen.getByText('$40.00 paid · $20.00 still due')).toBeOnTheScreen();
  });

  it('removes the payment on Mark unpaid', async () => {
    const { repository } = await openClient({ payments: [FEBRUARY_PAYMENT] });
    await pressButton('Previous month');
    await pressButton('Mark unpaid');
    await pressButton('Remove payment');

    expect(repository.records.clients[0].payments).toEqual([]);
  });

  it('drops the charge of a visit that is cancelled from its list', async () => {
    await openClient();
    await pressButton('Show visits');
    await pressButton(/^Mon 15 Feb, 9:00/);
    await pressButton('More');
    await pressButton('Mark as cancelled');

    expect(screen.getByText('1 visit · 1 h 30 min · 1 cancelled')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it("takes 5 touches from the Calendar tab for last month's statement, even when it is paid", async () => {
    const { fileSharing } = await openClient({ payments: [FEBRUARY_PAYMENT] });
    await pressButton('Previous month');
    await pressButton('Share');
    await pressButton(/^As text/);

    expect(fileSharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Statement for Maya Lind\nFebruary 2027'),
    );
  });

  it('shares a CSV file', async () => {
    const { fileSharing } = await openClient();
    await pressButton('Share');
    await pressButton(/^As a CSV file/);

    expect(fileSharing.shareTextFile).toHaveBeenCalledWith({
      fileName: 'statement-maya-lind-2027-02.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('Total,,,,,150,,,100.00,USD'),
    });
  });

  it('reports a failure', async () => {
    const { fileSharing } = await openClient();
    fileSharing.shareText.mockRejectedValueOnce(new Error('No activity found'));
    await pressButton('Share');
    await pressButton(/^As text/);

    expect(screen.getByText("Couldn't share the statement")).toBeOnTheScreen();
  });
});

describe('the rate editor', () => {
  async function addEuroRate() {
    const services = await openClient({ rates: [] });
    await pressButton('Add a rate');
    await typeText('Amount', '40,50');
    await pressRadio('Per visit');
    await pressButton('Currency, USD');
    await typeText('Search currencies', 'euro');
    await pressRadio('Euro, EUR');
    await pressButton('Save rate');
    return services.repository.records;
  }

  it('stores a first rate from the start of the shown month', async () => {
    const { clients } = await addEuroRate();

    expect(clients[0].rates).toEqual([
      { fromDate: '2027-03-01', amountMinorUnits: 4050, currency: 'EUR', unit: 'visit' },
    ]);
  });

  it('makes the currency the default for new rates', async () => {
    expect((await addEuroRate()).settings.currency).toBe('EUR');
  });

  it('applies a new rate from the chosen date', async () => {
    const services = await openClient();
    await pressButton('New rate');
    await typeText('Amount', '55');
    await pickDateTime(services, /^From, /, '2027-02-10');
    await pressButton('Save rate');

    expect(screen.getByText('$115.00')).toBeOnTheScreen();
  });

  it('rejects an ambiguous amount', async () => {
    await openClient();
    await pressButton('New rate');
    await typeText('Amount', '1,200');
    await pressButton('Save rate');

    expect(screen.getByText(/^Write it without a thousands separator/)).toBeOnTheScreen();
  });

  it('deletes a rate after a confirmation', async () => {
    const { repository } = await openClient();
    await pressButton(/^\$40 an hour/);
    await pressButton('Delete rate');
    await pressButton('Delete rate');

    expect(repository.records.clients[0].rates).toEqual([]);
  });

  it('refuses to delete the only rate of a paid month', async () => {
    await openClient({ payments: [FEBRUARY_PAYMENT] });
    await pressButton(/^\$40 an hour/);
    await pressButton('Delete rate');

    expect(screen.getByText(/^February 2027 was paid/)).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { listBlockLabels } from '@/test/support/calendar';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { createRatedClient, createVisit } from '@/test/support/statements';

describe('visit status', () => {
  async function openMoreActions(records) {
    const services = await renderApp({ records: { clients: [createRatedClient()], ...records } });
    await pressButton(/, Mon 8 Mar · /);
    await pressButton('More');
    return services;
  }

  it('stores the occurrence that is marked as a no-show', async () => {
    const { repository } = await openMoreActions({
      weeklyRules: [createWeeklyRuleFixture({ clientIds: ['maya'] })],
    });
    await pressButton('Mark as no-show');

    expect(repository.records).toMatchObject({
      events: [{ status: 'noShow', occurrenceDate: '2027-03-08' }],
      weeklyRules: [{ skippedDates: ['2027-03-08'] }],
    });
  });

  it.each([
    ['cancelled', "Cancelled, so it isn't charged"],
    ['noShow', 'No-show, charged as usual'],
  ])('explains the status %s in the event detail', async (status, expectedText) => {
    await openMoreActions({ events: [createVisit('2027-03-08T09:00', { status })] });
    await pressButton('Close');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the client in the toast', async () => {
    await openMoreActions({ events: [createVisit('2027-03-08T09:00')] });
    await pressButton('Mark as cancelled');

    expect(screen.getByText('Maya Lind · Maths marked as cancelled')).toBeOnTheScreen();
  });

  it('restores a cancelled visit', async () => {
    await openMoreActions({ events: [createVisit('2027-03-08T09:00', { status: 'cancelled' })] });
    await pressButton('Mark as scheduled');

    expect(listBlockLabels('2027-03-08')).toEqual(['Maya Lind · Maths, Mon 8 Mar · 9:00 – 10:00']);
  });

  it('is not offered for an event without clients', async () => {
    await openMoreActions({ events: [createVisit('2027-03-08T09:00', { clientIds: [] })] });

    expect(screen.queryByText(/^Mark as/)).not.toBeOnTheScreen();
  });
});

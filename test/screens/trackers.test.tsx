import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { createTrackerFixture } from '@/dev/data/recordFixtures';
import {
  longPressButton,
  openMenuSection,
  pickDateTime,
  pressButton,
  pressElement,
  pressRadio,
  typeText,
} from '@/test/support/interactions';
import { advanceTime, DEFAULT_NOW, renderApp } from '@/test/support/renderApp';

const FILTER = createTrackerFixture({
  name: 'Filter',
  intervalDays: 30,
  lastDoneDate: '2027-02-06',
  history: ['2027-01-05', '2027-02-06'],
});
const PLANTS = createTrackerFixture({
  name: 'Plants',
  intervalDays: 4,
  lastDoneDate: '2027-03-06',
});
const RECORDS = { trackers: [PLANTS, FILTER] };

async function openTrackers(now = DEFAULT_NOW) {
  const services = await renderApp({ records: RECORDS, now });
  await openMenuSection('Trackers');
  return services;
}

function listRowLabels() {
  return screen.queryAllByLabelText(/, Every /).map((row) => row.props.accessibilityLabel);
}

/** FlashList moves a row by its position, not within the element tree. */
function listRowNames() {
  return screen.UNSAFE_getByType(FlashList).props.data.map(({ name }) => name);
}

function findStoredFilter({ repository }) {
  return repository.records.trackers.find(({ id }) => id === FILTER.id);
}

describe('the tracker list', () => {
  it('prompts for the first tracker', async () => {
    await renderApp();
    await openMenuSection('Trackers');

    expect(screen.getByText('Create your first tracker')).toBeOnTheScreen();
  });

  it('lists trackers by due date, with badges', async () => {
    await openTrackers();

    expect(listRowLabels()).toEqual([
      'Filter, Every 30 days · due 8 Mar, 2 days overdue',
      'Plants, Every 4 days · due 10 Mar, Due today',
    ]);
  });

  it('counts a tracker as overdue from midnight on', async () => {
    await openTrackers('2027-03-10T23:59:59');

    await advanceTime(1000);

    expect(screen.getByText('2 trackers · 2 overdue')).toBeOnTheScreen();
  });
});

describe('Done today', () => {
  it('adds one history entry for two presses', async () => {
    const services = await openTrackers();
    const button = screen.getByLabelText('Done today, Filter');

    await pressElement(button);
    await pressElement(button);

    expect(findStoredFilter(services).history).toEqual(['2027-01-05', '2027-02-06', '2027-03-10']);
  });

  it('is reverted by Undo, also after a second press', async () => {
    const services = await openTrackers();
    await pressButton('Done today, Filter');
    await pressButton('Done, Filter');

    await pressButton('Undo');

    expect(findStoredFilter(services)).toEqual(FILTER);
  });

  it('does not move another tracker under the finger', async () => {
    await openTrackers();

    await pressButton('Done today, Filter');

    expect(listRowNames()).toEqual(['Filter', 'Plants']);
  });

  it('sorts the list after a delay', async () => {
    await openTrackers();

    await pressButton('Done today, Filter');
    await advanceTime(1200);

    expect(listRowNames()).toEqual(['Plants', 'Filter']);
  });
});

describe('the history', () => {
  async function openHistory() {
    const services = await openTrackers();
    await pressButton('History, Filter');
    return services;
  }

  it('shows the days between completions', async () => {
    await openHistory();

    expect(screen.getByText('After 32 days')).toBeOnTheScreen();
  });

  it('restarts the cycle on an earlier date', async () => {
    const services = await openHistory();

    await pickDateTime(services, 'Add an earlier date', '2027-03-07');

    expect(findStoredFilter(services).lastDoneDate).toBe('2027-03-07');
  });

  it.each([
    ['2027-03-11', 'Choose today or an earlier date'],
    ['2027-02-06', 'That day is already in the history'],
    ['1899-12-31', 'Choose a date between 1900 and 2199'],
  ])('refuses %s with "%s"', async (date, expectedMessage) => {
    const services = await openHistory();

    await pickDateTime(services, 'Add an earlier date', date);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('removes an entry', async () => {
    const services = await openHistory();

    await pressButton('Remove Sat 6 Feb 2027');

    expect(findStoredFilter(services).history).toEqual(['2027-01-05']);
  });
});

describe('the tracker editor', () => {
  async function openEditor() {
    const services = await openTrackers();
    await pressButton(/^Filter, /);
    return services;
  }

  it('previews the next due date', async () => {
    await openEditor();

    await pressRadio('Every 90 days');

    expect(screen.getByText('Fri 7 May 2027')).toBeOnTheScreen();
  });

  it('keeps the history of an edited tracker', async () => {
    const services = await openEditor();

    await typeText('Name', 'Water filter');
    await pressButton('Save tracker');

    expect(findStoredFilter(services)).toEqual({ ...FILTER, name: 'Water filter' });
  });

  it.each(['', '0', '366', '1.5', '99999999999'])('rejects the interval "%s"', async (text) => {
    await openEditor();

    await typeText('Interval in days', text);
    await pressButton('Save tracker');

    expect(screen.getByText('Choose between 1 and 365 days')).toBeOnTheScreen();
  });

  it('deletes the tracker after a confirmation', async () => {
    await openEditor();

    await pressButton('Delete tracker');
    await pressButton('Delete tracker');

    expect(listRowNames()).toEqual(['Plants']);
  });
});

describe('a tracker marker', () => {
  async function pressFilterMarker() {
    const services = await renderApp({ records: RECORDS });
    await pressButton('Filter overdue');
    return services;
  }

  it('opens a sheet for its day', async () => {
    await pressFilterMarker();

    expect(screen.getByRole('heading', { name: 'Monday 8 March' })).toBeOnTheScreen();
  });

  it('offers Done today', async () => {
    const services = await pressFilterMarker();

    await pressButton('Done today, Filter');

    expect(findStoredFilter(services).lastDoneDate).toBe('2027-03-10');
  });

  it('leads to the editor', async () => {
    await pressFilterMarker();

    await pressButton(/^Filter, /);

    expect(screen.getByRole('heading', { name: 'Edit tracker' })).toBeOnTheScreen();
  });

  it('closes its sheet when its only tracker is deleted', async () => {
    await pressFilterMarker();

    await longPressButton(/^Filter, /);
    await pressButton('Delete');
    await pressButton('Delete tracker');

    expect(screen.queryByRole('heading', { name: 'Monday 8 March' })).toBeNull();
  });
});

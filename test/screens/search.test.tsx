import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import {
  createClientFixture,
  createEventFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { renderAgenda, scrollAgenda } from '@/test/support/agenda';
import { pressButton, pressRadio, typeText } from '@/test/support/interactions';
import { advanceTime } from '@/test/support/renderApp';

async function searchAgenda(query) {
  await renderAgenda({
    clients: [createClientFixture({ id: 'jose', name: 'José' })],
    events: [
      createEventFixture({ title: 'Dentist', start: '2024-05-01T09:00' }),
      createEventFixture({ title: 'Piano', start: '2027-03-01T14:00', clientIds: ['jose'] }),
      createEventFixture({ title: 'Maths', start: '2027-03-12T10:00', clientIds: ['jose'] }),
    ],
    weeklyRules: [createWeeklyRuleFixture({ title: 'Yoga' })],
  });
  await pressButton('Search');
  await typeText('Search events', query);
  await advanceTime(100);
}

function listResultLabels() {
  return screen.queryAllByLabelText(/ – /).map((row) => row.props.accessibilityLabel);
}

it('says what it covers while the query is blank', async () => {
  await searchAgenda('  ');

  expect(screen.getByText('Search by title, comment, client or location.')).toBeOnTheScreen();
});

it('lists the upcoming matches', async () => {
  await searchAgenda('jose');

  expect(listResultLabels()).toEqual(['José · Maths, Fri 12 Mar · 10:00 – 11:00']);
});

it('switches to the past matches', async () => {
  await searchAgenda('jose');

  await pressRadio('Past');

  expect(listResultLabels()).toEqual(['José · Piano, Mon 1 Mar · 14:00 – 15:00']);
});

it('selects Past when only past events match', async () => {
  await searchAgenda('dentist');

  expect(screen.getByRole('radio', { name: 'Past' })).toBeChecked();
});

it('opens a weekly occurrence', async () => {
  await searchAgenda('yoga');

  await pressButton(/^Yoga, Mon 22 Mar/);

  expect(screen.getByRole('heading', { name: 'Yoga' })).toBeOnTheScreen();
});

it('loads the 41st result at the end of the first page', async () => {
  await searchAgenda('yoga');

  await scrollAgenda(4600);

  expect(screen.getByRole('heading', { name: 'Mon 20 December' })).toBeOnTheScreen();
});

it('says that nothing matches', async () => {
  await searchAgenda('swimming');

  expect(screen.getByText('No events found')).toBeOnTheScreen();
});

it('removes a result that is deleted', async () => {
  await searchAgenda('maths');

  await pressButton(/^José · Maths/);
  await pressButton('Delete');

  expect(screen.getByText('No events found')).toBeOnTheScreen();
});

it('announces the result count after the typing stops', async () => {
  await searchAgenda('dentist');

  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 past event');
});

it('returns to the Agenda', async () => {
  await searchAgenda('jose');

  await pressButton('Close search');

  expect(screen.getByTestId('next-event-card')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes with the back button', async () => {
    await searchAgenda('jose');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByTestId('next-event-card')).toBeOnTheScreen();
  });
}

import { screen } from '@testing-library/react-native';

import { createBirthdayFixture, createClientFixture } from '@/dev/data/recordFixtures';
import {
  longPressButton,
  openMenuSection,
  pressButton,
  pressRadio,
  typeText,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const MAYA = createClientFixture({ name: 'Maya Lind', phone: '+1 555 0142' });
const RECORDS = {
  clients: [MAYA],
  birthdays: [
    createBirthdayFixture({ name: 'Mum', day: 1, month: 3, year: 1964 }),
    createBirthdayFixture({ name: 'Noel', day: 24, month: 12 }),
    createBirthdayFixture({ name: 'Maya', day: 11, month: 3, year: 1990, clientId: MAYA.id }),
  ],
};

async function openBirthdays(records) {
  const services = await renderApp({ records });
  await openMenuSection('Birthdays');
  return services;
}

describe('the birthday list', () => {
  async function deleteMum() {
    await openBirthdays(RECORDS);
    await longPressButton(/^Mum, /);
    await pressButton('Delete');
  }

  it('prompts for the first birthday', async () => {
    await openBirthdays({});

    expect(screen.getByText('Add your first birthday')).toBeOnTheScreen();
  });

  it('is sorted by next occurrence, with the age and the days left', async () => {
    await openBirthdays(RECORDS);

    expect(screen.getAllByLabelText(/^\w+, \d/).map((row) => row.props.accessibilityLabel)).toEqual(
      [
        'Maya, 11 March 1990 · Turns 37, Tomorrow',
        'Noel, 24 December, In 289 days',
        'Mum, 1 March 1964 · Turned 63, In 357 days',
      ],
    );
  });

  it('deletes a birthday', async () => {
    await deleteMum();

    expect(screen.queryByText('Mum')).toBeNull();
  });

  it('restores a deleted birthday on Undo', async () => {
    await deleteMum();

    await pressButton('Undo');

    expect(screen.getByText('Mum')).toBeOnTheScreen();
  });
});

describe('the birthday editor', () => {
  async function openNewBirthday() {
    const services = await openBirthdays({ clients: [MAYA] });
    await pressButton('New birthday');
    return services;
  }

  async function saveThirtyFirstOfApril() {
    await openNewBirthday();
    await pressRadio('April');
    await typeText('Day', '31');
    await pressButton('Save birthday');
  }

  async function linkMaya() {
    await pressButton('Client, None');
    await pressRadio(/^Maya Lind/);
  }

  it('stores the date and the linked client', async () => {
    const { repository } = await openNewBirthday();

    await typeText('Name', 'Maya');
    await pressRadio('July');
    await typeText('Day', '4');
    await typeText('Year', '1990');
    await linkMaya();
    await pressButton('Save birthday');

    expect(repository.records.birthdays).toMatchObject([
      { name: 'Maya', day: 4, month: 7, year: 1990, clientId: MAYA.id },
    ]);
  });

  it('fills an empty name from the linked client', async () => {
    await openNewBirthday();

    await linkMaya();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Lind');
  });

  it('rejects 31 April', async () => {
    await saveThirtyFirstOfApril();

    expect(screen.getByText("That month doesn't have this day")).toBeOnTheScreen();
  });

  it('clears the error of the day when the month changes to one that has it', async () => {
    await saveThirtyFirstOfApril();

    await pressRadio('May');

    expect(screen.queryByText("That month doesn't have this day")).toBeNull();
  });

  it('stays open with its values when the write fails', async () => {
    const { repository } = await openNewBirthday();
    repository.failWrites = true;

    await typeText('Name', 'Sam');
    await pressButton('Save birthday');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });
});

describe('a birthday marker', () => {
  it('offers to call the linked client', async () => {
    const { phoneLinks } = await renderApp({ records: RECORDS });

    await pressButton('Maya turns 37');
    await pressButton('Call Maya');

    expect(phoneLinks.openDialer).toHaveBeenCalledWith('+15550142');
  });

  it('leads to the editor', async () => {
    await renderApp({ records: RECORDS });

    await pressButton('Maya turns 37');
    await pressButton('Maya turns 37, Born 11 March 1990');

    expect(screen.getByLabelText('Year')).toHaveDisplayValue('1990');
  });
});

import { screen, within } from '@testing-library/react-native';

import { createEventFixture } from '@/dev/data/recordFixtures';
import {
  getDragHandlers,
  listVisibleDates,
  pressSlot,
  toggleCopyMode,
} from '@/test/support/calendar';
import {
  longPressButton,
  pickDateTime,
  pressButton,
  pressRadio,
} from '@/test/support/interactions';
import { renderSettings } from '@/test/support/settings';

const RED = { solid: '#E24B4A', soft: '#FFDDDA', text: '#B91F28', tint: '#E24B4A0f' };

async function setHighlightToRed(name) {
  const services = await renderSettings({ events: [createEventFixture({ title: 'Gym' })] });
  await pressButton(name);
  await pressRadio('Red');
  await pressButton('Back');
  return services;
}

function getDayNumber(date, text) {
  return within(screen.getByTestId(`day-${date}`)).getByText(text);
}

function listRedColumnDates() {
  return listVisibleDates().filter(
    (date) => screen.getByTestId(`column-${date}`).props.style.backgroundColor === RED.tint,
  );
}

describe('the today color', () => {
  beforeEach(() => setHighlightToRed('Today, Blue'));

  it('fills the date circle', () => {
    expect(getDayNumber('2027-03-10', '10')).toHaveStyle({ backgroundColor: RED.text });
  });

  it('tints only the column of today', () => {
    expect(listRedColumnDates()).toEqual(['2027-03-10']);
  });

  it('tints the month cell', async () => {
    await pressRadio('Month');

    expect(screen.getByTestId('day-2027-03-10')).toHaveStyle({ backgroundColor: RED.tint });
  });
});

describe('the selection color', () => {
  let services;

  beforeEach(async () => {
    services = await setHighlightToRed('Selection, Indigo');
  });

  it('fills the focused date', async () => {
    await pickDateTime(services, /^Go to date/, '2027-03-12');

    expect(getDayNumber('2027-03-12', '12')).toHaveStyle({ backgroundColor: RED.soft });
  });

  it('marks the tapped slot while the picker is open', async () => {
    await pressSlot('2027-03-11', '10:00');

    expect(screen.getByTestId('selected-slot', { includeHiddenElements: true })).toHaveStyle({
      borderColor: RED.solid,
    });
  });

  it('outlines the copy source', async () => {
    await toggleCopyMode();
    await pressButton(/^Gym, /);

    expect(screen.getByTestId('source-outline')).toHaveStyle({ borderColor: RED.solid });
  });

  it('outlines a dragged event', async () => {
    getDragHandlers().onBegin({ x: 0, y: 0 });
    await longPressButton(/^Gym, /);

    expect(within(screen.getByTestId('drag-preview')).getByTestId('source-outline')).toHaveStyle({
      borderColor: RED.solid,
    });
  });
});

describe('the weekend color', () => {
  beforeEach(() => setHighlightToRed('Weekend, Slate'));

  it('tints only the Saturday and Sunday columns', () => {
    expect(listRedColumnDates()).toEqual(['2027-03-13', '2027-03-14']);
  });

  it('tints a month cell', async () => {
    await pressRadio('Month');

    expect(screen.getByTestId('day-2027-03-20')).toHaveStyle({ backgroundColor: RED.tint });
  });
});

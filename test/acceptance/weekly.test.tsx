import { screen, within } from '@testing-library/react-native';

import { pressDay } from '@/test/support/calendar';
import {
  openMenuSection,
  pressButton,
  pressCheckbox,
  pressRadio,
  typeText,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { getDayOfMonth, listDates } from '@/utils/localDate';

function listMarchDaysWithYoga() {
  return listDates('2027-03-01', '2027-03-31')
    .filter((date) => within(screen.getByTestId(`day-${date}`)).queryByText('Yoga'))
    .map(getDayOfMonth);
}

describe('check 5: a weekly rule on Monday and Wednesday at 09:00, starting today', () => {
  beforeEach(async () => {
    await renderApp();
    await openMenuSection('Weekly events');
    await pressButton('New weekly event');
    await typeText('Title', 'Yoga');
    await pressCheckbox('Monday');
    await pressCheckbox('Wednesday');
    await pressButton('Save weekly event');
    await pressButton('Back');
    await pressRadio('Month');
  });

  it('shows on every Monday and Wednesday of the month view', () => {
    expect(listMarchDaysWithYoga()).toEqual([10, 15, 17, 22, 24, 29, 31]);
  });

  it('hides only the date that is deleted with "This one"', async () => {
    await pressDay('2027-03-17');
    await pressButton('Yoga, Wed 17 Mar · 9:00 – 10:00');
    await pressButton('Delete');
    await pressButton(/^This one/);
    await pressRadio('Month');

    expect(listMarchDaysWithYoga()).toEqual([10, 15, 22, 24, 29, 31]);
  });
});

import { screen } from '@testing-library/react-native';

import { swipePage } from '@/test/support/calendar';
import {
  openMenuSection,
  pickDateTime,
  pressButton,
  pressRadio,
  typeText,
} from '@/test/support/interactions';
import { renderApp, setAppState } from '@/test/support/renderApp';

/** Returns "<date>: <label>" for each day of the month view that has markers. */
function listMonthMarkers() {
  return screen
    .queryAllByTestId(/^markers-/)
    .map(({ props }) => `${props.testID.replace('markers-', '')}: ${props.accessibilityLabel}`);
}

describe('check 6: a 20-day tracker that is done today', () => {
  beforeEach(async () => {
    const services = await renderApp();
    await openMenuSection('Trackers');
    await pressButton('New tracker');
    await typeText('Name', 'Lenses');
    await typeText('Interval in days', '20');
    await pickDateTime(services, /^Start date/, '2027-03-01');
    await pressButton('Save tracker');
    await pressButton('Done today, Lenses');
  });

  it('has its due marker exactly 20 days ahead', async () => {
    await pressButton('Back');
    await pressRadio('Month');

    expect(listMonthMarkers()).toEqual(['2027-03-30: Lenses due']);
  });

  it('is overdue after that date', async () => {
    jest.setSystemTime(new Date('2027-03-31T08:00'));
    await setAppState('active');

    expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  });
});

describe('check 7: a birthday on 29 February', () => {
  it('is marked on 28 February in a non-leap year', async () => {
    await renderApp();
    await openMenuSection('Birthdays');
    await pressButton('New birthday');
    await typeText('Name', 'Sam');
    await pressRadio('February');
    await typeText('Day', '29');
    await pressButton('Save birthday');
    await pressButton('Back');

    await pressRadio('Month');
    await swipePage(-1);

    expect(listMonthMarkers()).toEqual(["2027-02-28: Sam's birthday"]);
  });
});

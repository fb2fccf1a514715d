import { screen } from '@testing-library/react-native';

import { openMenuSection, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

async function openAbout() {
  await renderApp();
  await openMenuSection('Settings');
  await pressButton('About Dittoday');
}

it('shows the version', async () => {
  await openAbout();

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it('opens the license of a third-party notice', async () => {
  await openAbout();

  await pressButton('Third-party notices');
  await pressButton('GeoNames, CC-BY-4.0');

  expect(screen.getByText(/Creative Commons Attribution 4\.0/)).toBeOnTheScreen();
});

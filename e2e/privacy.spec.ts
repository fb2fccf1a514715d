import { expect, test } from '@playwright/test';

import { MENU_SECTIONS } from '@/constants/menuSections';

import { openSettingsRow } from './support/backup';
import { openNewLocation, openPinDropMap } from './support/locations';
import { fillField, openMenuSection, openPreview, tapButton } from './support/preview';

const USER_FLOWS = {
  'opening every section': async (page) => {
    for (const section of Object.values(MENU_SECTIONS)) {
      await openMenuSection(page, section.label);
      if ('route' in section) await tapButton(page, 'Back');
    }
  },
  'exporting a backup': async (page) => {
    await openSettingsRow(page, /^Export backup/);
    await tapButton(page, 'Create backup');
    await tapButton(page, 'Done');
  },
  'showing the map': openPinDropMap,
  'searching for a town': async (page) => {
    await openNewLocation(page);
    await tapButton(page, 'Search');
    await fillField(page, 'Town or address', 'Freiburg');
    await page.getByText('Towns from GeoNames').waitFor();
  },
};

for (const [flowName, runFlow] of Object.entries(USER_FLOWS)) {
  test(`${flowName} requests only the app's own origin`, async ({ page, context, baseURL }) => {
    const urls = [];
    context.on('request', (request) => urls.push(request.url()));
    page.on('websocket', (socket) => urls.push(socket.url().replace(/^ws/, 'http')));
    await openPreview(page, 'data=sample');

    await runFlow(page);

    const origins = urls
      .filter((url) => !url.startsWith('data:'))
      .map((url) => new URL(url).origin);
    expect([...new Set(origins)]).toEqual([new URL(baseURL).origin]);
  });
}

import { defineScreen } from '@/e2e/support/defineScreen';
import { openNewLocation, openPinDropMap, waitForMap } from '@/e2e/support/locations';
import { fillField, openMenuSection, tapButton } from '@/e2e/support/preview';

for (const [state, query] of Object.entries({
  empty: '',
  sample: 'data=sample',
  crowded: 'data=crowded',
})) {
  defineScreen(`locations-${state}`, query, (page) => openMenuSection(page, 'Locations'));
}

defineScreen('locations-no-match', 'data=sample', async (page) => {
  await openMenuSection(page, 'Locations');
  await fillField(page, 'Search locations', 'Harbour');
});

defineScreen('locations-navigation-apps', 'data=sample', async (page) => {
  await openMenuSection(page, 'Locations');
  await tapButton(page, /^Navigate to/);
});

defineScreen('locations-delete', 'data=sample', async (page) => {
  await openMenuSection(page, 'Locations');
  await tapButton(page, /^City Gym/);
  await waitForMap(page);
  await tapButton(page, 'Delete location');
});

async function openLocationPicker(page) {
  await openMenuSection(page, 'Templates');
  await tapButton(page, 'New template');
  await tapButton(page, /^Location,/);
}

defineScreen('location-picker-empty', '', openLocationPicker);

defineScreen('location-picker-room', '', async (page) => {
  await openLocationPicker(page);
  await fillField(page, 'Room, address or map link', 'Room B204');
});

defineScreen('location-picker-crowded', 'data=crowded', async (page) => {
  await openMenuSection(page, 'Templates');
  await tapButton(page, /^Gym/);
  await tapButton(page, /^Location,/);
});

defineScreen('location-editor-new', '', openNewLocation);

defineScreen('location-editor-invalid', '', async (page) => {
  await openNewLocation(page);
  await fillField(page, 'Coordinates', 'https://maps.app.goo.gl/Ab12Cd34Ef56Gh78');
  await tapButton(page, 'Save location');
});

defineScreen('location-editor-pasted', '', async (page) => {
  await openNewLocation(page);
  await fillField(page, 'Coordinates', 'https://maps.apple.com/place?coordinate=38.7139%2C-9.1334');
  await fillField(page, 'Name', 'Piano studio');
  await waitForMap(page);
});

async function openSearch(page) {
  await openNewLocation(page);
  await tapButton(page, 'Search');
}

defineScreen('location-search-offline', 'offline=1', openSearch);

defineScreen('location-search-towns', '', async (page) => {
  await openSearch(page);
  await fillField(page, 'Town or address', 'Freiburg');
  await page.getByText('Towns from GeoNames').waitFor();
});

for (const geocoderName of ['fixed', 'pending', 'failing']) {
  defineScreen(`location-search-${geocoderName}`, `geocoder=${geocoderName}`, async (page) => {
    await openSearch(page);
    await fillField(page, 'Name or address', '12 Linden Street');
    await page.keyboard.press('Enter');
  });
}

defineScreen('location-map-world', '', openPinDropMap);

defineScreen('location-map-country', 'data=sample', async (page) => {
  await openPinDropMap(page);
  for (let stepCount = 0; stepCount < 5; stepCount++) await tapButton(page, 'Zoom out');
  await waitForMap(page);
});

defineScreen('location-map-town', 'data=sample', async (page) => {
  await openPinDropMap(page);
  await tapButton(page, 'Use my current position');
  await waitForMap(page);
});

defineScreen('location-map-denied', 'data=sample&deny=location', async (page) => {
  await openPinDropMap(page);
  await tapButton(page, 'Use my current position');
});

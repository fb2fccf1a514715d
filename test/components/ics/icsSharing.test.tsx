import { screen } from '@testing-library/react-native';

import { createEventFixture, createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { openMenuSection, pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const mockOnLibraryLoad = jest.fn();
jest.mock('ical.js', () => {
  mockOnLibraryLoad();
  return jest.requireActual('ical.js');
});

const records = { events: [createEventFixture()], weeklyRules: [createWeeklyRuleFixture()] };

async function exportCalendar() {
  await openMenuSection('Settings');
  await pressButton(/^Export calendar/);
  await advanceTime(100);
}

async function shareGymEvent() {
  await pressButton(/^Gym, /);
  await pressButton('More');
  await pressButton('Share as calendar file');
  await advanceTime(1000);
}

function listSharedFiles({ fileSharing }) {
  return fileSharing.shareTextFile.mock.calls.map(([{ text, ...options }]) => ({
    ...options,
    summaries: text.match(/^SUMMARY:.*/gm),
  }));
}

// This test is first because the module registry keeps ical.js once another test has loaded it.
it('loads ical.js only when an event is shared', async () => {
  await renderApp({ records });
  expect(mockOnLibraryLoad).not.toHaveBeenCalled();

  await shareGymEvent();

  expect(mockOnLibraryLoad).toHaveBeenCalledTimes(1);
});

it('shares one event as a file', async () => {
  const services = await renderApp({ records });

  await shareGymEvent();

  expect(listSharedFiles(services)).toEqual([
    { fileName: 'Gym 2027-03-09.ics', mimeType: 'text/calendar', summaries: ['SUMMARY:Gym'] },
  ]);
});

it('exports every weekly rule and event', async () => {
  const services = await renderApp({ records });

  await exportCalendar();

  expect(listSharedFiles(services)).toEqual([
    {
      fileName: 'dittoday-calendar-2027-03-10.ics',
      mimeType: 'text/calendar',
      summaries: ['SUMMARY:Yoga', 'SUMMARY:Gym'],
    },
  ]);
});

it('exports no file from an empty planner', async () => {
  const services = await renderApp();

  await exportCalendar();

  expect(screen.getByText('No events to export yet')).toBeOnTheScreen();
  expect(listSharedFiles(services)).toEqual([]);
});

it.each([
  ["Couldn't export the calendar. Try again.", exportCalendar],
  ["Couldn't share the event. Try again.", shareGymEvent],
])('shows "%s" when sharing fails', async (expectedMessage, shareFile) => {
  const { fileSharing } = await renderApp({ records });
  fileSharing.shareTextFile.mockRejectedValue(new Error('ENOSPC'));

  await shareFile();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createSelectedFileFake } from '@/test/fakes/createFileFakes';
import { listBlockLabels } from '@/test/support/calendar';
import { createCalendarText, createEventLines } from '@/test/support/icsFixtures';
import {
  openMenuSection,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const EXAM = createEventLines(
  'UID:exam',
  'SUMMARY:Exam',
  'DTSTART;TZID=Europe/Helsinki:20270406T114500',
  'DURATION:PT1H',
  'LOCATION:Hall',
);
const YOGA = createEventLines(
  'UID:yoga',
  'SUMMARY:Yoga',
  'DTSTART:20270407T090000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY;COUNT=4',
);
const BROKEN = createEventLines('UID:broken', 'SUMMARY:Dentist', 'DTSTART:');

function createFile(...events) {
  return createSelectedFileFake('timetable.ics', createCalendarText(...events));
}

function rejectRead() {
  return Promise.reject(new Error('EIO'));
}

async function chooseFile(services, file) {
  services.device.getTimeZone.mockReturnValue('Europe/Berlin');
  services.filePicker.pickFile.mockResolvedValueOnce(file);
  await openMenuSection('Settings');
  await pressButton(/^Import calendar/);
  await pressButton('Choose a file');
}

async function previewFile(file) {
  const services = await renderApp();
  await chooseFile(services, file);
  await advanceTime(100);
  return services;
}

describe('the preview', () => {
  it('summarizes the file without saving', async () => {
    const { repository } = await previewFile(createFile(EXAM, BROKEN, YOGA));

    for (const text of [
      "2 ready, 1 couldn't be read",
      '1 event and 1 weekly event',
      '6 – 28 Apr 2027',
      '1 new location',
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(repository.writeCount).toBe(0);
  });

  it('gives the reason for an unreadable event', async () => {
    await previewFile(createFile(EXAM, BROKEN));

    await pressRadio('1 to check');

    expect(screen.getByText("Its start date is missing or isn't a valid date.")).toBeOnTheScreen();
  });

  it('says that a series becomes separate events', async () => {
    await previewFile(
      createFile(createEventLines('SUMMARY:Camp', 'DTSTART:20270405', 'RRULE:FREQ=DAILY;COUNT=5')),
    );

    expect(
      screen.getByRole('checkbox', {
        name: 'Camp, 5 separate events, 5 – 9 Apr 2027',
      }),
    ).toBeChecked();
  });

  it('says when a calendar has no events', async () => {
    await previewFile(createFile());

    expect(screen.getByText('No events in this file')).toBeOnTheScreen();
  });
});

describe('reading a file', () => {
  it('shows progress between slices', async () => {
    const services = createFakeServices();
    const { createId } = services;
    // Each record takes longer than a slice.
    services.createId = () => {
      jest.setSystemTime(Date.now() + 100);
      return createId();
    };
    await chooseFile(await renderApp({ services }), createFile(EXAM, YOGA));

    await act(async () => jest.runOnlyPendingTimers());

    expect(screen.getByRole('progressbar', { name: 'Reading events' })).toHaveAccessibilityValue({
      now: 60,
    });
  });

  it('can be cancelled', async () => {
    await chooseFile(await renderApp(), createFile(EXAM));

    await pressButton('Cancel');
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  it('refuses a file over the limit without reading it', async () => {
    const file = { ...createFile(EXAM), byteCount: 21 * 1024 ** 2 };

    await previewFile(file);

    expect(screen.getByText(/^This file is over the 20 MB limit/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });

  it.each([
    [
      /^This is a Dittoday backup/,
      createSelectedFileFake('a.json', '{"format":"dittoday-backup"}'),
    ],
    [/^This isn't an iCalendar file/, createSelectedFileFake('notes.txt', 'Hello')],
    [/^Couldn't open this file/, { ...createFile(), readText: rejectRead, readBytes: rejectRead }],
  ])('shows the message %s', async (expectedMessage, file) => {
    await previewFile(file);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['rejects', { readText: rejectRead }],
    ['replaces', {}],
  ])('reads Windows-1252 when the system %s invalid UTF-8', async (_behavior, overrides) => {
    const text = createCalendarText(createEventLines('SUMMARY:Übung', 'DTSTART:20270405'));
    const file = createSelectedFileFake('timetable.ics', Buffer.from(text, 'latin1'));

    await previewFile({ ...file, ...overrides });

    expect(screen.getByText('Übung')).toBeOnTheScreen();
  });

  it('deletes the temporary copy', async () => {
    const file = createFile(EXAM);

    await previewFile(file);

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });
});

describe('adding to the calendar', () => {
  it('opens the calendar at the imported events', async () => {
    await previewFile(createFile(EXAM, YOGA));

    await pressButton('Add to calendar');

    expect(listBlockLabels('2027-04-06')).toEqual([
      expect.stringContaining('Exam, Tue 6 Apr · 10:45 – 11:45'),
    ]);
  });

  it('is one commit, also after a double tap', async () => {
    const { repository } = await previewFile(createFile(EXAM, YOGA));
    const button = screen.getByRole('button', { name: 'Add to calendar' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(repository.writeCount).toBe(1);
  });

  it('can be undone', async () => {
    const { repository } = await previewFile(createFile(EXAM, YOGA));
    await pressButton('Add to calendar');

    await pressButton('Undo');

    expect(repository.records).toMatchObject({ events: [], weeklyRules: [], locations: [] });
  });

  it('leaves out an unchecked item', async () => {
    const { repository } = await previewFile(createFile(EXAM, YOGA));

    await pressCheckbox(/^Exam/);
    await pressButton('Add to calendar');

    expect(repository.records).toMatchObject({ events: [], weeklyRules: [{ title: 'Yoga' }] });
  });

  it('keeps the preview after a failed write', async () => {
    const { repository } = await previewFile(createFile(EXAM));
    repository.failWrites = true;

    await pressButton('Add to calendar');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeEnabled();
  });

  it('finds nothing new in the same file', async () => {
    const services = await previewFile(createFile(EXAM, YOGA));
    await pressButton('Add to calendar');

    await chooseFile(services, createFile(EXAM, YOGA));
    await advanceTime(100);

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  });
});

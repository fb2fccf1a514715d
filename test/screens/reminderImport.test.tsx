import { RECONCILE_DELAY_MS } from '@/components/reminders/createReminderReconciler';
import { createEventFixture } from '@/dev/data/recordFixtures';
import { createSelectedFileFake } from '@/test/fakes/createFileFakes';
import { exportBackupText } from '@/test/support/backup';
import { openMenuSection, pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const CALENDAR_TEXT = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'BEGIN:VEVENT',
  'UID:dentist',
  'SUMMARY:Dentist',
  'DTSTART:20270315T100000',
  'DURATION:PT1H',
  'BEGIN:VALARM',
  'ACTION:DISPLAY',
  'TRIGGER:-PT30M',
  'END:VALARM',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

let services;

beforeEach(async () => {
  services = await renderApp({
    records: { events: [createEventFixture({ start: '2027-03-11T18:00', reminderLeadMin: 15 })] },
  });
  await advanceTime(RECONCILE_DELAY_MS);
  await openMenuSection('Settings');
});

async function chooseFile(fileName, text) {
  services.filePicker.pickFile.mockResolvedValue(createSelectedFileFake(fileName, text));
  await pressButton('Choose a file');
  await advanceTime(RECONCILE_DELAY_MS);
}

it('adds the reminders of an imported calendar', async () => {
  await pressButton(/^Import calendar/);
  await chooseFile('calendar.ics', CALENDAR_TEXT);
  await pressButton('Add to calendar');
  await advanceTime(2 * RECONCILE_DELAY_MS);

  expect(services.notifications.listPendingLabels()).toEqual([
    '2027-03-11T17:45 Gym',
    '2027-03-15T09:30 Dentist',
  ]);
});

it('keeps only the reminders of an imported backup', async () => {
  const events = [
    createEventFixture({ title: 'Swim', start: '2027-03-12T07:00', reminderLeadMin: 0 }),
  ];
  await pressButton('Import backup');
  await chooseFile('backup.json', await exportBackupText(services, { events }));
  await pressButton('Import this backup');
  await pressButton('Replace my data');
  await advanceTime(2 * RECONCILE_DELAY_MS);

  expect(services.notifications.listPendingLabels()).toEqual(['2027-03-12T07:00 Swim']);
});

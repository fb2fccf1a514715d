import { defineScreen } from '@/e2e/support/defineScreen';
import { chooseIcsFile, openIcsImport } from '@/e2e/support/icsImport';
import { openMenuSection, tapButton, tapControl } from '@/e2e/support/preview';
import {
  createCalendarText,
  createEventLines,
  generateCalendarText,
} from '@/test/support/icsFixtures';

const TIMETABLE_EVENTS = [
  createEventLines(
    'SUMMARY:Linear Algebra',
    'DTSTART:20270301T101500',
    'DURATION:PT90M',
    'RRULE:FREQ=WEEKLY;BYDAY=MO,TH;UNTIL=20270625',
    'LOCATION:Room B204',
  ),
  createEventLines(
    'SUMMARY:Study group',
    'DTSTART:20270309T170000',
    'DURATION:PT2H',
    'RRULE:FREQ=MONTHLY;BYDAY=2TU;COUNT=4',
  ),
  createEventLines('SUMMARY:Spring break', 'DTSTART:20270329', 'DTEND:20270403'),
  createEventLines(
    'SUMMARY:Final exam',
    'DTSTART:20270629T090000',
    'DURATION:PT3H',
    'LOCATION:Main Hall',
  ),
];
const FLAWED_EVENTS = [
  createEventLines('SUMMARY:Dentist', 'DTSTART:'),
  createEventLines(
    'SUMMARY:Interdisciplinary colloquium on the history and philosophy of the mathematical sciences',
    'DTSTART:20270201T180000',
    'RRULE:FREQ=MONTHLY',
    'LOCATION:Institute for Advanced Studies\\, East Wing\\, Third Floor\\, Seminar Room 12',
  ),
  ['BEGIN:VTODO', 'SUMMARY:Return library books', 'END:VTODO'],
];

function chooseTimetable(page) {
  return chooseIcsFile(page, 'Summer term.ics', createCalendarText(...TIMETABLE_EVENTS));
}

function chooseFlawedFile(page) {
  return chooseIcsFile(
    page,
    'maya.lind.personal.calendar.2027@calendar.example.com.ics',
    createCalendarText(...TIMETABLE_EVENTS, ...FLAWED_EVENTS),
  );
}

async function importTimetable(page) {
  await chooseTimetable(page);
  await tapButton(page, 'Add to calendar');
}

defineScreen('ics-settings', '', async (page) => {
  await openMenuSection(page, 'Settings');
  await page.getByRole('button', { name: /^Export calendar/ }).scrollIntoViewIfNeeded();
});

defineScreen('ics-choose', '', openIcsImport);

defineScreen('ics-rejected', '', (page) => chooseIcsFile(page, 'calendar.zip', 'PK'));

defineScreen('ics-reading', '', async (page) => {
  // Dropping the timer that starts the next slice suspends the import.
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => {
      const hasProgress = document.querySelector('[role=progressbar]')?.ariaValueNow > 20;
      if (!hasProgress || delayMs !== 0) return scheduleTimer(callback, delayMs);
      window.setTimeout = scheduleTimer;
      return 0;
    };
  });
  await chooseIcsFile(page, 'Work.ics', generateCalendarText(5000));
  await page.getByText(/^[2-9]\d%$/).waitFor();
});

defineScreen('ics-preview', '', chooseTimetable);

defineScreen('ics-preview-long-text', '', async (page) => {
  await chooseFlawedFile(page);
  await tapControl(page, 'checkbox', /^Linear Algebra/);
});

defineScreen('ics-preview-errors', '', async (page) => {
  await chooseFlawedFile(page);
  await tapControl(page, 'radio', /to check$/);
});

defineScreen('ics-preview-unreadable', '', (page) =>
  chooseIcsFile(page, 'Invitation.ics', createCalendarText(FLAWED_EVENTS[0])),
);

defineScreen('ics-added', '', importTimetable);

defineScreen('ics-save-failed', 'failWrites=1', importTimetable);

defineScreen('ics-nothing-new', '', async (page) => {
  await importTimetable(page);
  await chooseTimetable(page);
});

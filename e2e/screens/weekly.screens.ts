import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, openMenuSection, tapButton, tapControl } from '@/e2e/support/preview';

async function openWeeklyRules(page) {
  await openMenuSection(page, 'Weekly events');
}

async function openYogaRule(page) {
  await openWeeklyRules(page);
  await tapButton(page, /^Yoga, Every/);
}

async function openTimeOff(page) {
  await openWeeklyRules(page);
  await tapButton(page, /^Time off/);
}

async function pickDate(page, rowName, date) {
  await tapButton(page, rowName);
  await page.getByLabel('Picker value').fill(date);
  await tapButton(page, 'Done');
}

defineScreen('weekly-list-empty', '', openWeeklyRules);

defineScreen('weekly-list-crowded', 'data=crowded', openWeeklyRules);

defineScreen('weekly-list-statuses', 'data=sample', async (page) => {
  await openYogaRule(page);
  await pickDate(page, /^End date/, '2027-03-10');
  await tapButton(page, 'Save weekly event');
  await tapButton(page, 'Pause Study');
});

defineScreen('weekly-editor-filled', 'data=sample', openYogaRule);

defineScreen('weekly-editor-paused', 'data=crowded', async (page) => {
  await openWeeklyRules(page);
  await tapButton(page, /^Pause Advanced/);
  await tapButton(page, /^Advanced.*paused$/);
});

defineScreen('weekly-editor-invalid', '', async (page) => {
  await openWeeklyRules(page);
  await tapButton(page, 'New weekly event');
  await pickDate(page, /^End date/, '2027-03-01');
  await tapButton(page, 'Save weekly event');
});

defineScreen('weekly-delete-rule', 'data=sample', async (page) => {
  await openYogaRule(page);
  await tapButton(page, 'Delete weekly event');
});

defineScreen('weekly-occurrence-scope', 'data=sample', async (page) => {
  await tapButton(page, /^Maya Lind · Maths, Wed/);
  await tapButton(page, 'Edit');
  await fillField(page, 'Title', 'Algebra');
  await tapButton(page, 'Save event');
});

defineScreen('weekly-template-option', 'data=sample', async (page) => {
  await openMenuSection(page, 'Templates');
  await tapButton(page, /^Maths/);
  await tapControl(page, 'checkbox', 'Tuesday');
  await tapControl(page, 'checkbox', 'Thursday');
  await page.getByRole('switch', { name: 'Pin to the top' }).scrollIntoViewIfNeeded();
});

defineScreen('time-off-filled', 'data=sample', async (page) => {
  await openTimeOff(page);
  await tapControl(page, 'checkbox', /^Study/);
});

defineScreen('time-off-crowded', 'data=crowded', async (page) => {
  await openTimeOff(page);
  await pickDate(page, /^From/, '2027-03-08');
});

defineScreen('time-off-invalid', 'data=sample', async (page) => {
  await openTimeOff(page);
  await pickDate(page, /^To,/, '2029-03-08');
});

async function takeVisibleWeekOff(page) {
  await tapControl(page, 'switch', 'Copy mode');
  await tapButton(page, 'Time off');
  await tapButton(page, 'Take time off');
}

defineScreen('time-off-delete', 'data=sample', async (page) => {
  await takeVisibleWeekOff(page);
  await tapButton(page, /^Time off, /);
  await tapButton(page, 'Delete');
});

defineScreen('weekly-skipped-dates', 'data=sample', async (page) => {
  await openTimeOff(page);
  await tapButton(page, 'Take time off');
  await tapButton(page, /^Yoga, Every/);
  await tapButton(page, /^Skipped dates/);
});

defineScreen('weekly-template-scope', 'data=sample', async (page) => {
  await openMenuSection(page, 'Templates');
  await tapButton(page, /^Maths/);
  await tapControl(page, 'radio', 'Red');
  await tapButton(page, 'Save template');
});

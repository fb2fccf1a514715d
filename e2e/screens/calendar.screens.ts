import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, scrollToTime, tapButton, tapControl, tapSlot } from '@/e2e/support/preview';

defineScreen('calendar-empty', '');

for (const dataSet of ['sample', 'crowded']) {
  for (const view of ['Day', 'Week', 'Month', 'Year']) {
    defineScreen(`calendar-${view.toLowerCase()}-${dataSet}`, `data=${dataSet}`, (page) =>
      tapControl(page, 'radio', view),
    );
  }
}

defineScreen('calendar-go-to-date', 'data=sample', (page) => tapButton(page, /^Go to date/));

defineScreen('calendar-copy-mode', 'data=sample', async (page) => {
  await tapControl(page, 'switch', 'Copy mode');
  await tapButton(page, /^Lunch/);
  await tapSlot(page, '2027-03-11', '15:00');
  await tapSlot(page, '2027-03-13', '14:00');
  await tapSlot(page, '2027-03-14', '10:00');
  await scrollToTime(page, '10:00');
});

defineScreen('calendar-save-failed', 'data=sample&failWrites=1', async (page) => {
  await tapSlot(page, '2027-03-14', '10:00');
  await tapButton(page, /^Gym/);
});

defineScreen('copy-shortcuts', 'data=sample', (page) => tapControl(page, 'switch', 'Copy mode'));

defineScreen('copy-template-in-month', 'data=sample', async (page) => {
  await tapControl(page, 'radio', 'Month');
  await tapControl(page, 'switch', 'Copy mode');
  await tapButton(page, 'Use a template');
  await tapButton(page, /^Shift/);
  await tapButton(page, /^Sunday 14 March/);
  await tapButton(page, /^Monday 15 March/);
});

for (const [state, repeatCount] of Object.entries({ preview: '6', 'over-limit': '60' })) {
  defineScreen(`copy-days-${state}`, 'data=sample', async (page) => {
    await tapControl(page, 'switch', 'Copy mode');
    await tapButton(page, 'Copy this week');
    await tapControl(page, 'radio', 'More times');
    await fillField(page, 'How many times', repeatCount);
  });
}

defineScreen('calendar-move-mode', 'data=sample', async (page) => {
  await tapButton(page, /^Lunch/);
  await tapButton(page, 'More');
  await tapButton(page, 'Move to…');
});

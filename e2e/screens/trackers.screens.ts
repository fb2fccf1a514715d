import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, openMenuSection, tapButton } from '@/e2e/support/preview';

const openTrackers = (page) => openMenuSection(page, 'Trackers');

async function openNewTracker(page) {
  await openTrackers(page);
  await tapButton(page, 'New tracker');
}

defineScreen('trackers-empty', '', openTrackers);
defineScreen('trackers-sample', 'data=sample', openTrackers);
defineScreen('trackers-crowded', 'data=crowded', openTrackers);

defineScreen('tracker-history', 'data=sample', async (page) => {
  await openTrackers(page);
  await tapButton(page, 'History, Lenses');
});

defineScreen('tracker-history-empty', 'data=crowded', async (page) => {
  await openTrackers(page);
  await tapButton(page, /^History, Descale/);
});

defineScreen('tracker-editor', 'data=sample', async (page) => {
  await openTrackers(page);
  await tapButton(page, /^Lenses, /);
});

defineScreen('tracker-editor-invalid', '', async (page) => {
  await openNewTracker(page);
  await fillField(page, 'Interval in days', '366');
  await tapButton(page, 'Save tracker');
});

defineScreen('tracker-editor-failed', 'failWrites=1', async (page) => {
  await openNewTracker(page);
  await fillField(page, 'Name', 'Lenses');
  await tapButton(page, 'Save tracker');
});

defineScreen('marker-sheet-crowded', 'data=crowded', (page) => tapButton(page, /Water plants due/));

defineScreen('marker-sheet-done', 'data=sample', async (page) => {
  await tapButton(page, /Water plants due/);
  await tapButton(page, 'Done today, Water filter');
});

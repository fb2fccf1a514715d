import { defineScreen } from '@/e2e/support/defineScreen';
import { tapButton } from '@/e2e/support/preview';

const EVENT_LABEL = /^Maya Lind · Maths, Mon/;

async function openEventEditor(page) {
  await tapButton(page, EVENT_LABEL);
  await tapButton(page, 'Edit');
}

async function recordVoiceNote(page) {
  await openEventEditor(page);
  await tapButton(page, 'Record voice note');
  await page.waitForTimeout(3000);
}

defineScreen('voice-recording', 'data=sample', recordVoiceNote);

defineScreen('voice-recorded', 'data=sample', async (page) => {
  await recordVoiceNote(page);
  await tapButton(page, 'Stop recording');
});

defineScreen('voice-playing', 'data=sample', async (page) => {
  await recordVoiceNote(page);
  await tapButton(page, 'Save event');
  await tapButton(page, EVENT_LABEL);
  await tapButton(page, 'Play voice note');
});

defineScreen('voice-denied', 'data=sample&deny=microphone', async (page) => {
  await openEventEditor(page);
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
});

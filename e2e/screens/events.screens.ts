import { defineScreen } from '@/e2e/support/defineScreen';
import { tapButton, tapSlot } from '@/e2e/support/preview';

defineScreen('event-detail', 'data=sample', (page) => tapButton(page, /^Maya Lind · Maths, Wed/));

defineScreen('event-detail-long', 'data=crowded', (page) => tapButton(page, /^Advanced.*Wed/));

defineScreen('event-detail-cancelled', 'data=crowded', (page) =>
  tapButton(page, /^Leo Marsh.*Cancelled/),
);
defineScreen('event-more-actions', 'data=sample', async (page) => {
  await tapButton(page, /^Maya Lind · Maths, Mon/);
  await tapButton(page, 'More');
});

defineScreen('event-added', 'data=sample', async (page) => {
  await tapSlot(page, '2027-03-14', '10:00');
  await tapButton(page, /^Gym/);
});

defineScreen('event-editor', 'data=sample', async (page) => {
  await tapButton(page, /^Maya Lind · Maths, Mon/);
  await tapButton(page, 'Edit');
});

defineScreen('event-editor-invalid', '', async (page) => {
  await tapButton(page, 'Add event');
  await tapButton(page, 'One-time event');
  await tapButton(page, 'Save event');
});

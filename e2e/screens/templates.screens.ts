import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, openMenuSection, tapButton, tapControl, tapSlot } from '@/e2e/support/preview';

for (const [state, query] of Object.entries({
  empty: '',
  sample: 'data=sample',
  crowded: 'data=crowded',
})) {
  defineScreen(`template-picker-${state}`, query, (page) => tapSlot(page, '2027-03-14', '10:00'));
  defineScreen(`templates-${state}`, query, (page) => openMenuSection(page, 'Templates'));
}

async function openGymTemplate(page) {
  await openMenuSection(page, 'Templates');
  await tapButton(page, /^Gym/);
}

defineScreen('template-editor', 'data=sample', openGymTemplate);

defineScreen('template-editor-icons', 'data=sample', async (page) => {
  await openGymTemplate(page);
  await tapButton(page, /^Icon/);
});

defineScreen('template-editor-discard', 'data=sample', async (page) => {
  await openGymTemplate(page);
  await fillField(page, 'Name', 'Swimming');
  await tapButton(page, 'Back');
});

defineScreen('template-source', '', async (page) => {
  await tapControl(page, 'switch', 'Copy mode');
  await tapButton(page, 'Use a template');
});

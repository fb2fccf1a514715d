import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, openMenuSection, tapButton, tapControl } from '@/e2e/support/preview';

const openBirthdays = (page) => openMenuSection(page, 'Birthdays');

defineScreen('birthdays-empty', '', openBirthdays);
defineScreen('birthdays-sample', 'data=sample', openBirthdays);
defineScreen('birthdays-crowded', 'data=crowded', openBirthdays);

defineScreen('birthday-editor', 'data=sample', async (page) => {
  await openBirthdays(page);
  await tapButton(page, /^Sam, /);
});

defineScreen('birthday-editor-invalid', '', async (page) => {
  await openBirthdays(page);
  await tapButton(page, 'New birthday');
  await tapControl(page, 'radio', 'April');
  await fillField(page, 'Day', '31');
  await fillField(page, 'Year', '2030');
  await tapButton(page, 'Save birthday');
});

defineScreen('marker-sheet-birthday', 'data=sample', (page) => tapButton(page, 'Sam turns 35'));

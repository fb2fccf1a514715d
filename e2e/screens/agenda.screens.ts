import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, openTab, tapButton, tapControl } from '@/e2e/support/preview';

function openAgenda(page) {
  return openTab(page, 'Agenda');
}

async function searchAgenda(page, query) {
  await openAgenda(page);
  await tapButton(page, 'Search');
  await fillField(page, 'Search events', query);
}

defineScreen('agenda-empty', '', openAgenda);
defineScreen('agenda-sample', 'data=sample', openAgenda);
defineScreen('agenda-crowded', 'data=crowded', openAgenda);
defineScreen('agenda-evening', 'data=sample&now=2027-03-11T21:00', openAgenda);

defineScreen('agenda-crowded-scrolled', 'data=crowded', async (page) => {
  await openAgenda(page);
  await page.getByText('Conference').last().waitFor();
  await page.getByTestId('agenda-list').evaluate((list) => (list.scrollTop = 1450));
});

defineScreen('agenda-earlier', 'data=sample', async (page) => {
  await openAgenda(page);
  await tapButton(page, 'Show earlier days');
});

defineScreen('search-empty', 'data=sample', (page) => searchAgenda(page, ''));
defineScreen('search-no-results', 'data=sample', (page) => searchAgenda(page, 'dentist'));
defineScreen('search-upcoming', 'data=crowded', (page) => searchAgenda(page, 'leo'));

defineScreen('search-past', 'data=sample', async (page) => {
  await searchAgenda(page, 'maya');
  await tapControl(page, 'radio', 'Past');
});

import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, openMenuSection, openTab, tapButton } from '@/e2e/support/preview';

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function openStatement(page, clientName) {
  await openTab(page, 'Clients');
  await tapButton(page, new RegExp(`^${clientName}[^·]*$`));
  await scrollToHeading(page, 'Statement');
}

async function openNewRate(page) {
  await openStatement(page, 'Leo Marsh');
  await tapButton(page, 'Add a rate');
}

defineScreen('statement-unpaid', 'data=sample', (page) => openStatement(page, 'Maya Lind'));

defineScreen('statement-no-rate', 'data=sample', (page) => openStatement(page, 'Leo Marsh'));

defineScreen('statement-empty', 'data=sample', (page) => openStatement(page, 'Sam Wren'));

defineScreen('statement-paid', 'data=sample', async (page) => {
  await openStatement(page, 'Maya Lind');
  await tapButton(page, 'Show visits');
  await tapButton(page, 'Mark paid');
  await scrollToHeading(page, 'Statement');
});

defineScreen('statement-partly-paid', 'data=crowded&now=2027-03-11T20:00', async (page) => {
  await openStatement(page, 'Alexandria');
  await tapButton(page, 'Show visits');
  await scrollToHeading(page, 'Statement');
});

defineScreen('statement-share', 'data=sample', async (page) => {
  await openStatement(page, 'Maya Lind');
  await tapButton(page, 'Share');
});

defineScreen('rate-editor', 'data=sample', async (page) => {
  await openStatement(page, 'Maya Lind');
  await tapButton(page, /^\$40 an hour/);
});

defineScreen('rate-editor-invalid', 'data=sample', async (page) => {
  await openNewRate(page);
  await fillField(page, 'Amount', '1,200');
  await tapButton(page, 'Save rate');
});

defineScreen('rate-currency', 'data=sample', async (page) => {
  await openNewRate(page);
  await tapButton(page, 'Currency, USD');
});

defineScreen('overview-empty', '', (page) => openMenuSection(page, 'Monthly overview'));

defineScreen('overview-sample', 'data=sample', (page) => openMenuSection(page, 'Monthly overview'));

defineScreen('overview-crowded', 'data=crowded&now=2027-03-11T20:00', (page) =>
  openMenuSection(page, 'Monthly overview'),
);

defineScreen('overview-clients', 'data=crowded&now=2027-03-11T20:00', async (page) => {
  await openMenuSection(page, 'Monthly overview');
  await scrollToHeading(page, /^Clients/);
});

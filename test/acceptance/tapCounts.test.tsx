import {
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createTemplateFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import {
  dragBlock,
  listBlockLabels,
  pressDay,
  pressSlot,
  toggleCopyMode,
} from '@/test/support/calendar';
import { countTouches, openTab, pressButton, pressRadio } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { listDates } from '@/utils/localDate';

const templates = [createTemplateFixture({ name: 'Shift' })];
const events = [createEventFixture({ title: 'Gym', start: '2027-03-10T18:00' })];
const home = createLocationFixture({ name: 'Home' });

it('adds an event from a template in 2 touches', async () => {
  const { repository } = await renderApp({ records: { templates } });

  const touchCount = await countTouches(async () => {
    await pressSlot('2027-03-11', '10:00');
    await pressButton('Shift');
  });

  expect(repository.records.events).toMatchObject([{ title: 'Shift', start: '2027-03-11T10:00' }]);
  expect(touchCount).toBe(2);
});

it('adds an event with a client and their location in 3 touches', async () => {
  const client = createClientFixture({ name: 'Maya Lind', locationId: home.id });
  const { repository } = await renderApp({
    records: { templates, clients: [client], locations: [home] },
  });

  const touchCount = await countTouches(async () => {
    await pressSlot('2027-03-11', '10:00');
    await pressRadio('Maya Lind');
    await pressButton('Shift');
  });

  expect(repository.records.events).toMatchObject([
    { clientIds: [client.id], locationId: home.id },
  ]);
  expect(touchCount).toBe(3);
});

it('makes ten copies of an event in 13 touches', async () => {
  const { repository } = await renderApp({ records: { events } });

  const touchCount = await countTouches(async () => {
    await toggleCopyMode();
    await pressButton(/^Gym/);
    for (const date of listDates('2027-03-08', '2027-03-12')) {
      await pressSlot(date, '07:00');
      await pressSlot(date, '12:00');
    }
    await pressButton('Done');
  });

  expect(repository.records.events).toHaveLength(11);
  expect(touchCount).toBe(13);
});

it('puts a template on ten days of a month in 14 touches', async () => {
  const { repository } = await renderApp({ records: { templates } });
  await pressRadio('Month');

  const touchCount = await countTouches(async () => {
    await toggleCopyMode();
    await pressButton('Use a template');
    await pressButton('Shift');
    for (const date of listDates('2027-03-15', '2027-03-24')) await pressDay(date);
    await pressButton('Done');
  });

  expect(repository.records.events).toHaveLength(10);
  expect(touchCount).toBe(14);
});

it('copies this week to the next in 3 touches', async () => {
  await renderApp({ records: { events } });

  const touchCount = await countTouches(async () => {
    await toggleCopyMode();
    await pressButton('Copy this week');
    await pressButton('Copy 1 event');
  });

  expect(listBlockLabels('2027-03-17')).toEqual(['Gym, Wed 17 Mar · 18:00 – 19:00']);
  expect(touchCount).toBe(3);
});

it('moves an event in 1 touch', async () => {
  const { repository } = await renderApp({ records: { events } });

  const touchCount = await countTouches(() => dragBlock(/^Gym/, { dayCount: 1, minuteCount: -45 }));

  expect(repository.records.events).toMatchObject([{ start: '2027-03-11T17:15' }]);
  expect(touchCount).toBe(1);
});

it('takes the visible week off in 3 touches', async () => {
  const { repository } = await renderApp({
    records: { weeklyRules: [createWeeklyRuleFixture({ weekdays: [4, 5] })] },
  });

  const touchCount = await countTouches(async () => {
    await toggleCopyMode();
    await pressButton('Time off');
    await pressButton('Take time off');
  });

  expect(repository.records.weeklyRules[0].skippedDates).toEqual(['2027-03-11', '2027-03-12']);
  expect(touchCount).toBe(3);
});

it.each([
  ['day view', () => pressRadio('Day')],
  ['Agenda', () => openTab('Agenda')],
])('navigates to the next appointment from %s in 1 touch', async (_screenName, openScreen) => {
  const { navigationLinks } = await renderApp({
    records: { locations: [home], events: [{ ...events[0], locationId: home.id }] },
  });
  await openScreen();

  const touchCount = await countTouches(() => pressButton(/^Navigate/));

  expect(navigationLinks.openUrl).toHaveBeenCalledWith(
    expect.stringContaining('52.520000,13.405000'),
  );
  expect(touchCount).toBe(1);
});

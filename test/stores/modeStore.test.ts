import times from 'lodash/times';

import { createEventFixture, createTemplateFixture } from '@/dev/data/recordFixtures';
import { createStores } from '@/stores/createStores';
import { createFakeServices } from '@/test/fakes/createFakeServices';

const SLOT = { date: '2027-03-11', time: '18:00' };

async function startCopying(source = { type: 'event', eventId: 'gym' }) {
  const services = createFakeServices({
    events: [createEventFixture({ id: 'gym' })],
    templates: [createTemplateFixture({ id: 'shift' })],
  });
  const { plannerStore, modeStore, toastStore } = createStores(services);
  const actions = { ...plannerStore.getState().actions, ...modeStore.getState().actions };
  await actions.loadPlanner();
  actions.startCopyMode(source);
  return { ...actions, modeStore, toastStore };
}

it('stops at 200 copies', async () => {
  const { pasteCopy, getPlannerData } = await startCopying();

  times(201, () => pasteCopy(SLOT));

  expect(getPlannerData().eventsByDate.get('2027-03-11')).toHaveLength(200);
});

it('names the limit when it refuses a copy', async () => {
  const { pasteCopy, toastStore } = await startCopying();

  times(201, () => pasteCopy(SLOT));

  expect(toastStore.getState().toast.message).toBe('You can make up to 200 copies at a time');
});

it('clears a source that is deleted', async () => {
  const { commitChanges, modeStore } = await startCopying();

  await commitChanges({ events: { remove: ['gym'] } });

  expect(modeStore.getState().mode.source).toBeNull();
});

it('adds a template to a whole day at the time of its last slot', async () => {
  const { pasteCopy, getPlannerData } = await startCopying({
    type: 'template',
    templateId: 'shift',
    clientId: null,
    defaultTime: '09:00',
  });
  pasteCopy(SLOT);

  pasteCopy({ date: '2027-03-20', time: null });

  expect(getPlannerData().eventsByDate.get('2027-03-20')).toMatchObject([
    { start: '2027-03-20T18:00' },
  ]);
});

import sum from 'lodash/sum';
import times from 'lodash/times';

import { generateRecords } from '@/dev/data/generatedRecords';
import { createEventFixture } from '@/dev/data/recordFixtures';
import { createEmptyRecords } from '@/domain/planner/plannerData';
import { createPagedRepository } from '@/services/storage/repository.service';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';

const event = createEventFixture();

async function storeRecords(records) {
  const storage = createMemoryStorage();
  const repository = createPagedRepository(storage);
  await repository.replaceRecords({ ...createEmptyRecords(), ...records });
  return { storage, repository };
}

function reloadRecords(storage) {
  return createPagedRepository(storage).loadRecords();
}

describe('loading', () => {
  it('reports a fresh install as empty', async () => {
    expect(await reloadRecords(createMemoryStorage())).toEqual({ status: 'empty' });
  });

  it('returns the committed records and settings', async () => {
    const { storage, repository } = await storeRecords({ settings: { weekDays: 3 } });

    await repository.writeChanges({ events: { put: [event] }, settings: { clock: '12' } });

    expect((await reloadRecords(storage)).records).toEqual({
      ...createEmptyRecords(),
      events: [event],
      settings: { weekDays: 3, clock: '12' },
    });
  });

  it('reads at most 50 pages per query', async () => {
    const pageSizedEvents = times(60, (index) => ({
      id: `event-${index}`,
      note: 'x'.repeat(20_000),
    }));
    const { storage } = await storeRecords({ events: pageSizedEvents });
    const multiGet = jest.spyOn(storage, 'multiGet');

    await reloadRecords(storage);

    expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([50, 10]);
  });

  it('removes a page that the root does not name', async () => {
    const { storage } = await storeRecords({ events: [event] });
    storage.values.set('dittoday:page:99', '[]');

    await reloadRecords(storage);

    expect(await storage.getAllKeys()).toEqual(['dittoday:page:1', 'dittoday:root']);
  });

  it('refuses a newer format version without touching it', async () => {
    const entries = [
      ['dittoday:root', '{"formatVersion":2}'],
      ['dittoday:page:1', '[]'],
    ];
    const storage = createMemoryStorage(entries);

    expect(await reloadRecords(storage)).toEqual({ status: 'newerFormat' });
    expect([...storage.values]).toEqual(entries);
  });
});

describe.each([
  ['a missing page', (values) => values.delete('dittoday:page:1')],
  ['a truncated page', (values) => values.set('dittoday:page:1', '[{"id":')],
  ['a page without records', (values) => values.set('dittoday:page:1', '[null]')],
  ['a missing root', (values) => values.delete('dittoday:root')],
  ['a truncated root', (values) => values.set('dittoday:root', '{"formatVersion":1')],
])('storage with %s', (_description, corruptValues) => {
  let storage;
  let repository;

  beforeEach(async () => {
    ({ storage, repository } = await storeRecords({ events: [event] }));
    corruptValues(storage.values);
  });

  it('fails to load, and stays untouched', async () => {
    const expectedEntries = [...storage.values];

    await expect(repository.loadRecords()).rejects.toThrow();
    expect([...storage.values]).toEqual(expectedEntries);
  });

  it('refuses changes', async () => {
    await repository.loadRecords().catch(() => {});

    await expect(repository.writeChanges({})).rejects.toThrow('requires a successful loadRecords');
  });

  it('can be replaced', async () => {
    await createPagedRepository(storage).replaceRecords({
      ...createEmptyRecords(),
      events: [event],
    });

    expect((await reloadRecords(storage)).records.events).toEqual([event]);
  });
});

describe('value sizes', () => {
  it('pads the root past 1,024 characters', async () => {
    const { storage } = await storeRecords({});

    expect(storage.values.get('dittoday:root').length).toBeGreaterThan(1024);
  });

  it('keeps a small collection in one value', async () => {
    const { storage, repository } = await storeRecords({ events: [event] });

    await repository.writeChanges({ events: { put: [createEventFixture()] } });

    expect(await storage.getAllKeys()).toEqual(['dittoday:root', 'dittoday:page:2']);
  });

  it('splits a page whose records grow', async () => {
    const events = times(50, () => createEventFixture());
    const { storage, repository } = await storeRecords({ events });

    await repository.writeChanges({
      events: { put: events.map((record) => ({ ...record, comment: 'x'.repeat(2000) })) },
    });

    expect([...storage.values.values()].filter((value) => value.length > 32_001)).toEqual([]);
  });

  it('loads 10,000 events with long CJK comments from values under 100 KB', async () => {
    const comment = '予'.repeat(2000);
    const { storage } = await storeRecords({
      events: times(10_000, () => createEventFixture({ comment })),
    });

    expect((await reloadRecords(storage)).records.events).toHaveLength(10_000);
    expect(
      Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value))),
    ).toBeLessThan(100_000);
  });

  it('writes under 100 KB for each event added to 50,000', async () => {
    const records = generateRecords('2027-03-10', { eventCount: 50_000 });
    const { storage, repository } = await storeRecords(records);
    const beforeMutation = jest.spyOn(storage, 'beforeMutation');
    const byteCounts = [];

    // 100 events fill more than one page, so one of the commits is the worst case.
    for (const newEvent of times(100, () => createEventFixture())) {
      beforeMutation.mockClear();
      await repository.writeChanges({
        events: { put: [newEvent] },
        templates: { put: [records.templates[0]] },
      });
      byteCounts.push(
        sum(beforeMutation.mock.calls.map(([, value = '']) => Buffer.byteLength(value))),
      );
    }

    expect(Math.max(...byteCounts)).toBeLessThan(100_000);
  });
});

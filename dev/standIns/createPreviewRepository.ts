import * as idb from 'idb-keyval';

import { DATA_SETS } from '@/dev/data/dataSets';
import type { PreviewOptions } from '@/dev/previewOptions';
import { createPagedRepository, type KeyValueStorage } from '@/services/storage/repository.service';
import type { LocalDate } from '@/types/date.types';
import type { Repository } from '@/types/repository.types';

const SEEDED_DATA_SET_KEY = 'seededDataSet';

/** AsyncStorage's web build uses localStorage, whose 5 MB cannot hold the large data set. */
function createIndexedDbStorage(): KeyValueStorage {
  const store = idb.createStore('dittoday-storage', 'values');
  return {
    getAllKeys: () => idb.keys<string>(store),
    getItem: async (key) => (await idb.get<string>(key, store)) ?? null,
    setItem: (key, value) => idb.set(key, value, store),
    multiGet: async (keys) => {
      const values = await idb.getMany<string>([...keys], store);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) =>
      idb.setMany(
        entries.map(([key, value]) => [key, value]),
        store,
      ),
    multiRemove: (keys) => idb.delMany([...keys], store),
  };
}

/** The real repository, with the seeding and the failures that the query parameters ask for. */
export function createPreviewRepository(
  { dataSetName, failReads, failWrites }: PreviewOptions,
  today: LocalDate,
): Repository {
  const repository = createPagedRepository(createIndexedDbStorage());
  const rejectWrite = (): Promise<void> =>
    Promise.reject(new Error('Write rejected by failWrites=1'));

  /** Seeds once per tab, so that a reload keeps the user's changes. */
  async function seedDataSet(name: string): Promise<void> {
    const createRecords = DATA_SETS[name];
    if (!createRecords || sessionStorage.getItem(SEEDED_DATA_SET_KEY) === name) return;
    await repository.replaceRecords(createRecords(today));
    sessionStorage.setItem(SEEDED_DATA_SET_KEY, name);
  }

  return {
    async loadRecords() {
      if (failReads) throw new Error('Read rejected by failReads=1');
      if (dataSetName) await seedDataSet(dataSetName);
      return repository.loadRecords();
    },
    writeChanges: failWrites ? rejectWrite : repository.writeChanges,
    replaceRecords: failWrites ? rejectWrite : repository.replaceRecords,
  };
}

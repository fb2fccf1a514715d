import { createEmptyRecords } from '@/domain/planner/plannerData';
import { COLLECTION_NAMES } from '@/types/planner.types';

/** A `Repository` over plain arrays. Set `failReads` or `failWrites` to make its calls reject. */
export function createMemoryRepository(initialRecords?) {
  const repository = {
    records: { ...createEmptyRecords(), ...initialRecords },
    writeCount: 0,
    failReads: false,
    failWrites: false,

    async loadRecords() {
      if (repository.failReads) throw new Error('Read rejected by failReads');
      const isEmpty = !initialRecords && repository.writeCount === 0;
      return isEmpty ? { status: 'empty' } : { status: 'loaded', records: repository.records };
    },

    async writeChanges(changeSet) {
      const records = {
        ...repository.records,
        settings: { ...repository.records.settings, ...changeSet.settings },
      };
      for (const name of COLLECTION_NAMES) {
        const { put = [], remove = [] } = changeSet[name] ?? {};
        const recordsById = new Map(
          [...records[name], ...put].map((record) => [record.id, record]),
        );
        remove.forEach((id) => recordsById.delete(id));
        records[name] = [...recordsById.values()];
      }
      await repository.replaceRecords(records);
    },

    async replaceRecords(records) {
      if (repository.failWrites) throw new Error('Write rejected by failWrites');
      repository.records = records;
      repository.writeCount++;
    },
  };
  return repository;
}

import type { CollectionChanges, PlannerRecord } from '@/types/planner.types';

/** Android cannot read a value over about 2 MB, and a commit rewrites each page that it touches. */
const MAX_PAGE_LENGTH = 32_000;

export interface Page {
  id: number;
  records: readonly PlannerRecord[];
}

export interface PagedCollection {
  pages: readonly Page[];
  pageByRecordId: Map<string, Page>;
}

interface PageUpdate {
  /** The collection's pages after the change. */
  pages: Page[];
  addedPages: Page[];
  replacedPages: Page[];
}

export function createPagedCollection(pages: Page[]): PagedCollection {
  const collection: PagedCollection = { pages: [], pageByRecordId: new Map() };
  applyPageUpdate(collection, { pages, addedPages: pages, replacedPages: [] });
  return collection;
}

export function splitIntoPages(
  records: Iterable<PlannerRecord>,
  createPageId: () => number,
): Page[] {
  const pages: Page[] = [];
  let pageRecords: PlannerRecord[] = [];
  let remainingLength = 0;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length + ','.length;
    if (recordLength > remainingLength) {
      pageRecords = [];
      pages.push({ id: createPageId(), records: pageRecords });
      remainingLength = MAX_PAGE_LENGTH;
    }
    pageRecords.push(record);
    remainingLength -= recordLength;
  }
  return pages;
}

/**
 * Computes the pages that `changes` replace, without modifying `collection`. A record stays on
 * its page and a new one goes to the last page; a page that outgrows the limit is split.
 */
export function planPageUpdate(
  collection: PagedCollection,
  changes: CollectionChanges,
  createPageId: () => number,
): PageUpdate {
  const lastPage = collection.pages.at(-1);
  if (!lastPage) {
    const pages = splitIntoPages(changes.put ?? [], createPageId);
    return { pages, addedPages: pages, replacedPages: [] };
  }

  const drafts = new Map<Page, Map<string, PlannerRecord>>();
  const getDraft = (recordId: string): Map<string, PlannerRecord> => {
    const page = collection.pageByRecordId.get(recordId) ?? lastPage;
    const draft = drafts.get(page) ?? new Map(page.records.map((record) => [record.id, record]));
    drafts.set(page, draft);
    return draft;
  };
  changes.remove?.forEach((id) => getDraft(id).delete(id));
  changes.put?.forEach((record) => getDraft(record.id).set(record.id, record));

  const replacements = new Map(
    [...drafts].map(([page, draft]) => [page, splitIntoPages(draft.values(), createPageId)]),
  );
  return {
    pages: collection.pages.flatMap((page) => replacements.get(page) ?? page),
    addedPages: [...replacements.values()].flat(),
    replacedPages: [...replacements.keys()],
  };
}

export function applyPageUpdate(collection: PagedCollection, update: PageUpdate): void {
  collection.pages = update.pages;
  for (const page of update.replacedPages) {
    page.records.forEach((record) => collection.pageByRecordId.delete(record.id));
  }
  for (const page of update.addedPages) {
    page.records.forEach((record) => collection.pageByRecordId.set(record.id, page));
  }
}

import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';

import { listChangedCollections } from '@/domain/planner/changeSet';
import { mapCollections } from '@/domain/planner/plannerData';
import type { ChangeSet, CollectionName, PlannerRecords } from '@/types/planner.types';
import type { LoadResult, Repository } from '@/types/repository.types';

import {
  getPageKey,
  hasNewerFormat,
  listPageIds,
  parsePageRecords,
  parseRoot,
  ROOT_KEY,
  serializeRoot,
  type StorageRoot,
} from './storageFormat';
import {
  applyPageUpdate,
  createPagedCollection,
  type Page,
  type PagedCollection,
  planPageUpdate,
  splitIntoPages,
} from './storagePages';

/** Android runs a query again for each 2 MB of its result; this many full pages stay below that. */
const PAGES_PER_READ = 50;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'multiRemove' | 'multiSet' | 'setItem'
>;

interface StoredState {
  collections: Record<CollectionName, PagedCollection>;
  settings: StorageRoot['settings'];
  hasRoot: boolean;
}

function getPageIds(pages: readonly Page[]): number[] {
  return pages.map((page) => page.id);
}

/**
 * Stores each collection as pages of JSON under a root value that lists them. A commit writes new
 * pages, then the root, then removes the replaced pages: writing the root is the commit point.
 */
export function createPagedRepository(storage: KeyValueStorage): Repository {
  let storedState: StoredState | null = null;
  let lastPageId = 0;

  function createPageId(): number {
    return ++lastPageId;
  }

  function setStoredPages(
    pages: Record<CollectionName, Page[]>,
    settings: StorageRoot['settings'],
    hasRoot: boolean,
  ): void {
    storedState = {
      collections: mapCollections((name) => createPagedCollection(pages[name])),
      settings,
      hasRoot,
    };
  }

  /** Also reserves the ids, so that no later write overwrites a stored page. */
  async function readStoredPageIds(): Promise<number[]> {
    const pageIds = listPageIds(await storage.getAllKeys());
    lastPageId = pageIds.reduce((maxId, pageId) => Math.max(maxId, pageId), lastPageId);
    return pageIds;
  }

  async function readPageJson(pageIds: number[]): Promise<Map<string, string | null>> {
    const entries = [];
    // In sequence, because AsyncStorage merges concurrent calls into one query.
    for (const keys of chunk(pageIds.map(getPageKey), PAGES_PER_READ)) {
      entries.push(...(await storage.multiGet(keys)));
    }
    return new Map(entries);
  }

  async function removePages(pageIds: number[]): Promise<void> {
    if (pageIds.length === 0) return;
    // The root no longer names these pages, so after a failure the next load removes them.
    await storage.multiRemove(pageIds.map(getPageKey)).catch(() => undefined);
  }

  async function writePagesAndRoot(pages: Page[], root: StorageRoot): Promise<void> {
    if (pages.length > 0) {
      await storage.multiSet(
        pages.map((page) => [getPageKey(page.id), JSON.stringify(page.records)]),
      );
    }
    await storage.setItem(ROOT_KEY, serializeRoot(root));
  }

  async function loadRecords(): Promise<LoadResult> {
    storedState = null;
    const storedPageIds = await readStoredPageIds();
    const rootJson = await storage.getItem(ROOT_KEY);
    if (rootJson === null) {
      if (storedPageIds.length > 0)
        throw new Error(`Storage has ${storedPageIds.length} pages but no ${ROOT_KEY}`);
      setStoredPages(
        mapCollections(() => []),
        {},
        false,
      );
      return { status: 'empty' };
    }
    if (hasNewerFormat(rootJson)) return { status: 'newerFormat' };

    const { pageIds, settings } = parseRoot(rootJson);
    const referencedIds = new Set(Object.values(pageIds).flat());
    const jsonByKey = await readPageJson([...referencedIds]);
    const pages = mapCollections((name) =>
      pageIds[name].map((id) => ({
        id,
        records: parsePageRecords(id, jsonByKey.get(getPageKey(id))),
      })),
    );
    setStoredPages(pages, settings, true);
    await removePages(storedPageIds.filter((pageId) => !referencedIds.has(pageId)));
    const collections = mapCollections((name) => pages[name].flatMap((page) => page.records));
    return { status: 'loaded', records: { ...collections, settings } as PlannerRecords };
  }

  async function writeChanges(changeSet: ChangeSet): Promise<void> {
    const state = storedState;
    if (!state) throw new Error('writeChanges requires a successful loadRecords or replaceRecords');
    if (!state.hasRoot) {
      // Pages without a root mean data loss, so an interrupted first commit must leave a root.
      await writePagesAndRoot([], { pageIds: mapCollections(() => []), settings: {} });
      state.hasRoot = true;
    }

    const updates = new Map(
      listChangedCollections(changeSet).map((name) => [
        name,
        planPageUpdate(state.collections[name], changeSet[name] ?? {}, createPageId),
      ]),
    );
    const settings = { ...state.settings, ...changeSet.settings };
    const pageIds = mapCollections((name) =>
      getPageIds((updates.get(name) ?? state.collections[name]).pages),
    );
    await writePagesAndRoot(
      [...updates.values()].flatMap((update) => update.addedPages),
      { pageIds, settings },
    );

    state.settings = settings;
    updates.forEach((update, name) => applyPageUpdate(state.collections[name], update));
    await removePages([...updates.values()].flatMap((update) => getPageIds(update.replacedPages)));
  }

  async function replaceRecords(records: PlannerRecords): Promise<void> {
    const replacedPageIds = await readStoredPageIds();
    if (storedState?.hasRoot === false) await writeChanges({});
    const pages = mapCollections((name) => splitIntoPages(records[name], createPageId));
    const pageIds = mapCollections((name) => getPageIds(pages[name]));
    await writePagesAndRoot(Object.values(pages).flat(), { pageIds, settings: records.settings });
    setStoredPages(pages, records.settings, true);
    await removePages(replacedPageIds);
  }

  return { loadRecords, writeChanges, replaceRecords };
}

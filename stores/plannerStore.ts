import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyChangeSet, invertChangeSet, isValidChangeSet } from '@/domain/planner/changeSet';
import { createEmptyRecords, createPlannerData } from '@/domain/planner/plannerData';
import { detachMissingReferences } from '@/domain/planner/references';
import type { ChangeSet, PlannerData, PlannerRecords } from '@/types/planner.types';
import type { LoadResult, Repository } from '@/types/repository.types';
import type { Settings } from '@/types/settings.types';

import type { ToastState } from './toastStore';

type LoadStatus = 'loading' | 'unreadable' | LoadResult['status'];

export interface PlannerActions {
  getPlannerData: () => PlannerData;
  loadPlanner: () => Promise<void>;
  /**
   * Applies `changeSet` in memory at once and queues the write. With `undoMessage`, shows a toast
   * that reverts it. Resolves to false, after the rollback and its toast, when it was not stored.
   */
  commitChanges: (changeSet: ChangeSet, undoMessage?: string) => Promise<boolean>;
  /** Replaces the whole planner in one commit, without undo. Also works after a failed load. */
  replacePlanner: (records: PlannerRecords) => Promise<boolean>;
  /** Resolves to the stored data once every write queued so far has finished. */
  waitForWrites: () => Promise<PlannerData>;
}

export interface PlannerState {
  loadStatus: LoadStatus;
  data: PlannerData;
  actions: PlannerActions;
}

export function createPlannerStore(
  repository: Repository,
  defaultSettings: Settings,
  toastStore: StoreApi<ToastState>,
): StoreApi<PlannerState> {
  const { showToast, hideUndoToast } = toastStore.getState();
  let persistedData = createPlannerData(createEmptyRecords(), defaultSettings);
  /** Resolves to false when the last queued write, or one that it builds on, failed. */
  let writeQueue = Promise.resolve(true);

  return createStore<PlannerState>((set, get) => {
    function showSaveError(): void {
      showToast({ message: "Couldn't save", tone: 'error' });
    }

    function rollBackWrites(): void {
      writeQueue = Promise.resolve(true);
      set({ data: persistedData });
      showSaveError();
    }

    function commitData(data: PlannerData, writeData: () => Promise<void>): Promise<boolean> {
      const write = writeQueue.then(async (isPreviousWriteStored) => {
        if (!isPreviousWriteStored) return false;
        try {
          await writeData();
        } catch {
          rollBackWrites();
          return false;
        }
        persistedData = data;
        return true;
      });
      writeQueue = write;
      // An undo is valid only until the next commit.
      hideUndoToast();
      set({ data });
      return write;
    }

    async function commitChanges(
      requestedChanges: ChangeSet,
      undoMessage?: string,
    ): Promise<boolean> {
      if (!isValidChangeSet(requestedChanges)) {
        showSaveError();
        return false;
      }
      const previousData = get().data;
      // An undo or a rollback can remove a record that an open editor references.
      const changeSet = detachMissingReferences(previousData, requestedChanges);
      const write = commitData(applyChangeSet(previousData, changeSet), () =>
        repository.writeChanges(changeSet),
      );
      if (undoMessage) {
        showToast({
          message: undoMessage,
          tone: 'success',
          onUndo: () => commitChanges(invertChangeSet(previousData, changeSet)),
        });
      }
      return write;
    }

    async function replacePlanner(records: PlannerRecords): Promise<boolean> {
      const isStored = await commitData(createPlannerData(records, defaultSettings), () =>
        repository.replaceRecords(records),
      );
      if (isStored) set({ loadStatus: 'loaded' });
      return isStored;
    }

    async function waitForWrites(): Promise<PlannerData> {
      await writeQueue;
      return persistedData;
    }

    async function loadPlanner(): Promise<void> {
      set({ loadStatus: 'loading' });
      await writeQueue;
      try {
        const result = await repository.loadRecords();
        const records = result.status === 'loaded' ? result.records : createEmptyRecords();
        persistedData = createPlannerData(records, defaultSettings);
        set({ loadStatus: result.status, data: persistedData });
      } catch {
        set({ loadStatus: 'unreadable' });
      }
    }

    return {
      loadStatus: 'loading',
      data: persistedData,
      actions: {
        getPlannerData: () => get().data,
        loadPlanner,
        commitChanges,
        replacePlanner,
        waitForWrites,
      },
    };
  });
}

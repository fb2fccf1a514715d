import { listEventsStartingBetween } from '@/domain/events/eventQueries';
import { toPlannerRecords } from '@/domain/planner/plannerData';
import { createPagedRepository } from '@/services/storage/repository.service';
import { createPlannerStore } from '@/stores/plannerStore';
import { createToastStore } from '@/stores/toastStore';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';
import { DEFAULT_SETTINGS } from '@/test/support/createTestPlanner';
import { addDays } from '@/utils/localDate';
import { addMinutes, getDatePart } from '@/utils/localTime';

import { EVENT_ACTIONS } from './eventActions';
import {
  listCalendarDifferences,
  listDanglingReferences,
  listDoubledOccurrences,
  listStorageViolations,
} from './invariants';
import { SERIES_ACTIONS } from './seriesActions';

export const CHANGE_ACTIONS = { ...EVENT_ACTIONS, ...SERIES_ACTIONS };

// Days on each side of today. An event can move into the compared range from the wider read range.
const EDITED_DAY_COUNT = 14;
const COMPARED_DAY_COUNT = 32;
const READ_DAY_COUNT = 42;

/** Runs the real planner store and paged repository over in-memory storage. */
export async function createSimulation(random) {
  const storage = createMemoryStorage();
  const actionNames = [];
  const backups = [];
  let now = '2027-03-10T09:00';
  let idCount = 0;
  let toastStore;
  let plannerActions;
  let plannerBeforeLastChange;

  function getRange(dayCount) {
    return {
      fromDate: addDays(getDatePart(now), -dayCount),
      toDate: addDays(getDatePart(now), dayCount),
    };
  }

  function readEvents(planner = plannerActions.getPlannerData()) {
    const { fromDate, toDate } = getRange(READ_DAY_COUNT);
    return listEventsStartingBetween(planner, fromDate, toDate);
  }

  async function launchStore() {
    toastStore = createToastStore();
    plannerActions = createPlannerStore(
      createPagedRepository(storage),
      DEFAULT_SETTINGS,
      toastStore,
    ).getState().actions;
    await plannerActions.loadPlanner();
  }

  /** Commits one applicable action without waiting for its write. */
  function commitRandomChange() {
    const planner = plannerActions.getPlannerData();
    const events = readEvents();
    const editedRange = getRange(EDITED_DAY_COUNT);
    const context = {
      planner,
      events,
      nearbyEvents: events.filter(
        ({ start }) => start >= editedRange.fromDate && start <= editedRange.toDate,
      ),
      random,
      now,
      toDate: getRange(READ_DAY_COUNT).toDate,
      createId: () => `id-${++idCount}`,
    };
    let actionName;
    let change;
    while (!change) {
      actionName = random.pickItem(Object.keys(CHANGE_ACTIONS));
      change = CHANGE_ACTIONS[actionName](context);
    }
    actionNames.push(actionName);
    plannerBeforeLastChange = planner;
    return { ...change, write: plannerActions.commitChanges(change.changeSet, actionName) };
  }

  // Each step resolves to the events that the model expects after it.
  const steps = {
    async commitChange() {
      const { write, expectedEvents } = commitRandomChange();
      if (!(await write)) throw new Error(`commitChanges rejected ${actionNames.at(-1)}`);
      return expectedEvents;
    },

    /** Queues two commits, and fails one of their storage operations. */
    async failWrite() {
      let expectedEvents = readEvents();
      let remainingMutationCount = random.pickInteger(0, 6);
      storage.beforeMutation = (key) => {
        if (remainingMutationCount-- === 0) throw new Error(`Injected failure at ${key}`);
      };
      for (const change of [commitRandomChange(), commitRandomChange()]) {
        if (await change.write) expectedEvents = change.expectedEvents;
      }
      storage.beforeMutation = () => {};
      return expectedEvents;
    },

    async undoChange() {
      const onUndo = toastStore.getState().toast?.onUndo;
      if (!onUndo) return steps.commitChange();
      await onUndo();
      return readEvents(plannerBeforeLastChange);
    },

    async importBackup() {
      backups.push(plannerActions.getPlannerData());
      const backup = random.pickItem(backups.slice(-2));
      await plannerActions.replacePlanner(toPlannerRecords(backup));
      return readEvents(backup);
    },

    async restartApp() {
      const expectedEvents = readEvents();
      await launchStore();
      return expectedEvents;
    },
  };

  /** Advances the clock and runs one random step. Resolves to the violated invariants. */
  async function runStep() {
    now = addMinutes(now, random.pickInteger(0, 24) * 30);
    const stepName =
      random.pickInteger(0, 2) === 0 ? random.pickItem(Object.keys(steps)) : 'commitChange';
    actionNames.push(stepName);
    const expectedEvents = await steps[stepName]();
    const planner = plannerActions.getPlannerData();
    return [
      ...(await listStorageViolations(planner, storage)),
      ...listDanglingReferences(planner),
      ...listDoubledOccurrences(planner),
      ...listCalendarDifferences(readEvents(), expectedEvents, getRange(COMPARED_DAY_COUNT)),
    ].map((message) => `After ${actionNames.at(-1)} at ${now}: ${message}`);
  }

  await launchStore();
  return { runStep, actionNames };
}

import { AppState } from 'react-native';

import { planReminders } from '@/domain/reminders/planReminders';
import { diffReminders } from '@/domain/reminders/reminderDiff';
import type { Stores } from '@/stores/createStores';
import type { Permission } from '@/types/device.types';
import type { Services } from '@/types/services.types';
import { toLocalDateTime } from '@/utils/localTime';

/** Longer than the animations that follow a tap, and than the pause between two copies. */
export const RECONCILE_DELAY_MS = 1000;

interface ReminderReconciler {
  /** Debounced by `RECONCILE_DELAY_MS`. */
  reconcileLater: () => void;
  reconcileNow: () => void;
  cancelTimer: () => void;
}

/** Reminders from an import or a backup arrive without the prompt that the editors show. */
async function ensureAccess(permission: Permission): Promise<boolean> {
  const status = await permission.getStatus();
  const canPrompt = status === 'undetermined' && AppState.currentState !== 'background';
  return (canPrompt ? await permission.requestAccess() : status) === 'granted';
}

/** Makes the system's pending notifications match the stored planner. Runs are serialized. */
export function createReminderReconciler(
  { clock, notifications }: Services,
  { plannerStore, toastStore }: Stores,
): ReminderReconciler {
  let runQueue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasLastRunFailed = false;

  async function reconcileReminders(): Promise<void> {
    const plannerData = await plannerStore.getState().actions.waitForWrites();
    const pendingReminders = await notifications.listPendingReminders();
    const now = toLocalDateTime(clock.getNow());
    const { staleIds, missingReminders } = diffReminders(
      pendingReminders,
      planReminders(plannerData, now, notifications.maxPendingCount),
    );
    // Cancelling first keeps the pending count within the platform limit at every moment.
    if (staleIds.length > 0) await notifications.cancelReminders(staleIds);
    if (missingReminders.length > 0 && (await ensureAccess(notifications.permission)))
      await notifications.scheduleReminders(missingReminders);
    hasLastRunFailed = false;
  }

  /** A lasting failure is reported once, so that it does not replace every undo toast. */
  function reportFailure(): void {
    if (!hasLastRunFailed)
      toastStore.getState().showToast({ message: "Couldn't update your reminders", tone: 'error' });
    hasLastRunFailed = true;
  }

  function cancelTimer(): void {
    clearTimeout(timer);
  }

  function reconcileNow(): void {
    cancelTimer();
    runQueue = runQueue.then(reconcileReminders).catch(reportFailure);
  }

  function reconcileLater(): void {
    cancelTimer();
    // Timers do not run in the background, where an import can still finish.
    if (AppState.currentState === 'background') reconcileNow();
    else timer = setTimeout(reconcileNow, RECONCILE_DELAY_MS);
  }

  return { reconcileLater, reconcileNow, cancelTimer };
}

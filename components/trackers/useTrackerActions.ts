import { useDateTimePicker } from '@/components/sheets/useDateTimePicker';
import { useDialogs } from '@/components/sheets/useDialogs';
import { addCompletion, isDoneToday } from '@/domain/trackers/trackerHistory';
import { formatTrackerDueDate } from '@/domain/trackers/trackerText';
import { useServices } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClock';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';
import type { LocalDate } from '@/types/date.types';
import { localDateSchema } from '@/types/field.schemas';
import type { Tracker } from '@/types/tracker.types';
import { formatDate } from '@/utils/dateFormat';
import { addDays } from '@/utils/localDate';

interface TrackerActions {
  completeToday: (tracker: Tracker) => void;
  /** Asks for the date. */
  completeEarlier: (tracker: Tracker) => Promise<void>;
  /** Confirms first, and resolves to true once the tracker is deleted. */
  deleteTracker: (tracker: Tracker) => Promise<boolean>;
}

function findDateError(tracker: Tracker, date: LocalDate, today: LocalDate): string | undefined {
  if (date > today) return 'Choose today or an earlier date';
  if (tracker.history.includes(date)) return 'That day is already in the history';
  return localDateSchema.safeParse(date).error?.issues[0]?.message;
}

export function useTrackerActions(): TrackerActions {
  const { playHaptic } = useServices();
  const { commitChanges } = usePlannerActions();
  const { confirmAction } = useDialogs();
  const { pickDate } = useDateTimePicker();
  const { showToast } = useToast();
  const today = useToday();

  function completeToday(tracker: Tracker): void {
    // A second commit would replace the undo of the first one.
    if (isDoneToday(tracker, today)) return;
    const dueDateText = formatTrackerDueDate({ ...tracker, lastDoneDate: today }, today);
    commitChanges(
      addCompletion(tracker, today, today),
      `${tracker.name} done · due ${dueDateText}`,
    );
    playHaptic('success');
  }

  async function completeEarlier(tracker: Tracker): Promise<void> {
    const date = await pickDate('When was it done?', addDays(today, -1));
    if (!date) return;
    const errorMessage = findDateError(tracker, date, today);
    if (errorMessage) {
      showToast({ message: errorMessage, tone: 'error' });
      return;
    }
    commitChanges(
      addCompletion(tracker, date, today),
      `${tracker.name} done on ${formatDate(date, 'shortDayMonth')}`,
    );
    playHaptic('success');
  }

  async function deleteTracker({ id, name }: Tracker): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: 'Its history and its due dates in the calendar are removed too.',
      confirmLabel: 'Delete tracker',
    });
    return isConfirmed && commitChanges({ trackers: { remove: [id] } }, `${name} deleted`);
  }

  return { completeToday, completeEarlier, deleteTracker };
}

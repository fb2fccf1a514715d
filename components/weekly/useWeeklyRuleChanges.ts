import { useDialogs } from '@/components/sheets/useDialogs';
import { addWeeklyRule } from '@/domain/weekly/addWeeklyRule';
import {
  deleteWeeklyRule,
  type DeletionScope,
  listPastOccurrences,
} from '@/domain/weekly/deleteWeeklyRule';
import { listEditedOccurrences } from '@/domain/weekly/editedOccurrences';
import { formatRecurrence } from '@/domain/weekly/recurrenceText';
import { pauseWeeklyRule, resumeWeeklyRule } from '@/domain/weekly/ruleStatus';
import { updateWeeklyRule } from '@/domain/weekly/updateWeeklyRule';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { LocalDateTime } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import { toLocalDateTime } from '@/utils/localTime';
import { formatCount, joinDetails } from '@/utils/text';

/** Each function resolves to true once the change is stored. */
interface WeeklyRuleChanges {
  /** Adds the rule, or updates the one with the same id. */
  saveRule: (values: WeeklyRule, sourceEventId?: string) => Promise<boolean>;
  pauseRule: (rule: WeeklyRule) => Promise<boolean>;
  resumeRule: (rule: WeeklyRule) => Promise<boolean>;
  /** Asks for confirmation first. */
  removeRule: (rule: WeeklyRule) => Promise<boolean>;
}

export function useWeeklyRuleChanges(): WeeklyRuleChanges {
  const { clock, createId, playHaptic } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { chooseOption, confirmAction } = useDialogs();
  const getNow = (): LocalDateTime => toLocalDateTime(clock.getNow());

  function saveRule(values: WeeklyRule, sourceEventId?: string): Promise<boolean> {
    const plannerData = getPlannerData();
    const rule = plannerData.weeklyRules.get(values.id);
    if (rule) {
      return commitChanges(
        updateWeeklyRule(plannerData, rule, values, getNow(), createId),
        `${values.title} saved`,
      );
    }
    playHaptic('success');
    return commitChanges(
      addWeeklyRule(plannerData, values, getNow(), sourceEventId),
      joinDetails(`${values.title} added`, formatRecurrence(values)),
    );
  }

  function pauseRule(rule: WeeklyRule): Promise<boolean> {
    const now = getNow();
    const editedCount = listEditedOccurrences(getPlannerData(), rule.id).filter(
      (event) => event.start > now,
    ).length;
    return commitChanges(
      { weeklyRules: { put: [pauseWeeklyRule(rule, now)] } },
      joinDetails(
        `${rule.title} paused`,
        editedCount > 0 && formatCount(editedCount, 'edited event stays', 'edited events stay'),
      ),
    );
  }

  function resumeRule(rule: WeeklyRule): Promise<boolean> {
    return commitChanges(
      { weeklyRules: { put: [resumeWeeklyRule(rule, getNow())] } },
      `${rule.title} resumed`,
    );
  }

  /** Resolves to `undefined` when the user cancels the deletion. */
  async function chooseDeletionScope(rule: WeeklyRule): Promise<DeletionScope | undefined> {
    const title = `Delete ${rule.title}?`;
    const pastCount = listPastOccurrences(getPlannerData(), rule, getNow()).length;
    if (pastCount === 0) {
      const isConfirmed = await confirmAction({
        title,
        message: 'Its upcoming events leave your calendar.',
        confirmLabel: 'Delete weekly event',
      });
      return isConfirmed ? 'upcoming' : undefined;
    }
    return chooseOption<DeletionScope>({
      title,
      subtitle: 'Its upcoming events leave your calendar.',
      options: [
        {
          label: 'Keep past events',
          subtitle: `${formatCount(pastCount, 'event stays', 'events stay')} in your calendar`,
          icon: 'history',
          value: 'upcoming',
        },
        {
          label: 'Delete past events too',
          icon: 'delete-outline',
          isDestructive: true,
          value: 'all',
        },
      ],
    });
  }

  async function removeRule(rule: WeeklyRule): Promise<boolean> {
    const scope = await chooseDeletionScope(rule);
    if (!scope) return false;
    return commitChanges(
      deleteWeeklyRule(getPlannerData(), rule.id, scope, getNow(), createId),
      `${rule.title} deleted`,
    );
  }

  return { saveRule, pauseRule, resumeRule, removeRule };
}

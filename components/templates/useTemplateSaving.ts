import { useDialogs } from '@/components/sheets/useDialogs';
import { createTemplateSource } from '@/domain/calendar/copySource';
import { findRecord } from '@/domain/planner/plannerData';
import { getFirstUnstartedDate } from '@/domain/weekly/ruleDates';
import {
  applyWeeklyOption,
  getWeeklyTime,
  listInheritedRuleEdits,
  type TemplateFormValues,
} from '@/domain/weekly/templateRules';
import { useServices } from '@/hooks/useAppContext';
import { useModeActions } from '@/hooks/useCalendar';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useTemplatePlanning } from '@/hooks/useTemplatePlanning';
import type { LocalDateTime } from '@/types/date.types';
import type { Template, WeeklyRule } from '@/types/event.types';
import type { RootStackParamList } from '@/types/navigation.types';
import { getDatePart, toLocalDateTime } from '@/utils/localTime';
import { formatCount } from '@/utils/text';

/**
 * Returns a function that stores the template form with its weekly option, and resolves to true
 * once it is stored. With `firstEventStart`, it also adds an event from the template.
 */
export function useTemplateSaving(
  primaryRuleId: string | undefined,
  { firstEventStart, firstEventClientId, copySource }: RootStackParamList['TemplateEditor'],
): (values: TemplateFormValues) => Promise<boolean> {
  const { clock, createId } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { chooseOption } = useDialogs();
  const { startCopyMode } = useModeActions();
  const planTemplate = useTemplatePlanning();
  const getNow = (): LocalDateTime => toLocalDateTime(clock.getNow());

  /** Resolves to the rule edits to apply, or to `undefined` when the user cancels. */
  async function chooseRuleEdits(template: Template): Promise<WeeklyRule[] | undefined> {
    const editedRules = listInheritedRuleEdits(getPlannerData(), template, getNow());
    if (editedRules.length === 0) return [];
    return chooseOption<WeeklyRule[]>({
      title: `Change ${template.name}`,
      subtitle: `${formatCount(editedRules.length, 'weekly event uses', 'weekly events use')} this template.`,
      options: [
        {
          label: 'Only the template',
          subtitle: 'Your calendar stays as it is',
          icon: 'dashboard-customize',
          value: [],
        },
        {
          label: 'Weekly events too',
          subtitle: 'From now on. Past events stay as they are',
          icon: 'event-repeat',
          value: editedRules,
        },
      ],
    });
  }

  return async ({ weekdays, weeklyTime, ...template }) => {
    const editedRules = await chooseRuleEdits(template);
    if (!editedRules) return false;

    const now = getNow();
    const time = getWeeklyTime(weeklyTime, template.defaultStart);
    const startDate = firstEventStart
      ? getDatePart(firstEventStart)
      : getFirstUnstartedDate(time, now);
    const weeklyOption = { ruleId: primaryRuleId, weekdays, time, startDate, editedRules };
    if (firstEventStart) {
      const client = findRecord(getPlannerData().clients, firstEventClientId);
      return planTemplate(template, firstEventStart, client, weeklyOption);
    }

    const ruleChanges = applyWeeklyOption(getPlannerData(), template, weeklyOption, now, createId);
    const isStored = await commitChanges(
      { ...ruleChanges, templates: { put: [template] } },
      `${template.name} saved`,
    );
    if (isStored && copySource)
      startCopyMode(createTemplateSource(getPlannerData(), template, copySource.clientId));
    return isStored;
  };
}

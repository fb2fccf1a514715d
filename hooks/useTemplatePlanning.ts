import { addTemplateEvent } from '@/domain/events/eventChanges';
import { createEventFromTemplate } from '@/domain/events/eventFactory';
import { formatEventStart } from '@/domain/events/eventTime';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { applyChangeSet, mergeChangeSets } from '@/domain/planner/changeSet';
import { applyWeeklyOption, type WeeklyOption } from '@/domain/weekly/templateRules';
import type { Client } from '@/types/client.types';
import type { LocalDateTime } from '@/types/date.types';
import type { Template } from '@/types/event.types';
import { toLocalDateTime } from '@/utils/localTime';

import { useServices } from './useAppContext';
import { usePlannerActions } from './usePlanner';

/**
 * Returns a function that stores `template` and one event from it, with an undo toast.
 * `weeklyOption` is applied in the same commit.
 */
export function useTemplatePlanning(): (
  template: Template,
  start: LocalDateTime,
  client?: Client,
  weeklyOption?: WeeklyOption,
) => Promise<boolean> {
  const { clock, createId, playHaptic } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();

  return (template, start, client, weeklyOption) => {
    const event = createEventFromTemplate(template, createId(), start, client);
    const startText = formatEventStart(event, getPlannerData().settings.clock);
    const now = clock.getNow();
    const eventChanges = addTemplateEvent(template, event, now);
    const ruleChanges = weeklyOption
      ? applyWeeklyOption(
          applyChangeSet(getPlannerData(), eventChanges),
          template,
          weeklyOption,
          toLocalDateTime(now),
          createId,
        )
      : {};
    playHaptic('success');
    return commitChanges(
      mergeChangeSets([eventChanges, ruleChanges]),
      `${formatEventTitle(event, getPlannerData().clients)} added · ${startText}`,
    );
  };
}

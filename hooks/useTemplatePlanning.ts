import { addTemplateEvent } from '@/domain/events/eventChanges';
import { createEventFromTemplate } from '@/domain/events/eventFactory';
import { formatEventStart } from '@/domain/events/eventTime';
import type { Client } from '@/types/client.types';
import type { LocalDateTime } from '@/types/date.types';
import type { Template } from '@/types/event.types';

import { useServices } from './useAppContext';
import { usePlannerActions } from './usePlanner';

/** Returns a function that stores `template` and one event from it, with an undo toast. */
export function useTemplatePlanning(): (
  template: Template,
  start: LocalDateTime,
  client?: Client,
) => Promise<boolean> {
  const { clock, createId, playHaptic } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();

  return (template, start, client) => {
    const event = createEventFromTemplate(template, createId(), start, client);
    const startText = formatEventStart(event, getPlannerData().settings.clock);
    playHaptic('success');
    return commitChanges(
      addTemplateEvent(template, event, clock.getNow()),
      `${event.title} added · ${startText}`,
    );
  };
}

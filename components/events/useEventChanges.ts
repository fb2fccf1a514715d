import isEqual from 'lodash/isEqual';

import { useTimeOffDeletion } from '@/components/timeOff/useTimeOffDeletion';
import { useOccurrenceScope } from '@/components/weekly/useOccurrenceScope';
import { deleteEvent, saveEvent } from '@/domain/events/eventChanges';
import { findEvent } from '@/domain/events/eventQueries';
import { isTimeOffEvent } from '@/domain/timeOff/timeOff';
import { detachOccurrence } from '@/domain/weekly/editedOccurrences';
import {
  canUpdateFollowing,
  deleteFollowingOccurrences,
  findSeriesRule,
  updateFollowingOccurrences,
} from '@/domain/weekly/followingOccurrences';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { CalendarEvent } from '@/types/event.types';

/**
 * Each function resolves to true once the change is stored. For an occurrence of a weekly rule,
 * updating and removing first ask whether the following occurrences change too.
 */
interface EventChanges {
  addEvent: (event: CalendarEvent) => Promise<boolean>;
  updateEvent: (event: CalendarEvent) => Promise<boolean>;
  removeEvent: (event: CalendarEvent) => Promise<boolean>;
}

export function useEventChanges(): EventChanges {
  const { createId, playHaptic } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const chooseScope = useOccurrenceScope();
  const removeTimeOff = useTimeOffDeletion();

  function addEvent(event: CalendarEvent): Promise<boolean> {
    playHaptic('success');
    return commitChanges(saveEvent(getPlannerData(), event, createId), `${event.title} added`);
  }

  async function updateEvent(editedEvent: CalendarEvent): Promise<boolean> {
    const event = findEvent(getPlannerData(), editedEvent.id);
    // An undo or a rollback can remove the event while its editor is open.
    if (!event) return addEvent(detachOccurrence(editedEvent));
    if (isEqual(event, editedEvent)) return true;

    const rule = findSeriesRule(getPlannerData(), event);
    const edit = rule && { rule, event, editedEvent };
    const scope =
      edit && canUpdateFollowing(edit) ? await chooseScope('update', edit.rule, event) : 'single';
    if (!scope) return false;
    return commitChanges(
      edit && scope === 'following'
        ? updateFollowingOccurrences(getPlannerData(), edit, createId)
        : saveEvent(getPlannerData(), editedEvent, createId),
      `${editedEvent.title} saved`,
    );
  }

  async function removeEvent(event: CalendarEvent): Promise<boolean> {
    if (isTimeOffEvent(event)) return removeTimeOff(event);

    const rule = findSeriesRule(getPlannerData(), event);
    const scope = rule ? await chooseScope('delete', rule, event) : 'single';
    if (!scope) return false;
    return commitChanges(
      rule && scope === 'following'
        ? deleteFollowingOccurrences(getPlannerData(), rule, event)
        : deleteEvent(getPlannerData(), event),
      `${event.title} deleted`,
    );
  }

  return { addEvent, updateEvent, removeEvent };
}

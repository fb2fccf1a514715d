import { useEffect, useEffectEvent } from 'react';

import { EventDetailSheet } from '@/components/events/EventDetailSheet';
import { useDirections } from '@/components/locations/useDirections';
import { MarkerSheet } from '@/components/markers/MarkerSheet';
import { findEvent } from '@/domain/events/eventQueries';
import { findRecord } from '@/domain/planner/plannerData';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { ReminderResponse } from '@/types/reminderServices.types';

/** Opens the target of each tapped notification above the current screen. */
export function useReminderResponses(): void {
  const { notifications } = useServices();
  const { getPlannerData } = usePlannerActions();
  const { openSheet } = useSheet();
  const openDirections = useDirections();

  const handleResponse = useEffectEvent(({ target, action }: ReminderResponse) => {
    if (target.type === 'markers') openSheet(<MarkerSheet date={target.date} />);
    if (target.type !== 'event') return;

    openSheet(<EventDetailSheet eventId={target.eventId} />);
    const event = findEvent(getPlannerData(), target.eventId);
    const location = findRecord(getPlannerData().locations, event?.locationId);
    if (action === 'navigate' && location) openDirections(location);
  });

  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}

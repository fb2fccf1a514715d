import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePhoneActions } from '@/components/clients/usePhoneActions';
import { useDirections } from '@/components/locations/useDirections';
import type { ActionItem } from '@/components/ui/ActionTile';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { findSoleClient } from '@/domain/events/eventTitle';
import { findRecord } from '@/domain/planner/plannerData';
import { usePlannerData } from '@/hooks/usePlanner';
import type { CalendarEvent } from '@/types/event.types';

interface NextEventActionsProps {
  event: CalendarEvent;
}

/** Navigate for an event with a location; Call and Message for one with exactly one client. */
export function NextEventActions({ event }: NextEventActionsProps): ReactElement | null {
  const openDirections = useDirections();
  const { callPhone, messagePhone } = usePhoneActions();
  const location = usePlannerData(({ locations }) => findRecord(locations, event.locationId));
  const client = usePlannerData(({ clients }) => findSoleClient(event, clients));
  const phone = client?.phone;
  if (!location && !phone) return null;

  function renderPhoneButton(action: ActionItem, clientName: string): ReactElement {
    const fullLabel = `${action.label} ${clientName}`;
    return location ? (
      <IconButton {...action} label={fullLabel} variant="gradientSecondary" />
    ) : (
      <Button
        {...action}
        accessibilityLabel={fullLabel}
        variant="gradientSecondary"
        size="compact"
        className="grow"
      />
    );
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2 px-4 pb-4">
      {location && (
        <Button
          label="Navigate"
          accessibilityLabel={`Navigate to ${location.name}`}
          icon="directions"
          variant="gradientPrimary"
          size="compact"
          className="grow"
          onPress={() => openDirections(location)}
        />
      )}
      {!!phone && (
        <View className={clsx('flex-row flex-wrap gap-2', !location && 'flex-1')}>
          {renderPhoneButton(
            { label: 'Call', icon: 'call', onPress: () => callPhone(phone) },
            client.name,
          )}
          {renderPhoneButton(
            { label: 'Message', icon: 'chat-bubble', onPress: () => messagePhone(phone) },
            client.name,
          )}
        </View>
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useClientBooking } from '@/components/copy/useClientBooking';
import { useDirections } from '@/components/locations/useDirections';
import { ActionTile } from '@/components/ui/ActionTile';
import { findRecord } from '@/domain/planner/plannerData';
import { usePlannerData } from '@/hooks/usePlanner';
import type { Client } from '@/types/client.types';

import { usePhoneActions } from './usePhoneActions';

interface ClientActionsProps {
  client: Client;
}

export function ClientActions({ client }: ClientActionsProps): ReactElement {
  const { phone, locationId } = client;
  const { callPhone, messagePhone } = usePhoneActions();
  const openDirections = useDirections();
  const bookClient = useClientBooking();
  const location = usePlannerData(({ locations }) => findRecord(locations, locationId));

  return (
    <View className="flex-row gap-2">
      <ActionTile
        label="Call"
        icon="call"
        disabled={!phone}
        onPress={() => phone && callPhone(phone)}
      />
      <ActionTile
        label="Message"
        icon="chat-bubble"
        disabled={!phone}
        onPress={() => phone && messagePhone(phone)}
      />
      <ActionTile
        label="Navigate"
        icon="directions"
        disabled={!location}
        onPress={() => location && openDirections(location)}
      />
      <ActionTile label="Book" icon="event" onPress={() => bookClient(client)} />
    </View>
  );
}

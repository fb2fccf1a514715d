import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RecordRow } from '@/components/ui/RecordRow';
import { formatNextVisit } from '@/domain/clients/clientText';
import { useNow } from '@/hooks/useClock';
import { useSetting } from '@/hooks/usePlanner';
import type { Client } from '@/types/client.types';

import { ClientAvatar } from './ClientAvatar';
import { useClientDeletion } from './useClientDeletion';
import { useUpcomingEvents } from './useUpcomingEvents';

interface ClientRowProps {
  client: Client;
}

export function ClientRow({ client }: ClientRowProps): ReactElement {
  const clientId = client.id;
  const navigation = useNavigation();
  const deleteClient = useClientDeletion();
  const now = useNow();
  const clock = useSetting('clock');
  const [nextEvent] = useUpcomingEvents(clientId, 1);

  return (
    <RecordRow
      recordId={clientId}
      title={client.name}
      subtitle={formatNextVisit(nextEvent, now, clock)}
      leading={<ClientAvatar client={client} size={42} />}
      onPress={() => navigation.navigate('ClientDetail', { clientId })}
      actions={[
        {
          label: 'Edit',
          icon: 'edit',
          onPress: () => navigation.navigate('ClientEditor', { clientId }),
        },
        {
          label: 'Delete',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => deleteClient(client),
        },
      ]}
    />
  );
}

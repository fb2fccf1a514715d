import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { ClientActions } from '@/components/clients/ClientActions';
import { ClientHeader } from '@/components/clients/ClientHeader';
import { ClientNote } from '@/components/clients/ClientNote';
import { UpcomingEvents } from '@/components/clients/UpcomingEvents';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ClientStatement } from '@/components/statements/ClientStatement';
import { Button } from '@/components/ui/Button';
import { usePlannerData } from '@/hooks/usePlanner';
import type { RootScreenProps } from '@/types/navigation.types';

export function ClientDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ClientDetail'>): ReactElement | null {
  const { clientId, statementMonth } = route.params;
  const client = usePlannerData(({ clients }) => clients.get(clientId));
  const isFocused = useIsFocused();

  // The editor above this screen, or an Undo, can delete the client.
  useEffect(() => {
    if (!client && isFocused) navigation.goBack();
  }, [client, isFocused, navigation]);

  if (!client) return null;

  const statement = <ClientStatement client={client} initialMonth={statementMonth} />;
  return (
    <ScrollScreen
      // Opening another client from an event's detail changes the params of this same screen.
      key={clientId}
      headerAction={
        <Button
          label="Edit"
          accessibilityLabel="Edit client"
          variant="plain"
          size="compact"
          className="-mr-1.5"
          onPress={() => navigation.navigate('ClientEditor', { clientId })}
        />
      }
    >
      <ClientHeader client={client} />
      <ClientActions client={client} />
      {statementMonth !== undefined && statement}
      {client.note !== null && <ClientNote note={client.note} />}
      <UpcomingEvents client={client} />
      {statementMonth === undefined && statement}
    </ScrollScreen>
  );
}

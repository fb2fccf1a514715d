import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';

import { ClientAvatar } from './ClientAvatar';
import { usePhoneActions } from './usePhoneActions';

interface EventClientRowProps {
  clientId: string;
}

/** A row of the event detail: avatar, name, phone and a call button. */
export function EventClientRow({ clientId }: EventClientRowProps): ReactElement | null {
  const navigation = useNavigation();
  const { closeSheet } = useSheet();
  const { callPhone } = usePhoneActions();
  const client = usePlannerData(({ clients }) => clients.get(clientId));
  if (!client) return null;
  const { name, phone } = client;

  return (
    <View className="flex-row items-center">
      <Row
        title={name}
        subtitle={phone}
        leading={<ClientAvatar client={client} size={38} />}
        trailing={phone ? null : undefined}
        className="min-h-15 flex-1"
        onPress={() => closeSheet(() => navigation.navigate('ClientDetail', { clientId }))}
      />
      {!!phone && (
        <IconButton
          label={`Call ${name}`}
          icon="call"
          variant="plain"
          className="-mr-2.5"
          onPress={() => callPhone(phone)}
        />
      )}
    </View>
  );
}

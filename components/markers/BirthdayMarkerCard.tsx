import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BirthdayAvatar } from '@/components/birthdays/BirthdayAvatar';
import { usePhoneActions } from '@/components/clients/usePhoneActions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { formatBirthDate } from '@/domain/birthdays/birthdayText';
import { findRecord } from '@/domain/planner/plannerData';
import { usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { Birthday } from '@/types/birthday.types';

interface BirthdayMarkerCardProps {
  birthday: Birthday;
  /** The marker's label, which has the age in the marker's year. */
  title: string;
}

/** Offers Call and Message when the linked client has a phone number. */
export function BirthdayMarkerCard({ birthday, title }: BirthdayMarkerCardProps): ReactElement {
  const { id, name, clientId } = birthday;
  const navigation = useNavigation();
  const { closeSheet } = useSheet();
  const { callPhone, messagePhone } = usePhoneActions();
  const phone = usePlannerData(({ clients }) => findRecord(clients, clientId)?.phone);
  const phoneActions = [
    { label: 'Call', icon: 'call', onPress: callPhone },
    { label: 'Message', icon: 'chat-bubble', onPress: messagePhone },
  ] as const;

  return (
    <Card className="px-3.5">
      <Row
        leading={<BirthdayAvatar clientId={clientId} />}
        title={title}
        subtitle={`Born ${formatBirthDate(birthday)}`}
        onPress={() => closeSheet(() => navigation.navigate('BirthdayEditor', { birthdayId: id }))}
      />
      {!!phone && (
        <View className="flex-row flex-wrap gap-2 pb-3">
          {phoneActions.map(({ label, icon, onPress }) => (
            <Button
              key={label}
              label={label}
              accessibilityLabel={`${label} ${name}`}
              icon={icon}
              variant="tinted"
              size="compact"
              className="grow"
              onPress={() => onPress(phone)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

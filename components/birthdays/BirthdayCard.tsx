import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CountdownRow } from '@/components/markers/CountdownRow';
import type { ActionItem } from '@/components/ui/ActionTile';
import type { BadgeProps } from '@/components/ui/Badge';
import { SwipeCard } from '@/components/ui/SwipeCard';
import { getNextBirthdayDate } from '@/domain/birthdays/birthdayDates';
import { formatBirthDate, formatCurrentAge } from '@/domain/birthdays/birthdayText';
import { useToday } from '@/hooks/useClock';
import type { Birthday } from '@/types/birthday.types';
import { getDayDifference } from '@/utils/localDate';
import { joinDetails } from '@/utils/text';

import { BirthdayAvatar } from './BirthdayAvatar';
import { useBirthdayDeletion } from './useBirthdayDeletion';

function getCountdownBadge(remainingDays: number): BadgeProps {
  if (remainingDays === 0) return { label: 'Today', tone: 'success' };
  if (remainingDays === 1) return { label: 'Tomorrow', tone: 'warning' };
  return { label: `In ${remainingDays} days`, tone: 'action' };
}

interface BirthdayCardProps {
  birthday: Birthday;
}

export function BirthdayCard({ birthday }: BirthdayCardProps): ReactElement {
  const { id, name, clientId } = birthday;
  const navigation = useNavigation();
  const deleteBirthday = useBirthdayDeletion();
  const today = useToday();
  const actions: ActionItem[] = [
    {
      label: 'Delete',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => deleteBirthday(birthday),
    },
  ];

  return (
    <SwipeCard recordId={id} title={name} actions={actions}>
      {(triggerProps) => (
        <CountdownRow
          {...triggerProps}
          leading={<BirthdayAvatar clientId={clientId} />}
          title={name}
          subtitle={joinDetails(formatBirthDate(birthday), formatCurrentAge(birthday, today))}
          badge={getCountdownBadge(getDayDifference(today, getNextBirthdayDate(birthday, today)))}
          onPress={() => navigation.navigate('BirthdayEditor', { birthdayId: id })}
        />
      )}
    </SwipeCard>
  );
}

import type { ReactElement } from 'react';

import { BirthdayCard } from '@/components/birthdays/BirthdayCard';
import { ListScreen } from '@/components/layout/ListScreen';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { sortByNextBirthday } from '@/domain/birthdays/birthdayDates';
import { useToday } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import type { RootScreenProps } from '@/types/navigation.types';
import { getMonthNumber } from '@/utils/localDate';
import { formatCount, joinDetails } from '@/utils/text';

export function BirthdaysScreen({ navigation }: RootScreenProps<'Birthdays'>): ReactElement {
  const birthdaysById = usePlannerData((plannerData) => plannerData.birthdays);
  const today = useToday();
  const birthdays = sortByNextBirthday(birthdaysById.values(), today);
  const currentMonthCount = birthdaysById.count(({ month }) => month === getMonthNumber(today));

  return (
    <ListScreen
      title="Birthdays"
      countLine={joinDetails(
        formatCount(birthdays.length, 'birthday'),
        currentMonthCount > 0 && `${currentMonthCount} this month`,
      )}
      items={birthdays}
      renderItem={(birthday) => <BirthdayCard birthday={birthday} />}
      emptyState={{
        icon: MENU_SECTIONS.birthdays.icon,
        color: MENU_SECTIONS.birthdays.color,
        title: 'Add your first birthday',
        message: 'It appears in your calendar every year, with a cake.',
      }}
      addAction={{
        label: 'New birthday',
        onPress: () => navigation.navigate('BirthdayEditor', {}),
      }}
    />
  );
}

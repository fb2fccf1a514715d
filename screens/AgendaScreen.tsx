import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AgendaSearch } from '@/components/agenda/AgendaSearch';
import { AgendaTimeline } from '@/components/agenda/AgendaTimeline';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useDateTimePicker } from '@/components/sheets/useDateTimePicker';
import { IconButton } from '@/components/ui/IconButton';
import { formatDayHeading } from '@/domain/agenda/agendaText';
import { useToday } from '@/hooks/useClock';
import type { LocalDate } from '@/types/date.types';
import { formatDate } from '@/utils/dateFormat';

export function AgendaScreen(): ReactElement {
  const { pickDate } = useDateTimePicker();
  const today = useToday();
  const [isSearching, setIsSearching] = useState(false);
  const [startDate, setStartDate] = useState<LocalDate | null>(null);

  function showDate(date: LocalDate): void {
    setStartDate(date);
    AccessibilityInfo.announceForAccessibility(`Agenda from ${formatDayHeading(date, today)}`);
  }

  async function chooseDate(): Promise<void> {
    const date = await pickDate('Go to date', startDate ?? today);
    if (date) showDate(date);
  }

  if (isSearching) {
    return (
      <Screen>
        <AgendaSearch onClose={() => setIsSearching(false)} />
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader
        overline={formatDate(today, 'weekdayDayMonth')}
        title="Agenda"
        titleAction={{ label: 'Go to date', onPress: chooseDate }}
      >
        {startDate !== null && (
          <IconButton label="Today" icon="today" onPress={() => setStartDate(null)} />
        )}
        <IconButton label="Search" icon="search" onPress={() => setIsSearching(true)} />
      </TabHeader>
      <AgendaTimeline startDate={startDate} onStartDateChange={showDate} />
    </Screen>
  );
}

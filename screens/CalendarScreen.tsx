import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CalendarBody } from '@/components/calendar/CalendarBody';
import { CalendarProvider } from '@/components/calendar/CalendarContext';
import { CalendarHeader } from '@/components/calendar/CalendarHeader';
import { EmptyCalendarHint } from '@/components/calendar/EmptyCalendarHint';
import { CopyBar } from '@/components/copy/CopyBar';
import { MoveBar } from '@/components/copy/MoveBar';
import { Screen } from '@/components/layout/Screen';
import { useCalendarMode } from '@/hooks/useCalendar';

export function CalendarScreen(): ReactElement {
  const mode = useCalendarMode((currentMode) => currentMode);
  return (
    <Screen>
      <CalendarHeader />
      <View className="flex-1">
        <CalendarProvider>
          <CalendarBody />
        </CalendarProvider>
        <EmptyCalendarHint />
        {mode.type === 'copy' && <CopyBar source={mode.source} copyIds={mode.copyIds} />}
        {mode.type === 'move' && <MoveBar eventId={mode.eventId} />}
      </View>
    </Screen>
  );
}

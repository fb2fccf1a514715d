import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { getNextSlotTime } from '@/domain/calendar/slots';
import { findRecord } from '@/domain/planner/plannerData';
import { useNow } from '@/hooks/useClock';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import { useTemplatePlanning } from '@/hooks/useTemplatePlanning';
import type { CalendarSlot } from '@/types/calendar.types';
import type { Template } from '@/types/event.types';
import { formatDate, formatTime } from '@/utils/dateFormat';
import { getTimePart, joinDateTime } from '@/utils/localTime';
import { joinDetails } from '@/utils/text';

import { RecentClientRow } from './RecentClientRow';
import { TemplateGrid } from './TemplateGrid';

/** The slot's time wins over a template's default start, and that over the next half hour. */
export function TemplatePickerSheet({ date, time }: CalendarSlot): ReactElement {
  const navigation = useNavigation();
  const { closeSheet } = useSheet();
  const planTemplate = useTemplatePlanning();
  const [clientId, setClientId] = useState<string>();
  const client = usePlannerData(({ clients }) => findRecord(clients, clientId));
  const clock = useSetting('clock');
  const nextSlotTime = getNextSlotTime(getTimePart(useNow()));

  function addEvent(template: Template): void {
    planTemplate(
      template,
      joinDateTime(date, time ?? template.defaultStart ?? nextSlotTime),
      client,
    );
  }

  function openEventEditor(): void {
    navigation.navigate('EventEditor', {
      draft: {
        start: joinDateTime(date, time ?? nextSlotTime),
        ...(client && { clientIds: [client.id], locationId: client.locationId }),
      },
    });
  }

  function openTemplateEditor(): void {
    navigation.navigate(
      'TemplateEditor',
      time ? { firstEventStart: joinDateTime(date, time), firstEventClientId: clientId } : {},
    );
  }

  return (
    <Sheet
      title="Add event"
      subtitle={joinDetails(formatDate(date, 'weekdayDayMonth'), time && formatTime(time, clock))}
    >
      <RecentClientRow slot={{ date, time }} selectedId={clientId} onChange={setClientId} />
      <TemplateGrid onSelect={(template) => closeSheet(() => addEvent(template))} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="One-time event"
          icon="edit-calendar"
          variant="tinted"
          size="compact"
          className="grow"
          onPress={() => closeSheet(openEventEditor)}
        />
        <Button
          label="New template"
          icon="add"
          variant="dashed"
          size="compact"
          className="grow"
          onPress={() => closeSheet(openTemplateEditor)}
        />
      </View>
    </Sheet>
  );
}

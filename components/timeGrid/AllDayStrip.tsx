import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { useDialogs } from '@/components/sheets/useDialogs';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { formatEventTitle } from '@/domain/events/eventTitle';
import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { formatDate } from '@/utils/dateFormat';

import { AllDayChip } from './AllDayChip';
import { MarkerPill } from './MarkerPill';

const MAX_CHIP_COUNT = 2;
const MAX_LABELLED_MARKER_COUNT = 2;

interface AllDayStripProps {
  date: LocalDate;
  events: readonly CalendarEvent[];
  markers: readonly DayMarker[];
  isWide: boolean;
}

/** One day's all-day events, birthdays and trackers, under its date. */
export function AllDayStrip({ date, events, markers, isWide }: AllDayStripProps): ReactElement {
  const { clients, onEventPress } = useCalendarContext();
  const { showActions } = useDialogs();
  const hiddenCount = events.length - MAX_CHIP_COUNT;
  const labelledCount = isWide ? MAX_LABELLED_MARKER_COUNT : 0;

  function showAllEvents(): void {
    showActions({
      title: 'All day',
      subtitle: formatDate(date, 'weekdayDayMonth'),
      actions: events.map((event) => ({
        label: formatEventTitle(event, clients),
        leading: <IconTile icon="event" color={event.color} />,
        onPress: () => onEventPress(event, date),
      })),
    });
  }

  return (
    <View
      className={
        isWide
          ? 'flex-row flex-wrap items-center gap-1.5 py-2 pr-2'
          : 'items-center gap-0.5 pr-px pb-1'
      }
    >
      {events.slice(0, MAX_CHIP_COUNT).map((event) => (
        <AllDayChip key={event.id} event={event} date={date} isWide={isWide} />
      ))}
      {hiddenCount > 0 && (
        <Touchable
          label={`${hiddenCount} more all day`}
          hitSlop={8}
          onPress={showAllEvents}
          className="px-1.5"
        >
          <AppText variant="tag" tone="foregroundSecondary" allowFontScaling={false}>
            +{hiddenCount}
          </AppText>
        </Touchable>
      )}
      {markers.slice(0, labelledCount).map((marker) => (
        <MarkerPill key={marker.recordId} date={date} markers={[marker]} text={marker.label} />
      ))}
      {markers.length > labelledCount && (
        <MarkerPill
          date={date}
          markers={markers.slice(labelledCount)}
          text={isWide ? `+${markers.length - labelledCount}` : undefined}
        />
      )}
    </View>
  );
}

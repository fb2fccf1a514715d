import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { TemplatePickerSheet } from '@/components/templates/TemplatePickerSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { findEarlierDate, getAgendaDay, getPageAfter } from '@/domain/agenda/agendaDays';
import { listDayItems, listRowItems } from '@/domain/agenda/agendaItems';
import { getRemainingDay } from '@/domain/agenda/nextEvent';
import { useNow, useToday } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { LocalDate } from '@/types/date.types';
import { joinDateTime } from '@/utils/localTime';

import { AgendaList } from './AgendaList';
import { DayHeading } from './DayHeading';
import { ListEndNote } from './ListEndNote';
import { NextEventCard } from './NextEventCard';
import { useRowCount } from './useRowCount';

interface AgendaTimelineProps {
  /** With `null`, the list starts at the current time, under the next-event card. */
  startDate: LocalDate | null;
  onStartDateChange: (date: LocalDate) => void;
}

/** The start day, then every later day that has an event or a marker. */
export function AgendaTimeline({
  startDate,
  onStartDateChange,
}: AgendaTimelineProps): ReactElement {
  const { openSheet } = useSheet();
  const now = useNow();
  const today = useToday();
  const records = usePlannerData(
    useShallow((plannerData) =>
      pick(plannerData, 'eventsByDate', 'weeklyRules', 'birthdays', 'trackers'),
    ),
  );
  const resetKey = startDate ?? 'now';
  const { rowCount, loadNextPage } = useRowCount(resetKey);

  const firstDate = startDate ?? today;
  const remainingDay = startDate === null ? getRemainingDay(records, now) : null;
  const firstItems = listRowItems(remainingDay?.day ?? getAgendaDay(records, firstDate, today));
  const page = getPageAfter(records, firstDate, rowCount, today);
  const items = [...firstItems, ...page.days.flatMap(listDayItems)];
  const earlierDate = findEarlierDate(
    records,
    startDate ? joinDateTime(startDate, '00:00') : now,
    today,
  );
  const isEmpty = items.length === 0 && !remainingDay?.nextEvent;

  function openTemplatePicker(): void {
    openSheet(<TemplatePickerSheet date={firstDate} time={null} />);
  }

  const todayTitle = remainingDay?.isAfterNextEvent ? 'Later today' : 'Today';
  const emptyTodayTitle = remainingDay?.isAfterNextEvent
    ? 'Nothing else today'
    : 'Nothing left today';
  const emptyDayTitle = startDate === null ? emptyTodayTitle : 'Nothing on this day';
  const header = (
    <View className="pt-1">
      {remainingDay?.nextEvent && <NextEventCard event={remainingDay.nextEvent} />}
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between">
        <DayHeading
          date={firstDate}
          title={firstDate === today ? todayTitle : undefined}
          className="max-w-full"
        />
        {!!earlierDate && (
          <Button
            label="Earlier"
            accessibilityLabel="Show earlier days"
            icon="arrow-upward"
            variant="plain"
            size="pill"
            className="-mr-3.5"
            onPress={() => onStartDateChange(earlierDate)}
          />
        )}
      </View>
      {firstItems.length === 0 && !isEmpty && (
        <Card className="mb-2 px-3.5">
          <Row
            title={emptyDayTitle}
            label={`${emptyDayTitle}, add an event`}
            icon="event-available"
            trailing={
              <AppText variant="chip" tone="action">
                Add
              </AppText>
            }
            onPress={openTemplatePicker}
          />
        </Card>
      )}
    </View>
  );

  const footer = isEmpty ? (
    <EmptyState
      icon="view-agenda"
      title="Nothing planned"
      message="Events, birthdays and due trackers appear here."
      action={{ label: 'Add an event', icon: 'add', onPress: openTemplatePicker }}
    />
  ) : (
    <ListEndNote text="Nothing planned after this" />
  );

  return (
    <AgendaList
      items={items}
      resetKey={resetKey}
      header={header}
      footer={footer}
      hasNextPage={page.isFull}
      onLoadNextPage={loadNextPage}
    />
  );
}

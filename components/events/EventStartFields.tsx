import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { AllDayField } from '@/components/forms/AllDayField';
import { DateRow, TimeRow } from '@/components/forms/DateTimeRows';
import { CardGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { CalendarEvent } from '@/types/event.types';
import { getDatePart, getTimePart, joinDateTime } from '@/utils/localTime';

/** Edits `start` and `allDay` of the surrounding event form. */
export function EventStartFields(): ReactElement {
  const { field: start, fieldState } = useController<CalendarEvent, 'start'>({ name: 'start' });
  const isAllDay = useWatch<CalendarEvent, 'allDay'>({ name: 'allDay' });
  const date = getDatePart(start.value);
  const time = getTimePart(start.value);
  const setTime = (nextTime: string): void => start.onChange(joinDateTime(date, nextTime));

  return (
    <Section title="When" errorMessage={fieldState.error?.message}>
      <CardGroup>
        <DateRow
          title="Date"
          value={date}
          onChange={(nextDate) => start.onChange(joinDateTime(nextDate, time))}
        />
        {!isAllDay && <TimeRow title="Start time" value={time} onChange={setTime} />}
        <AllDayField time={time} onTimeChange={setTime} />
      </CardGroup>
    </Section>
  );
}

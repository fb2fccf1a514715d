import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { DEFAULT_SHARED_FIELDS, DEFAULT_START_TIME } from '@/domain/events/eventFactory';
import type { LocalTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { MINUTES_PER_DAY } from '@/utils/localTime';

type AllDayValues = Pick<CalendarEvent, 'allDay' | 'durationMin'>;

interface AllDayFieldProps {
  time: LocalTime;
  onTimeChange: (time: LocalTime) => void;
}

/** Edits `allDay` of the surrounding form. Switching it off restores the earlier time and duration. */
export function AllDayField({ time, onTimeChange }: AllDayFieldProps): ReactElement {
  const { field: allDay } = useController<AllDayValues, 'allDay'>({ name: 'allDay' });
  const { field: durationMin } = useController<AllDayValues, 'durationMin'>({
    name: 'durationMin',
  });
  const [timedValues, setTimedValues] = useState({
    time: DEFAULT_START_TIME,
    durationMin: DEFAULT_SHARED_FIELDS.durationMin,
  });

  function setAllDay(isAllDay: boolean): void {
    const dayCount = Math.ceil(durationMin.value / MINUTES_PER_DAY) || 1;
    if (isAllDay)
      setTimedValues({ time, durationMin: durationMin.value || timedValues.durationMin });
    allDay.onChange(isAllDay);
    onTimeChange(isAllDay ? '00:00' : timedValues.time);
    durationMin.onChange(isAllDay ? dayCount * MINUTES_PER_DAY : timedValues.durationMin);
  }

  return <SwitchRow icon="wb-sunny" title="All day" value={allDay.value} onChange={setAllDay} />;
}

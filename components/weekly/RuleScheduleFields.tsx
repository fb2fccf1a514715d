import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { AllDayField } from '@/components/forms/AllDayField';
import { DateRow, TimeRow } from '@/components/forms/DateTimeRows';
import { useDialogs } from '@/components/sheets/useDialogs';
import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { MAX_INTERVAL_WEEKS } from '@/constants/limits';
import { formatWeekInterval } from '@/domain/weekly/recurrenceText';
import type { WeeklyRule } from '@/types/event.types';

import { WeekdayChips } from './WeekdayChips';

/** Validation reports on `endDate` what a change of another field can resolve. */
const END_DATE_DEPENDENCY = { deps: 'endDate' } as const;

/** Edits the weekdays, time, interval and date range of the surrounding weekly rule form. */
export function RuleScheduleFields(): ReactElement {
  const { showActions } = useDialogs();
  const { control } = useFormContext<WeeklyRule>();
  const { field: weekdays, fieldState: weekdaysState } = useController({
    control,
    name: 'weekdays',
    rules: END_DATE_DEPENDENCY,
  });
  const { field: time } = useController({ control, name: 'time' });
  const { field: intervalWeeks } = useController({ control, name: 'intervalWeeks' });
  const { field: startDate, fieldState: startDateState } = useController({
    control,
    name: 'startDate',
    rules: END_DATE_DEPENDENCY,
  });
  const { field: endDate, fieldState: endDateState } = useController({ control, name: 'endDate' });
  const isAllDay = useWatch({ control, name: 'allDay' });

  function chooseInterval(): void {
    showActions({
      title: 'Repeat',
      actions: range(1, MAX_INTERVAL_WEEKS + 1).map((weekCount) => ({
        label: formatWeekInterval(weekCount),
        isSelected: weekCount === intervalWeeks.value,
        onPress: () => intervalWeeks.onChange(weekCount),
      })),
    });
  }

  return (
    <>
      <Section title="Days" errorMessage={weekdaysState.error?.message}>
        <WeekdayChips value={weekdays.value} onChange={weekdays.onChange} />
      </Section>
      <Section title="When" errorMessage={(startDateState.error ?? endDateState.error)?.message}>
        <CardGroup>
          {!isAllDay && <TimeRow title="Start time" value={time.value} onChange={time.onChange} />}
          <AllDayField time={time.value} onTimeChange={time.onChange} />
          <Row
            icon="repeat"
            title="Repeat"
            value={formatWeekInterval(intervalWeeks.value)}
            onPress={chooseInterval}
          />
          <DateRow title="Start date" value={startDate.value} onChange={startDate.onChange} />
          <DateRow
            title="End date"
            value={endDate.value}
            onChange={endDate.onChange}
            onClear={() => endDate.onChange(null)}
          />
        </CardGroup>
      </Section>
    </>
  );
}

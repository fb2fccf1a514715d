import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DateRangeRows } from '@/components/forms/DateRangeRows';
import { DateRow } from '@/components/forms/DateTimeRows';
import { IntegerField } from '@/components/forms/IntegerField';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { planRangeCopy } from '@/domain/calendar/rangeCopy';
import { createEventCopy } from '@/domain/events/eventFactory';
import { useServices } from '@/hooks/useAppContext';
import { useCalendarActions, useModeActions } from '@/hooks/useCalendar';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { DateRange, LocalDate } from '@/types/date.types';
import { addDays, countRangeDays } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

import { RangeCopySummary } from './RangeCopySummary';

const REPEAT_PRESETS = [1, 2, 3, 4];

export function RangeCopySheet(initialRange: DateRange): ReactElement {
  const { createId, playHaptic } = useServices();
  const { commitChanges } = usePlannerActions();
  const { showDate } = useCalendarActions();
  const { exitMode } = useModeActions();
  const { closeSheet } = useSheet();
  const plannerData = useInitialPlannerData((data) => data);
  const [range, setRange] = useState(initialRange);
  const [chosenTargetDate, setChosenTargetDate] = useState<LocalDate | null>(null);
  const [repeatCount, setRepeatCount] = useState<number | null>(1);
  const [isRepeatTyped, setIsRepeatTyped] = useState(false);

  const targetDate = chosenTargetDate ?? addDays(range.toDate, 1);
  const request = { ...range, targetDate, repeatCount: repeatCount ?? 0 };
  const plan = planRangeCopy(plannerData, request);
  const eventCountText = formatCount(plan.copies.length, 'event');

  function selectRepeatPreset(count: number): void {
    setIsRepeatTyped(false);
    setRepeatCount(count);
  }

  function commitCopies(): void {
    const copies = plan.copies.map(({ source, start }) =>
      createEventCopy(source, createId(), start),
    );
    exitMode();
    commitChanges({ events: { put: copies } }, `${eventCountText} copied`);
    playHaptic('success');
    showDate(targetDate);
  }

  return (
    <Sheet title="Copy days" subtitle={formatCount(countRangeDays(range), 'day')}>
      <DateRangeRows value={range} onChange={setRange} />
      <Section title="Paste">
        <CardGroup>
          <DateRow title="Starting" value={targetDate} onChange={setChosenTargetDate} />
        </CardGroup>
        <ChipGroup>
          {REPEAT_PRESETS.map((count) => (
            <Chip
              key={count}
              isStretched
              label={count === 1 ? 'Once' : `${count}×`}
              accessibilityLabel={formatCount(count, 'time')}
              isSelected={!isRepeatTyped && count === repeatCount}
              onPress={() => selectRepeatPreset(count)}
            />
          ))}
          <Chip
            isStretched
            label="More"
            accessibilityLabel="More times"
            isSelected={isRepeatTyped}
            onPress={() => setIsRepeatTyped(true)}
          />
        </ChipGroup>
        {isRepeatTyped && (
          <IntegerField
            label="How many times"
            autoFocus
            value={repeatCount}
            onChange={setRepeatCount}
          />
        )}
      </Section>
      <View className="gap-3">
        <RangeCopySummary request={request} plan={plan} />
        <Button
          label={plan.copies.length > 0 ? `Copy ${eventCountText}` : 'Copy'}
          disabled={plan.copies.length === 0}
          onPress={() => closeSheet(commitCopies)}
        />
      </View>
    </Sheet>
  );
}

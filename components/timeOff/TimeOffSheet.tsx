import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';

import { DateRangeRows } from '@/components/forms/DateRangeRows';
import { ListSheet } from '@/components/sheets/ListSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { previewTimeOff, takeTimeOff, timeOffRangeSchema } from '@/domain/timeOff/timeOff';
import { useServices } from '@/hooks/useAppContext';
import { useModeActions } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useClock';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { DateRange } from '@/types/date.types';
import { countRangeDays } from '@/utils/localDate';
import { formatCount, joinDetails } from '@/utils/text';

import { listSkippedStarts, listTimeOffItems } from './timeOffItems';
import { TimeOffRow } from './TimeOffRow';

export function TimeOffSheet(initialRange: DateRange): ReactElement {
  const { createId, playHaptic } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { exitMode } = useModeActions();
  const { closeSheet } = useSheet();
  const now = useNow();
  const weeklyRules = usePlannerData((plannerData) => plannerData.weeklyRules);
  const eventsByDate = usePlannerData((plannerData) => plannerData.eventsByDate);
  const [range, setRange] = useState(initialRange);
  const [excludedRuleIds, setExcludedRuleIds] = useState<string[]>([]);

  const errorMessage = timeOffRangeSchema.safeParse(range).error?.issues[0]?.message;
  const preview = errorMessage ? null : previewTimeOff({ weeklyRules, eventsByDate }, range);
  const skippedStarts = preview ? listSkippedStarts(preview, excludedRuleIds) : [];
  const startedCount = skippedStarts.filter((start) => start <= now).length;
  const skippedText = skippedStarts.length > 0 && formatCount(skippedStarts.length, 'event');

  function toggleRule(ruleId: string): void {
    setExcludedRuleIds((ruleIds) => xor(ruleIds, [ruleId]));
  }

  function confirmTimeOff(): void {
    exitMode();
    playHaptic('success');
    commitChanges(
      takeTimeOff(getPlannerData(), range, excludedRuleIds, createId()),
      skippedText ? `Time off · ${skippedText} skipped` : 'Time off added',
    );
  }

  return (
    <ListSheet
      title="Time off"
      subtitle={joinDetails(
        formatCount(countRangeDays(range), 'day'),
        skippedText && `skips ${skippedText}`,
      )}
      header={
        <>
          <DateRangeRows value={range} onChange={setRange} />
          <FieldError message={errorMessage} />
          <Button
            label="Take time off"
            icon="beach-access"
            disabled={!preview}
            onPress={() => closeSheet(confirmTimeOff)}
          />
        </>
      }
      items={preview ? listTimeOffItems(preview, excludedRuleIds, startedCount) : []}
      renderItem={(item) => <TimeOffRow item={item} onToggleRule={toggleRule} />}
    />
  );
}

import { type ReactElement, useEffect } from 'react';

import { ListSheet } from '@/components/sheets/ListSheet';
import { Button } from '@/components/ui/Button';
import { Card, CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { MAX_DATE } from '@/constants/limits';
import { listRestorableDates, restoreOccurrences } from '@/domain/weekly/skippedOccurrences';
import { useToday } from '@/hooks/useClock';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { LocalDate } from '@/types/date.types';
import { formatDate } from '@/utils/dateFormat';

interface SkippedDatesProps {
  ruleId: string;
}

function useRestorableDates(ruleId: string): LocalDate[] {
  const today = useToday();
  const plannerData = usePlannerData((data) => data);
  const rule = plannerData.weeklyRules.get(ruleId);
  return rule ? listRestorableDates(plannerData, rule, { fromDate: today, toDate: MAX_DATE }) : [];
}

function SkippedDatesSheet({ ruleId }: SkippedDatesProps): ReactElement {
  const { commitChanges } = usePlannerActions();
  const { closeSheet } = useSheet();
  const rule = usePlannerData(({ weeklyRules }) => weeklyRules.get(ruleId));
  const dates = useRestorableDates(ruleId);
  const isEmpty = dates.length === 0;

  useEffect(() => {
    if (isEmpty) closeSheet();
  }, [isEmpty, closeSheet]);

  function renderDate(date: LocalDate): ReactElement {
    const dateText = formatDate(date, 'shortWeekdayDayMonthYear');
    function restoreDate(): void {
      if (rule)
        commitChanges(restoreOccurrences([{ rule, dates: [date] }]), `${dateText} restored`);
    }
    return (
      <Card className="px-3.5">
        <Row
          icon="event-busy"
          title={dateText}
          trailing={
            <Button
              label="Restore"
              accessibilityLabel={`Restore ${dateText}`}
              variant="tinted"
              size="pill"
              onPress={restoreDate}
            />
          }
        />
      </Card>
    );
  }

  return (
    <ListSheet
      title="Skipped dates"
      subtitle="Deleted, or skipped for time off"
      items={dates.map((date) => ({ id: date }))}
      renderItem={({ id }) => renderDate(id)}
    />
  );
}

/** Opens the rule's skipped dates from today on. Renders nothing when there are none. */
export function SkippedDatesRow({ ruleId }: SkippedDatesProps): ReactElement | null {
  const { openSheet } = useSheet();
  const dateCount = useRestorableDates(ruleId).length;
  if (dateCount === 0) return null;

  return (
    <CardGroup className="-mt-3">
      <Row
        icon="event-busy"
        title="Skipped dates"
        value={`${dateCount}`}
        onPress={() => openSheet(<SkippedDatesSheet ruleId={ruleId} />)}
      />
    </CardGroup>
  );
}

import type { ReactElement } from 'react';

import { ListSheet } from '@/components/sheets/ListSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { listCompletionDates, removeCompletion } from '@/domain/trackers/trackerHistory';
import { formatHistorySummary } from '@/domain/trackers/trackerText';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import type { LocalDate } from '@/types/date.types';
import type { Tracker } from '@/types/tracker.types';
import { formatDate } from '@/utils/dateFormat';
import { getDayDifference } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

import { useTrackerActions } from './useTrackerActions';

interface CompletionRowProps {
  tracker: Tracker;
  date: LocalDate;
  previousDate: LocalDate | undefined;
}

function CompletionRow({ tracker, date, previousDate }: CompletionRowProps): ReactElement {
  const { commitChanges } = usePlannerActions();
  const dateText = formatDate(date, 'shortWeekdayDayMonthYear');
  return (
    <Card className="pr-1 pl-3.5">
      <Row
        icon="check-circle-outline"
        title={dateText}
        subtitle={
          previousDate
            ? `After ${formatCount(getDayDifference(previousDate, date), 'day')}`
            : 'First time'
        }
        trailing={
          <IconButton
            label={`Remove ${dateText}`}
            icon="delete-outline"
            variant="muted"
            onPress={() => commitChanges(removeCompletion(tracker, date), `${dateText} removed`)}
          />
        }
      />
    </Card>
  );
}

interface TrackerHistorySheetProps {
  trackerId: string;
}

export function TrackerHistorySheet({ trackerId }: TrackerHistorySheetProps): ReactElement | null {
  const tracker = usePlannerData(({ trackers }) => trackers.get(trackerId));
  const { completeEarlier } = useTrackerActions();
  if (!tracker) return null;
  const dates = listCompletionDates(tracker);

  return (
    <ListSheet
      title={tracker.name}
      subtitle={formatHistorySummary(tracker)}
      header={
        <Button
          label="Add an earlier date"
          icon="add"
          variant="tinted"
          size="compact"
          onPress={() => completeEarlier(tracker)}
        />
      }
      items={dates.map((date, index) => ({ id: date, previousDate: dates[index + 1] }))}
      renderItem={({ id, previousDate }) => (
        <CompletionRow tracker={tracker} date={id} previousDate={previousDate} />
      )}
      footer={
        dates.length === 0 ? (
          <AppText tone="foregroundMuted" className="px-6 py-12 text-center">
            Each day you mark it done is listed here.
          </AppText>
        ) : null
      }
    />
  );
}

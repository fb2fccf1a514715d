import { Fragment, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { ListSheet } from '@/components/sheets/ListSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { TrackerCard } from '@/components/trackers/TrackerCard';
import { getDayMarkers } from '@/domain/markers/dayMarkers';
import { useToday } from '@/hooks/useClock';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';
import { formatDate } from '@/utils/dateFormat';
import { getDayDifference } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

import { BirthdayMarkerCard } from './BirthdayMarkerCard';

/** Fewer cards do not fill the minimum height of a `ListSheet`. */
const MIN_VIRTUALIZED_CARD_COUNT = 4;

function formatDayOffset(dayOffset: number): string {
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  const dayCountText = formatCount(Math.abs(dayOffset), 'day');
  return dayOffset > 0 ? `In ${dayCountText}` : `${dayCountText} ago`;
}

interface MarkerSheetProps {
  date: LocalDate;
}

/** Lists the birthdays and trackers of `date`, with "Done today". */
export function MarkerSheet({ date }: MarkerSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const today = useToday();
  const birthdays = usePlannerData((plannerData) => plannerData.birthdays);
  const trackers = usePlannerData((plannerData) => plannerData.trackers);
  // Read once, so that a tracker stays in the sheet when "Done today" moves its marker.
  const markers = useInitialPlannerData((plannerData) => getDayMarkers(plannerData, date, today));

  function renderCard({ type, recordId, label }: DayMarker): ReactElement | undefined {
    if (type === 'tracker') {
      const tracker = trackers.get(recordId);
      return tracker && <TrackerCard tracker={tracker} />;
    }
    const birthday = birthdays.get(recordId);
    return birthday && <BirthdayMarkerCard birthday={birthday} title={label} />;
  }

  const items = markers.flatMap((marker) => {
    const card = renderCard(marker);
    return card ? { id: `${marker.type}-${marker.recordId}`, card } : [];
  });
  const isEmpty = items.length === 0;
  const headerProps = {
    title: formatDate(date, 'weekdayDayMonth'),
    subtitle: formatDayOffset(getDayDifference(today, date)),
  };

  useEffect(() => {
    if (isEmpty) closeSheet();
  }, [isEmpty, closeSheet]);

  if (markers.length >= MIN_VIRTUALIZED_CARD_COUNT)
    return <ListSheet {...headerProps} items={items} renderItem={({ card }) => card} />;
  return (
    <Sheet {...headerProps}>
      <View className="gap-2">
        {items.map(({ id, card }) => (
          <Fragment key={id}>{card}</Fragment>
        ))}
      </View>
    </Sheet>
  );
}

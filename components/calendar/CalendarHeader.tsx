import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TabHeader } from '@/components/layout/TabHeader';
import { useDateTimePicker } from '@/components/sheets/useDateTimePicker';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CALENDAR_VIEWS } from '@/domain/calendar/period';
import { countEventsStartingBetween } from '@/domain/events/eventQueries';
import {
  useCalendarActions,
  useCalendarMode,
  useCalendarState,
  useModeActions,
  useVisiblePeriod,
} from '@/hooks/useCalendar';
import { useToday } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import { formatDate, formatDateRange } from '@/utils/dateFormat';
import { getYear } from '@/utils/localDate';
import { formatCount, joinDetails } from '@/utils/text';

const VIEW_OPTIONS = CALENDAR_VIEWS.map((view) => ({ value: view, label: capitalize(view) }));
/** The header's width that the title cannot use, and the title's width per character. */
const TITLE_METRICS = { reservedWidth: 202, characterWidth: 15 };

function usePeriodHeading(): { overline: string; title: string } {
  const view = useCalendarState((state) => state.view);
  const focusedDate = useCalendarState((state) => state.focusedDate);
  const { fromDate, toDate } = useVisiblePeriod();
  const today = useToday();
  const { width } = useWindowDimensions();
  const yearEventCount = usePlannerData((plannerData) =>
    view === 'year' ? countEventsStartingBetween(plannerData, fromDate, toDate) : 0,
  );
  const year = `${getYear(focusedDate)}`;
  if (view === 'year') return { overline: formatCount(yearEventCount, 'event'), title: year };

  const longTitle = formatDate(focusedDate, view === 'day' ? 'dayMonth' : 'month');
  const isTooLong =
    TITLE_METRICS.reservedWidth + longTitle.length * TITLE_METRICS.characterWidth > width;
  const title = isTooLong
    ? formatDate(focusedDate, view === 'day' ? 'shortDayMonth' : 'shortMonth')
    : longTitle;
  if (view === 'month') return { overline: year, title };
  if (view === 'week') return { overline: formatDateRange(fromDate, toDate), title };
  return {
    overline: joinDetails(
      focusedDate === today && 'Today',
      formatDate(focusedDate, 'weekday'),
      !today.startsWith(year) && year,
    ),
    title,
  };
}

export function CalendarHeader(): ReactElement {
  const view = useCalendarState((state) => state.view);
  const focusedDate = useCalendarState((state) => state.focusedDate);
  const isCopyMode = useCalendarMode((mode) => mode.type === 'copy');
  const { setView, showDate } = useCalendarActions();
  const { startCopyMode, exitMode } = useModeActions();
  const { pickDate } = useDateTimePicker();
  const heading = usePeriodHeading();
  const today = useToday();

  async function chooseDate(): Promise<void> {
    const date = await pickDate('Go to date', focusedDate);
    if (date) showDate(date);
  }

  return (
    <>
      <TabHeader {...heading} titleAction={{ label: 'Go to date', onPress: chooseDate }}>
        <IconButton label="Today" icon="today" onPress={() => showDate(today)} />
        <IconButton
          label="Copy mode"
          icon="content-copy"
          role="switch"
          aria-checked={isCopyMode}
          variant={isCopyMode ? 'primary' : 'neutral'}
          onPress={() => (isCopyMode ? exitMode() : startCopyMode(null))}
        />
      </TabHeader>
      <SegmentedControl
        label="Calendar view"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        className="mx-4 mb-2"
      />
    </>
  );
}

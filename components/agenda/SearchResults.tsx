import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EVENT_COLORS } from '@/constants/palette';
import { countRows } from '@/domain/agenda/agendaDays';
import { listDayItems } from '@/domain/agenda/agendaItems';
import { searchEvents, type SearchScope } from '@/domain/search/searchEvents';
import { useToday } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import { formatCount } from '@/utils/text';

import { AgendaList } from './AgendaList';
import { ListEndNote } from './ListEndNote';
import { useRowCount } from './useRowCount';

/** Longer than the interval between keystrokes, so that it does not interrupt the typing echo. */
const ANNOUNCEMENT_DELAY_MS = 1000;

const SCOPE_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

interface SearchResultsProps {
  query: string;
}

export function SearchResults({ query }: SearchResultsProps): ReactElement {
  const today = useToday();
  const records = usePlannerData(
    useShallow((plannerData) =>
      pick(plannerData, 'eventsByDate', 'weeklyRules', 'clients', 'locations'),
    ),
  );
  const [selectedScope, setSelectedScope] = useState<SearchScope | null>(null);
  const resetKey = `${selectedScope}/${query}`;
  const { rowCount, loadNextPage } = useRowCount(resetKey);

  const { days, isFull, scope } = searchEvents(records, {
    query,
    scope: selectedScope,
    today,
    rowCount,
  });
  const resultCount = sumBy(days, countRows);
  const emptyTitle = selectedScope ? `No ${selectedScope} events found` : 'No events found';
  const countText = `${isFull ? 'At least ' : ''}${formatCount(resultCount, `${scope} event`)}`;
  const announcement = resultCount === 0 ? emptyTitle : countText;

  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(announcement),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [announcement, query]);

  return (
    <>
      <SegmentedControl
        label="Search in"
        options={SCOPE_OPTIONS}
        value={scope}
        onChange={setSelectedScope}
        className="mx-4 mb-1"
      />
      <AgendaList
        items={days.flatMap(listDayItems)}
        resetKey={resetKey}
        hasNextPage={isFull}
        onLoadNextPage={loadNextPage}
        footer={
          resultCount === 0 ? (
            <EmptyState
              icon="search-off"
              color={EVENT_COLORS.slate}
              title={emptyTitle}
              message="Check the spelling, or try fewer words."
            />
          ) : (
            <ListEndNote text={countText} />
          )
        }
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { TrackerCard } from '@/components/trackers/TrackerCard';
import { useSortedTrackers } from '@/components/trackers/useSortedTrackers';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { isOverdue } from '@/domain/trackers/trackerDates';
import { useToday } from '@/hooks/useClock';
import type { RootScreenProps } from '@/types/navigation.types';
import { formatCount, joinDetails } from '@/utils/text';

export function TrackersScreen({ navigation }: RootScreenProps<'Trackers'>): ReactElement {
  const trackers = useSortedTrackers();
  const today = useToday();
  const overdueCount = trackers.filter((tracker) => isOverdue(tracker, today)).length;

  return (
    <ListScreen
      title="Trackers"
      countLine={joinDetails(
        formatCount(trackers.length, 'tracker'),
        overdueCount > 0 && `${overdueCount} overdue`,
      )}
      items={trackers}
      renderItem={(tracker) => <TrackerCard tracker={tracker} />}
      emptyState={{
        icon: MENU_SECTIONS.trackers.icon,
        color: MENU_SECTIONS.trackers.color,
        title: 'Create your first tracker',
        message: 'For anything that comes round every few days, such as new lenses or a haircut.',
      }}
      addAction={{ label: 'New tracker', onPress: () => navigation.navigate('TrackerEditor', {}) }}
    />
  );
}

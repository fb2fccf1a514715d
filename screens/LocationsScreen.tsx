import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { NO_LOCATIONS_STATE, NO_MATCHES_STATE } from '@/components/locations/emptyStates';
import { LocationRow } from '@/components/locations/LocationRow';
import { SearchField } from '@/components/ui/SearchField';
import { searchLocations } from '@/domain/locations/locationQueries';
import { usePlannerData } from '@/hooks/usePlanner';
import type { RootScreenProps } from '@/types/navigation.types';
import { formatCount } from '@/utils/text';

export function LocationsScreen({ navigation }: RootScreenProps<'Locations'>): ReactElement {
  const locations = usePlannerData((plannerData) => plannerData.locations);
  const [query, setQuery] = useState('');
  const matches = searchLocations(locations, query);
  const hasNoMatches = locations.size > 0 && matches.length === 0;

  return (
    <ListScreen
      title="Locations"
      countLine={formatCount(locations.size, 'location')}
      header={
        locations.size > 0 && (
          <SearchField label="Search locations" value={query} onChangeText={setQuery} />
        )
      }
      items={matches}
      renderItem={(location) => <LocationRow location={location} />}
      emptyState={hasNoMatches ? NO_MATCHES_STATE : NO_LOCATIONS_STATE}
      addAction={{
        label: 'New location',
        onPress: () =>
          navigation.navigate('LocationEditor', { name: hasNoMatches ? query.trim() : '' }),
      }}
    />
  );
}

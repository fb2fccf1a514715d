import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListSheet } from '@/components/sheets/ListSheet';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { searchLocations } from '@/domain/locations/locationQueries';
import { formatLocationDetail } from '@/domain/locations/locationText';
import { usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { SavedLocation } from '@/types/location.types';

import { NO_LOCATIONS_STATE, NO_MATCHES_STATE } from './emptyStates';
import { LocationIcon } from './LocationIcon';

interface LocationPickerSheetProps {
  selectedId: string | null;
  onSelect: (locationId: string | null) => void;
  /** Receives the search text, as a name for the new location. */
  onCreate: (name: string) => void;
}

export function LocationPickerSheet({
  selectedId,
  onSelect,
  onCreate,
}: LocationPickerSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const locations = usePlannerData((plannerData) => plannerData.locations);
  const [query, setQuery] = useState('');
  const matches = searchLocations(locations, query);

  function renderLocation(location: SavedLocation): ReactElement {
    const isSelected = location.id === selectedId;
    return (
      <CardGroup>
        <Row
          role="radio"
          aria-checked={isSelected}
          title={location.name}
          subtitle={formatLocationDetail(location)}
          leading={<LocationIcon hasCoordinates={location.lat !== null} />}
          trailing={isSelected ? <Icon name="check" tone="action" /> : null}
          onPress={() => closeSheet(() => onSelect(location.id))}
        />
      </CardGroup>
    );
  }

  return (
    <ListSheet
      title="Location"
      items={matches}
      renderItem={renderLocation}
      header={
        <>
          {locations.size > 0 && (
            <SearchField label="Search locations" value={query} onChangeText={setQuery} />
          )}
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="New location"
              icon="add"
              variant="dashed"
              size="compact"
              className="grow"
              onPress={() => closeSheet(() => onCreate(query.trim()))}
            />
            {selectedId !== null && (
              <Button
                label="No location"
                variant="neutral"
                size="compact"
                className="grow"
                onPress={() => closeSheet(() => onSelect(null))}
              />
            )}
          </View>
        </>
      }
      footer={
        matches.length === 0 ? (
          <EmptyState {...(locations.size > 0 ? NO_MATCHES_STATE : NO_LOCATIONS_STATE)} />
        ) : null
      }
    />
  );
}

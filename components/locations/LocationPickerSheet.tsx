import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListSheet } from '@/components/sheets/ListSheet';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { createLocationFromText, getCoordinatesError } from '@/domain/locations/locationForm';
import { searchLocations } from '@/domain/locations/locationQueries';
import { formatLocationDetail } from '@/domain/locations/locationText';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { SavedLocation } from '@/types/location.types';

import { AddressOption } from './AddressOption';
import { NO_LOCATIONS_STATE } from './emptyStates';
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
  const { clock, createId } = useServices();
  const { commitChanges } = usePlannerActions();
  const { closeSheet } = useSheet();
  const locations = usePlannerData((plannerData) => plannerData.locations);
  const [query, setQuery] = useState('');
  const matches = searchLocations(locations, query);
  const searchText = query.trim();

  function saveSearchText(): void {
    const location = createLocationFromText(createId(), searchText, clock.getNow());
    commitChanges({ locations: { put: [location] } }, `${location.name} saved`);
    onSelect(location.id);
  }

  function renderFooter(): ReactElement | null {
    if (searchText === '')
      return locations.size === 0 ? <EmptyState {...NO_LOCATIONS_STATE} /> : null;
    if (matches.some(({ name }) => name.toLowerCase() === searchText.toLowerCase())) return null;
    const linkError = searchText.includes('://') && getCoordinatesError(searchText);
    if (linkError) return <Notice tone="warning" icon="link-off" message={linkError} />;
    return (
      <View className={matches.length > 0 ? 'pt-2' : undefined}>
        <AddressOption
          title="Use this as the location"
          address={searchText}
          onPress={() => closeSheet(saveSearchText)}
        />
      </View>
    );
  }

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
          <SearchField
            label={locations.size > 0 ? 'Search locations' : 'Room, address or map link'}
            value={query}
            onChangeText={setQuery}
          />
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="New location"
              icon="add"
              variant="dashed"
              size="compact"
              className="grow"
              onPress={() => closeSheet(() => onCreate(searchText))}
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
      footer={renderFooter()}
    />
  );
}

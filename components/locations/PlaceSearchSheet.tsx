import { clsx } from 'clsx';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { type ActionItem, ActionTile } from '@/components/ui/ActionTile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { formatTownAddress } from '@/domain/locations/locationText';
import { useServices } from '@/hooks/useAppContext';
import { useSheet } from '@/hooks/useSheet';
import type { Place } from '@/types/placeServices.types';

import { AddressOption } from './AddressOption';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

const SEARCH_TEXTS = {
  towns: {
    label: 'Town or address',
    hint: 'Find a town, or type a full address for your navigation app to look up.',
  },
  addresses: {
    label: 'Name or address',
    hint: 'Only the words you search for are sent to the search service.',
  },
};

interface PlaceSearchSheetProps {
  onSelectPlace: (place: Place) => void;
  onSelectAddress: (address: string) => void;
  /** The alternatives offered while the device is offline. */
  offlineActions: ActionItem[];
}

export function PlaceSearchSheet({
  onSelectPlace,
  onSelectAddress,
  offlineActions,
}: PlaceSearchSheetProps): ReactElement {
  const { connectivity, placeSearch } = useServices();
  const { closeSheet } = useSheet();
  const { query, searchState, changeQuery, submitQuery } = usePlaceSearch(placeSearch);
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.addListener(setIsOnline), [connectivity]);

  const { coverage } = placeSearch;
  const { label, hint } = SEARCH_TEXTS[coverage];
  const address = query.trim();
  const isIdle = isOnline && searchState.status === 'idle';

  function selectPlace(place: Place): void {
    closeSheet(() =>
      onSelectPlace(coverage === 'towns' ? { ...place, address: formatTownAddress(place) } : place),
    );
  }

  return (
    <Sheet title="Search for a place">
      <View className={clsx('gap-3', isOnline && 'min-h-80')}>
        <SearchField
          label={label}
          autoFocus
          editable={isOnline}
          aria-disabled={!isOnline}
          className={isOnline ? undefined : 'opacity-50'}
          value={query}
          onChangeText={changeQuery}
          onSubmitEditing={submitQuery}
        />
        {!isOnline && (
          <>
            <Notice
              tone="warning"
              icon="wifi-off"
              message="Search needs internet — paste coordinates or drop a pin"
            />
            <View className="flex-row gap-2">
              {offlineActions.map((action) => (
                <ActionTile
                  key={action.label}
                  {...action}
                  onPress={() => closeSheet(action.onPress)}
                />
              ))}
            </View>
          </>
        )}
        {isIdle && address === '' && (
          <AppText variant="metadata" tone="foregroundMuted">
            {hint}
          </AppText>
        )}
        {isIdle && address !== '' && <Button label="Search" icon="search" onPress={submitQuery} />}
        {isOnline && (
          <PlaceResults
            searchState={searchState}
            coverage={coverage}
            onSelect={selectPlace}
            onRetry={submitQuery}
          />
        )}
        {address !== '' && (
          <AddressOption
            title="Use this as the address"
            address={address}
            onPress={() => closeSheet(() => onSelectAddress(address))}
          />
        )}
      </View>
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';
import type { Place, PlaceSearch } from '@/types/placeServices.types';

import { LocationIcon } from './LocationIcon';
import type { SearchState } from './usePlaceSearch';

const RESULT_TEXTS = {
  towns: { emptyMessage: 'No town has that name', credit: 'Towns from GeoNames, CC BY 4.0' },
  addresses: { emptyMessage: 'No places found', credit: '© OpenStreetMap contributors' },
};

interface PlaceResultsProps {
  searchState: SearchState;
  coverage: PlaceSearch['coverage'];
  onSelect: (place: Place) => void;
  onRetry: () => void;
}

export function PlaceResults({
  searchState,
  coverage,
  onSelect,
  onRetry,
}: PlaceResultsProps): ReactElement | null {
  const { colors } = useTheme();
  const { emptyMessage, credit } = RESULT_TEXTS[coverage];

  switch (searchState.status) {
    case 'idle':
      return null;
    case 'searching':
      return (
        <View className="flex-row items-center justify-center gap-2.5 py-5">
          <ActivityIndicator aria-hidden color={colors.action} />
          <AppText aria-live="polite" tone="foregroundMuted">
            Searching…
          </AppText>
        </View>
      );
    case 'failed':
      return (
        <Notice
          tone="warning"
          icon="cloud-off"
          message="Search unavailable, paste coordinates or drop a pin"
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'done':
      if (searchState.places.length === 0)
        return <Notice icon="search-off" message={emptyMessage} />;
      return (
        <View className="gap-1.5">
          <CardGroup>
            {searchState.places.map((place, index) => (
              <Row
                key={index}
                title={place.name}
                subtitle={place.address}
                leading={<LocationIcon hasCoordinates />}
                trailing={null}
                onPress={() => onSelect(place)}
              />
            ))}
          </CardGroup>
          <AppText variant="caption" tone="foregroundMuted" className="text-right">
            {credit}
          </AppText>
        </View>
      );
  }
}

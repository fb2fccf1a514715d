import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { SearchField } from '@/components/ui/SearchField';
import { useServices } from '@/hooks/useAppContext';
import { useSheet } from '@/hooks/useSheet';
import type { Place } from '@/types/placeServices.types';

import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

interface TownSearchSheetProps {
  onSelect: (town: Place) => void;
}

export function TownSearchSheet({ onSelect }: TownSearchSheetProps): ReactElement {
  const { townSearch } = useServices();
  const { closeSheet } = useSheet();
  const { query, searchState, changeQuery, submitQuery } = usePlaceSearch(townSearch);

  return (
    <Sheet title="Go to a town" subtitle="Works without internet">
      <View className="min-h-80 gap-3">
        <SearchField label="Town name" autoFocus value={query} onChangeText={changeQuery} />
        <PlaceResults
          searchState={searchState}
          coverage="towns"
          onSelect={(town) => closeSheet(() => onSelect(town))}
          onRetry={submitQuery}
        />
      </View>
    </Sheet>
  );
}

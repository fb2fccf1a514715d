import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { Row } from '@/components/ui/Row';
import { findRecord } from '@/domain/planner/plannerData';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';

import { LocationPickerSheet } from './LocationPickerSheet';

interface LocationFieldProps {
  value: string | null;
  onChange: (locationId: string | null) => void;
}

/** A row of a `CardGroup`, titled "Location", that opens the location picker. */
export function LocationField({ value, onChange }: LocationFieldProps): ReactElement {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { getPlannerData } = usePlannerActions();
  const { openSheet } = useSheet();
  const location = usePlannerData(({ locations }) => findRecord(locations, value));

  // Undo can remove a location that was just created from this field.
  const isMissing = value !== null && location === undefined;
  useEffect(() => {
    if (isMissing) onChange(null);
  }, [isMissing, onChange]);

  /** Opens the editor, and on return selects the new location if it was saved. */
  function createLocation(name: string): void {
    const locationId = createId();
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      if (getPlannerData().locations.has(locationId)) onChange(locationId);
    });
    navigation.navigate('LocationEditor', { locationId, name });
  }

  return (
    <Row
      icon="place"
      title="Location"
      value={location?.name ?? 'None'}
      onPress={() =>
        openSheet(
          <LocationPickerSheet selectedId={value} onSelect={onChange} onCreate={createLocation} />,
        )
      }
    />
  );
}

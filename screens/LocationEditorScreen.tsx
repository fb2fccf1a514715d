import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { PositionFields } from '@/components/locations/PositionFields';
import { useLocationDeletion } from '@/components/locations/useLocationDeletion';
import { AppText } from '@/components/ui/AppText';
import {
  applyLocationFormValues,
  createLocationDraft,
  locationFormSchema,
  toLocationFormValues,
} from '@/domain/locations/locationForm';
import { parseCoordinates } from '@/domain/locations/parseCoordinates';
import { findRecord } from '@/domain/planner/plannerData';
import { useServices } from '@/hooks/useAppContext';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { RootScreenProps } from '@/types/navigation.types';

export function LocationEditorScreen({ route }: RootScreenProps<'LocationEditor'>): ReactElement {
  const { locationId, name = '', pin } = route.params;
  const { clock, createId } = useServices();
  const { commitChanges } = usePlannerActions();
  const deleteLocation = useLocationDeletion();
  const savedLocation = useInitialPlannerData(({ locations }) => findRecord(locations, locationId));
  const [location] = useState(
    () => savedLocation ?? createLocationDraft(locationId ?? createId(), name, clock.getNow()),
  );
  const form = useRecordForm(locationFormSchema, () => toLocationFormValues(location));
  const coordinatesText = useWatch({ control: form.control, name: 'coordinatesText' });

  return (
    <EditorScreen
      title={savedLocation ? 'Edit location' : 'New location'}
      form={form}
      saveLabel="Save location"
      onSave={(values) =>
        commitChanges(
          { locations: { put: [applyLocationFormValues(location, values)] } },
          `${values.name} saved`,
        )
      }
      deleteAction={
        savedLocation && { label: 'Delete location', onPress: () => deleteLocation(savedLocation) }
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as City Gym"
        autoCapitalize="words"
      />
      <PositionFields locationId={location.id} droppedPin={pin} />
      <View className="gap-2">
        <FormTextField
          control={form.control}
          name="address"
          label="Address or room"
          placeholder="A street address, or Room B204"
          multiline
        />
        <AppText variant="metadata" tone="foregroundMuted">
          {parseCoordinates(coordinatesText) === null
            ? 'An address is enough: your navigation app looks it up.'
            : 'Navigate goes to the pin. Clear the coordinates to go by the address instead.'}
        </AppText>
      </View>
    </EditorScreen>
  );
}

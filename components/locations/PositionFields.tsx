import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { type ActionItem, ActionTile } from '@/components/ui/ActionTile';
import { Section } from '@/components/ui/Section';
import { MAX_TEXT_LENGTH } from '@/constants/limits';
import type { LocationFormValues } from '@/domain/locations/locationForm';
import { parseCoordinates } from '@/domain/locations/parseCoordinates';
import { findPlaceName } from '@/domain/locations/placeName';
import { useServices } from '@/hooks/useAppContext';
import { useSheet } from '@/hooks/useSheet';
import { useToast } from '@/hooks/useToast';
import type { Coordinates } from '@/types/location.types';
import { truncateText } from '@/utils/text';

import { CoordinatesField } from './CoordinatesField';
import { MapPreview } from './MapPreview';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import { useCoordinatesInput } from './useCoordinatesInput';

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface PositionFieldsProps {
  locationId: string;
  /** The pin with which the map screen last returned. */
  droppedPin: Coordinates | undefined;
}

/** Search, paste and pin drop for the surrounding location form, with the result on a map. */
export function PositionFields({ locationId, droppedPin }: PositionFieldsProps): ReactElement {
  const navigation = useNavigation();
  const { readClipboardText } = useServices();
  const { openSheet } = useSheet();
  const { showToast } = useToast();
  const { control, getValues, setValue } = useFormContext<LocationFormValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'coordinatesText', rules: { deps: 'address' } });
  const input = useCoordinatesInput(value, onChange);
  const suggestedNameRef = useRef('');

  const applyDroppedPin = useEffectEvent(input.setCoordinates);
  useEffect(() => {
    if (droppedPin) applyDroppedPin(droppedPin);
  }, [droppedPin]);

  /** Keeps a name that the user wrote. */
  function suggestName(name: string): void {
    const currentName = getValues('name').trim();
    if (currentName !== '' && currentName !== suggestedNameRef.current) return;
    suggestedNameRef.current = truncateText(name, MAX_TEXT_LENGTH.name);
    setValue('name', suggestedNameRef.current, USER_EDIT_OPTIONS);
  }

  function applyPastedText(text: string): void {
    input.submitText(text);
    const name = parseCoordinates(text) && findPlaceName(text);
    if (name) suggestName(name);
  }

  function applySearchResult(
    name: string,
    address: string | null,
    coordinates: Coordinates | null,
  ): void {
    suggestName(name);
    input.setCoordinates(coordinates);
    setValue('address', address, USER_EDIT_OPTIONS);
  }

  function pasteFromClipboard(): void {
    Keyboard.dismiss();
    readClipboardText().then(
      (text) =>
        text.trim() === ''
          ? showToast({ message: 'Copy a map link or coordinates first', tone: 'info' })
          : applyPastedText(text),
      () => showToast({ message: "Couldn't read the clipboard", tone: 'error' }),
    );
  }

  function openMap(): void {
    Keyboard.dismiss();
    navigation.navigate('LocationMap', { locationId, pin: input.coordinates });
  }

  const pasteAction: ActionItem = {
    label: 'Paste',
    icon: 'content-paste',
    onPress: pasteFromClipboard,
  };
  const dropPinAction: ActionItem = { label: 'Drop a pin', icon: 'pin-drop', onPress: openMap };

  function openSearch(): void {
    openSheet(
      <PlaceSearchSheet
        onSelectPlace={(place) => applySearchResult(place.name, place.address, place)}
        onSelectAddress={(address) => applySearchResult(address, address, null)}
        offlineActions={[pasteAction, dropPinAction]}
      />,
    );
  }

  return (
    <Section title="Position">
      <View className="flex-row gap-2">
        <ActionTile label="Search" icon="search" onPress={openSearch} />
        <ActionTile {...pasteAction} />
        <ActionTile {...dropPinAction} />
      </View>
      <CoordinatesField ref={ref} input={input} errorMessage={fieldState.error?.message} />
      {input.coordinates && <MapPreview pin={input.coordinates} onPress={openMap} />}
    </Section>
  );
}

import { type ReactElement, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackBar } from '@/components/layout/BackBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { CoordinatesField } from '@/components/locations/CoordinatesField';
import { CurrentPositionButton } from '@/components/locations/CurrentPositionButton';
import { PinDropMap } from '@/components/locations/PinDropMap';
import { TownSearchSheet } from '@/components/locations/TownSearchSheet';
import { useCoordinatesInput } from '@/components/locations/useCoordinatesInput';
import { Button } from '@/components/ui/Button';
import { formatCoordinates } from '@/domain/locations/coordinates';
import { getInitialCamera, MAP_ZOOM } from '@/domain/locations/mapCamera';
import { parseCoordinates } from '@/domain/locations/parseCoordinates';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { Coordinates } from '@/types/location.types';
import type { RootScreenProps } from '@/types/navigation.types';

export function LocationMapScreen({
  navigation,
  route,
}: RootScreenProps<'LocationMap'>): ReactElement {
  const { locationId, pin: initialPin } = route.params;
  const insets = useSafeAreaInsets();
  const { playHaptic } = useServices();
  const { getPlannerData } = usePlannerActions();
  const { openSheet } = useSheet();
  const [camera, setCamera] = useState(() =>
    getInitialCamera(initialPin, getPlannerData().locations),
  );
  const [pinText, setPinText] = useState(initialPin ? formatCoordinates(initialPin) : '');

  function centerMap({ lat, lng }: Coordinates): void {
    setCamera({ center: { lat, lng }, zoom: MAP_ZOOM.town });
  }

  /** The map follows a pin that comes from the field or from the device. */
  function movePin(text: string): void {
    const coordinates = parseCoordinates(text);
    if (coordinates && text !== pinText) centerMap(coordinates);
    setPinText(text);
  }

  function dropPin(coordinates: Coordinates): void {
    Keyboard.dismiss();
    playHaptic('selection');
    setPinText(formatCoordinates(coordinates));
  }

  const input = useCoordinatesInput(pinText, movePin);
  const pin = input.coordinates;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen>
        <BackBar
          action={
            <Button
              label="Go to a town"
              icon="search"
              variant="plain"
              size="compact"
              className="shrink"
              onPress={() => openSheet(<TownSearchSheet onSelect={centerMap} />)}
            />
          }
        />
        <View className="px-4 pb-3">
          <ScreenTitle title="Drop a pin" />
        </View>
        <View className="min-h-28 flex-1 overflow-hidden border-y border-border bg-surface">
          <PinDropMap
            locationId={locationId}
            pin={pin}
            camera={camera}
            onMoveCamera={setCamera}
            onDropPin={dropPin}
          />
        </View>
        <View className="shrink">
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View className="gap-2 px-4 py-3" style={{ marginBottom: insets.bottom }}>
              <CoordinatesField input={input} />
              <CurrentPositionButton onPosition={input.setCoordinates} />
              <Button
                label="Use this pin"
                disabled={pin === null}
                onPress={() => pin && navigation.popTo('LocationEditor', { pin }, { merge: true })}
              />
            </View>
          </ScrollView>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { wrapLongitude } from '@/domain/locations/coordinates';
import { listMarkerLocations } from '@/domain/locations/locationQueries';
import { zoomCamera } from '@/domain/locations/mapCamera';
import { usePlannerData } from '@/hooks/usePlanner';
import type { Coordinates } from '@/types/location.types';
import type { MapCamera } from '@/types/placeServices.types';

import { LocationMap } from './LocationMap';
import { SavedLocationPin } from './MapPin';

interface PinDropMapProps {
  /** The location being edited, which the pin stands for. */
  locationId: string;
  pin: Coordinates | null;
  camera: MapCamera;
  onMoveCamera: (camera: MapCamera) => void;
  onDropPin: (coordinates: Coordinates) => void;
}

/** The interactive map, with zoom buttons and the saved locations near the visible area. */
export function PinDropMap({
  locationId,
  pin,
  camera,
  onMoveCamera,
  onDropPin,
}: PinDropMapProps): ReactElement {
  const locations = usePlannerData((plannerData) => plannerData.locations);
  // Differs from `camera` after the user pans or pinches.
  const [visibleCamera, setVisibleCamera] = useState(camera);
  const markers = listMarkerLocations(locations.remove(locationId), visibleCamera).map(
    ({ id, name, lat, lng }) => ({
      id,
      coordinates: { lat, lng },
      view: <SavedLocationPin name={name} />,
    }),
  );

  return (
    <LocationMap
      pin={pin}
      markers={markers}
      camera={camera}
      onCameraChange={setVisibleCamera}
      onPress={({ lat, lng }) => onDropPin({ lat, lng: wrapLongitude(lng) })}
    >
      {pin === null && (
        <View className="pointer-events-none absolute inset-x-4 top-3 items-center">
          <View className="rounded-full bg-foreground px-3.5 py-2">
            <AppText variant="chip" tone="background" maxFontSizeMultiplier={1.4}>
              Tap the map to drop a pin
            </AppText>
          </View>
        </View>
      )}
      <View className="absolute right-3 bottom-3 gap-2">
        <IconButton
          label="Zoom in"
          icon="add"
          onPress={() => onMoveCamera(zoomCamera(visibleCamera, 1))}
        />
        <IconButton
          label="Zoom out"
          icon="remove"
          onPress={() => onMoveCamera(zoomCamera(visibleCamera, -1))}
        />
      </View>
    </LocationMap>
  );
}

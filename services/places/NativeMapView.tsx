import {
  Camera,
  type CameraRef,
  Map as MapLibreMap,
  Marker,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef } from 'react';

import { fromLngLat, MAP_ZOOM, toLngLat } from '@/domain/locations/mapCamera';
import type { MapViewProps } from '@/types/placeServices.types';

export function NativeMapView({
  mapStyle,
  camera,
  markers,
  onPress,
  onCameraChange,
  onError,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);

  // The camera mounts after the map's first layout; until then `initialViewState` applies.
  useEffect(() => {
    cameraRef.current?.jumpTo({ center: toLngLat(camera.center), zoom: camera.zoom });
  }, [camera]);

  return (
    <MapLibreMap
      mapStyle={mapStyle}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      touchRotate={false}
      onPress={({ nativeEvent }) => onPress?.(fromLngLat(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent }) =>
        onCameraChange?.({ center: fromLngLat(nativeEvent.center), zoom: nativeEvent.zoom })
      }
      onDidFailLoadingMap={() => onError()}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{ center: toLngLat(camera.center), zoom: camera.zoom }}
        minZoom={MAP_ZOOM.min}
        maxZoom={MAP_ZOOM.max}
      />
      {markers.map(({ id, coordinates, view }) => (
        <Marker key={id} id={id} lngLat={toLngLat(coordinates)} anchor="bottom">
          {view}
        </Marker>
      ))}
    </MapLibreMap>
  );
}

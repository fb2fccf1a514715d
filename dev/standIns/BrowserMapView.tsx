import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, Marker, type StyleSpecification } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import { MAP_ZOOM } from '@/domain/locations/mapCamera';
import type { MapMarker, MapViewProps } from '@/types/placeServices.types';

interface BrowserMarkerProps extends MapMarker {
  map: MapLibreMap;
}

function BrowserMarker({ map, coordinates: { lat, lng }, view }: BrowserMarkerProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({ element, anchor: 'bottom' }).setLngLat({ lat, lng }).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lng]);

  return createPortal(view, element);
}

export function BrowserMapView({
  mapStyle,
  camera,
  markers,
  onPress,
  onCameraChange,
  onError,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const handlePress = useEffectEvent(onPress ?? (() => {}));
  const handleCameraChange = useEffectEvent(onCameraChange ?? (() => {}));
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const createdMap = new MapLibreMap({
      container: containerRef.current!,
      minZoom: MAP_ZOOM.min,
      maxZoom: MAP_ZOOM.max,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.on('click', ({ lngLat }) => handlePress(lngLat));
    createdMap.on('moveend', () =>
      handleCameraChange({ center: createdMap.getCenter(), zoom: createdMap.getZoom() }),
    );
    createdMap.on('error', () => handleError());
    createdMap.on('render', () => createdMap.getContainer().setAttribute('aria-busy', 'true'));
    createdMap.on('idle', () => createdMap.getContainer().setAttribute('aria-busy', 'false'));
    setMap(createdMap);
    return () => createdMap.remove();
  }, []);

  // The two MapLibre packages declare the style with different versions of one specification.
  useEffect(() => void map?.setStyle(mapStyle as StyleSpecification), [map, mapStyle]);
  useEffect(() => void map?.jumpTo(camera), [map, camera]);

  return (
    <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {map && markers.map((marker) => <BrowserMarker key={marker.id} map={map} {...marker} />)}
    </div>
  );
}

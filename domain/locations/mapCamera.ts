import clamp from 'lodash/clamp';

import type { Coordinates, SavedLocation } from '@/types/location.types';
import type { MapCamera } from '@/types/placeServices.types';
import type { RecordMap } from '@/types/planner.types';

import { findNewestPinnedLocation } from './locationQueries';

export const MAP_ZOOM = { min: 0, world: 1, region: 8, town: 10, max: 15 } as const;

const WORLD_CAMERA: MapCamera = { center: { lat: 30, lng: 0 }, zoom: MAP_ZOOM.world };

/** Starts at the pin, or else at the newest saved location, or else on the whole world. */
export function getInitialCamera(
  pin: Coordinates | null,
  locations: RecordMap<SavedLocation>,
): MapCamera {
  const center = pin ?? findNewestPinnedLocation(locations);
  return center
    ? { center: { lat: center.lat, lng: center.lng }, zoom: MAP_ZOOM.town }
    : WORLD_CAMERA;
}

export function zoomCamera({ center, zoom }: MapCamera, zoomDelta: number): MapCamera {
  return { center, zoom: clamp(zoom + zoomDelta, MAP_ZOOM.min, MAP_ZOOM.max) };
}

/** MapLibre and GeoJSON put the longitude first. */
export function toLngLat({ lat, lng }: Coordinates): [lng: number, lat: number] {
  return [lng, lat];
}

export function fromLngLat([lng, lat]: [lng: number, lat: number]): Coordinates {
  return { lat, lng };
}

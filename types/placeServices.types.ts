import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ComponentType, ReactElement } from 'react';

import type { Permission } from './device.types';
import type { Coordinates } from './location.types';

export interface Place extends Coordinates {
  name: string;
  address: string | null;
}

export interface PlaceSearch {
  /** The most detailed kind of result. */
  coverage: 'towns' | 'addresses';
  search(query: string): Promise<Place[]>;
}

/** The bundled town list, in columns. Towns are ordered by descending population. */
export interface TownList {
  /** Such as "Bavaria, Germany". */
  regions: string[];
  names: string[];
  regionIndexes: number[];
  latitudes: number[];
  longitudes: number[];
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Drawn with the middle of its bottom edge on `coordinates`. */
  view: ReactElement;
}

export type MapStyle = StyleSpecification;

export interface MapViewProps {
  mapStyle: MapStyle;
  /** The map moves whenever this is a new object. */
  camera: MapCamera;
  markers: readonly MapMarker[];
  /** The longitude is outside -180..180 on a repeated copy of the world. */
  onPress?: (coordinates: Coordinates) => void;
  onCameraChange?: (camera: MapCamera) => void;
  onError: () => void;
}

export interface MapSources {
  /** The URL of the PMTiles archive, without the `pmtiles://` prefix. */
  archiveUrl: string;
  /** A URL template with `{fontstack}` and `{range}`. */
  glyphsUrl: string;
}

export interface OfflineMap {
  MapView: ComponentType<MapViewProps>;
  sources: MapSources;
}

interface NavigationLinks {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface Geolocation {
  permission: Permission;
  getCurrentPosition(): Promise<Coordinates>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export interface PlaceServices {
  /** The configured geocoder, or else `townSearch`. */
  placeSearch: PlaceSearch;
  /** Searches the bundled town list, without a network. */
  townSearch: PlaceSearch;
  connectivity: Connectivity;
  geolocation: Geolocation;
  navigationLinks: NavigationLinks;
  loadOfflineMap(): Promise<OfflineMap>;
  readClipboardText(): Promise<string>;
}

import { type ColorScheme, THEME_COLORS } from '@/constants/palette';
import type { MapSources, MapStyle } from '@/types/placeServices.types';

/** The name of the bundled glyphs' font stack, and of their directory on the device. */
export const MAP_FONT_NAME = 'Inter';

const SOURCE_ID = 'world';

const MAP_COLORS = {
  light: { land: '#F3F4EC', water: '#BBD7F7', river: '#9CC3F0' },
  dark: { land: '#2E2D47', water: '#0E1A36', river: '#36558A' },
};

/** Returns the MapLibre style for the layers that scripts/map/ writes. */
export function createMapStyle(
  scheme: ColorScheme,
  { archiveUrl, glyphsUrl }: MapSources,
): MapStyle {
  const { land, water, river } = MAP_COLORS[scheme];
  const { borderStrong, foreground, foregroundMuted, foregroundSecondary } = THEME_COLORS[scheme];
  const labelHalo = { 'text-halo-color': land, 'text-halo-width': 1.5 };
  const selectLayer = (id: string): { id: string; source: string; 'source-layer': string } => ({
    id,
    source: SOURCE_ID,
    'source-layer': id,
  });

  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: { [SOURCE_ID]: { type: 'vector', url: `pmtiles://${archiveUrl}` } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': water } },
      { ...selectLayer('land'), type: 'fill', paint: { 'fill-color': land } },
      {
        ...selectLayer('rivers'),
        type: 'line',
        minzoom: 3,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': river,
          'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.6, 10, 3],
          // At 1:50 million a river can be kilometers off, which would mislead within a town.
          'line-opacity': ['interpolate', ['linear'], ['zoom'], 10, 1, 12, 0],
        },
      },
      { ...selectLayer('lakes'), type: 'fill', paint: { 'fill-color': water } },
      {
        ...selectLayer('stateBorders'),
        type: 'line',
        minzoom: 3,
        paint: { 'line-color': borderStrong, 'line-opacity': 0.5, 'line-dasharray': [3, 2] },
      },
      {
        ...selectLayer('borders'),
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': borderStrong,
          'line-width': ['interpolate', ['linear'], ['zoom'], 1, 0.4, 8, 1.4],
        },
      },
      {
        ...selectLayer('towns'),
        id: 'townDots',
        type: 'circle',
        filter: ['<=', ['get', 'minZoom'], ['zoom']],
        paint: {
          'circle-color': borderStrong,
          'circle-radius': ['step', ['get', 'minZoom'], 3, 7, 2],
        },
      },
      {
        ...selectLayer('towns'),
        type: 'symbol',
        filter: ['<=', ['get', 'minZoom'], ['zoom']],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [MAP_FONT_NAME],
          'text-size': [
            'interpolate',
            ['linear'],
            ['zoom'],
            3,
            11,
            9,
            ['step', ['get', 'minZoom'], 16, 5, 14, 7, 11.5],
          ],
          'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
          'text-radial-offset': 0.45,
          'text-padding': 6,
          'symbol-sort-key': ['get', 'minZoom'],
        },
        paint: {
          ...labelHalo,
          'text-color': ['step', ['get', 'minZoom'], foreground, 7, foregroundSecondary],
        },
      },
      {
        ...selectLayer('countries'),
        type: 'symbol',
        maxzoom: 7,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [MAP_FONT_NAME],
          'text-size': ['interpolate', ['linear'], ['zoom'], 1, 10, 6, 14],
          'text-transform': 'uppercase',
          'text-letter-spacing': 0.08,
          'text-max-width': 7,
          'symbol-sort-key': ['get', 'minZoom'],
        },
        paint: { ...labelHalo, 'text-color': foregroundMuted },
      },
    ],
  };
}

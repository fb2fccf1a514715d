/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset through `require`. */

export const TILE_ARCHIVE_ASSET: number = require('@/assets/map/world.pmtiles');

export const TOWN_LIST_ASSET: number = require('@/assets/map/towns.txt');

/** By Unicode range. scripts/map/glyphs.js writes the same ranges. */
export const GLYPH_ASSETS: Record<string, number> = {
  '0-255': require('@/assets/map/glyphs/0-255.pbf'),
  '256-511': require('@/assets/map/glyphs/256-511.pbf'),
  '512-767': require('@/assets/map/glyphs/512-767.pbf'),
  '768-1023': require('@/assets/map/glyphs/768-1023.pbf'),
  '1024-1279': require('@/assets/map/glyphs/1024-1279.pbf'),
  '7680-7935': require('@/assets/map/glyphs/7680-7935.pbf'),
  '8192-8447': require('@/assets/map/glyphs/8192-8447.pbf'),
};

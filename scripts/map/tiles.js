import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';

/** @typedef {{ zoom: number, x: number, y: number, data: Uint8Array }} Tile */

/** MapLibre scales the tiles of this zoom for all higher ones. */
export const MAX_TILE_ZOOM = 7;

/** Twice the usual extent, which resolves 38 m at `MAX_TILE_ZOOM`. */
const EXTENT = 8192;
const INDEX_OPTIONS = { maxZoom: MAX_TILE_ZOOM, extent: EXTENT, tolerance: 6, buffer: 64 };

/**
 * @param {{ tags: { minZoom?: number } | null }} feature
 * @param {number} zoom
 * @returns {boolean}
 */
function isVisibleAtZoom({ tags }, zoom) {
  return zoom === MAX_TILE_ZOOM || (tags?.minZoom ?? 0) <= zoom;
}

/**
 * Returns `null` for a tile without features.
 * @param {[string, GeoJSONVT][]} layerIndexes
 * @param {number} zoom
 * @param {number} x
 * @param {number} y
 * @returns {Uint8Array | null}
 */
function encodeTile(layerIndexes, zoom, x, y) {
  const layers = {};
  for (const [name, index] of layerIndexes) {
    const features = index
      .getTile(zoom, x, y)
      ?.features.filter((feature) => isVisibleAtZoom(feature, zoom));
    if (features?.length > 0) layers[name] = { features };
  }
  if (Object.keys(layers).length === 0) return null;
  return vtPbf.fromGeojsonVt(layers, { version: 2, extent: EXTENT });
}

/**
 * Cuts GeoJSON features, by layer name, into Mapbox Vector Tiles.
 * @param {Record<string, GeoJSON.Feature[]>} featuresByLayer
 * @returns {Tile[]}
 */
export function createTiles(featuresByLayer) {
  const layerIndexes = Object.entries(featuresByLayer).map(([name, features]) => [
    name,
    new GeoJSONVT({ type: 'FeatureCollection', features }, INDEX_OPTIONS),
  ]);
  const tiles = [];
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    for (let x = 0; x < 2 ** zoom; x++) {
      for (let y = 0; y < 2 ** zoom; y++) {
        const data = encodeTile(layerIndexes, zoom, x, y);
        if (data) tiles.push({ zoom, x, y, data });
      }
    }
  }
  return tiles;
}

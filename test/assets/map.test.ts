import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import times from 'lodash/times';
import Pbf from 'pbf';
import { PMTiles, TileType } from 'pmtiles';

import { createMapStyle } from '@/domain/locations/mapStyle';
import { createTownSearch } from '@/services/places/townSearch.service';

const MAP_DIRECTORY = path.join(__dirname, '../../assets/map');
const SOURCES = { archiveUrl: 'file:///world.pmtiles', glyphsUrl: 'file:///{fontstack}/{range}.pbf' };
const MAX_TILE_ZOOM = 7;

const archiveBytes = readFileSync(path.join(MAP_DIRECTORY, 'world.pmtiles'));
const archive = new PMTiles(
  {
    getKey: () => 'world',
    getBytes: async (offset, length) => ({ data: new Uint8Array(archiveBytes.subarray(offset, offset + length)).buffer }),
  },
  undefined,
  async (buffer) => new Uint8Array(gunzipSync(new Uint8Array(buffer))).buffer,
);

async function readLayers(zoom, x, y) {
  const tile = await archive.getZxy(zoom, x, y);
  return tile ? new VectorTile(new Pbf(tile.data)).layers : {};
}

function listLabels(layer) {
  return times(layer?.length ?? 0, (index) => layer.feature(index).properties.name);
}

/** The tiles of the highest zoom hold every label. The style draws countries in upper case. */
async function listAllLabels() {
  const labels = [];
  for (let x = 0; x < 2 ** MAX_TILE_ZOOM; x++) {
    for (let y = 0; y < 2 ** MAX_TILE_ZOOM; y++) {
      const { towns, countries } = await readLayers(MAX_TILE_ZOOM, x, y);
      labels.push(...listLabels(towns), ...listLabels(countries).map((name) => name.toUpperCase()));
    }
  }
  return labels;
}

function getGlyphFileName(character) {
  const start = Math.floor(character.codePointAt(0) / 256) * 256;
  return `${start}-${start + 255}.pbf`;
}

it('keeps the map assets within 15 MB', () => {
  const byteCount = readdirSync(MAP_DIRECTORY, { recursive: true }).reduce(
    (total, fileName) => total + statSync(path.join(MAP_DIRECTORY, fileName)).size,
    0,
  );

  expect(byteCount).toBeLessThanOrEqual(15_000_000);
});

describe('the tile archive', () => {
  it('holds vector tiles for zoom 0 to 7', async () => {
    expect(await archive.getHeader()).toMatchObject({ specVersion: 3, tileType: TileType.Mvt, minZoom: 0, maxZoom: 7 });
  });

  it('labels Berlin in the tile that contains it', async () => {
    const { towns } = await readLayers(7, 68, 41);

    expect(listLabels(towns)).toContain('Berlin');
  });

  it('has no land in the middle of the Atlantic', async () => {
    expect(await readLayers(7, 49, 52)).toEqual({});
  });

  it('uses exactly the bundled glyph ranges', async () => {
    const characters = new Set((await listAllLabels()).join(''));

    expect(new Set([...characters].map(getGlyphFileName))).toEqual(new Set(readdirSync(path.join(MAP_DIRECTORY, 'glyphs'))));
  }, 60_000);
});

it.each(readdirSync(path.join(MAP_DIRECTORY, 'glyphs')))('hands the glyph file %s to Metro', (fileName) => {
  const source = readFileSync(require.resolve('@/services/places/mapAssets'), 'utf8');

  expect(source).toContain(`'${path.parse(fileName).name}': require('@/assets/map/glyphs/${fileName}')`);
});

describe.each(['light', 'dark'])('the %s style', (scheme) => {
  const style = createMapStyle(scheme, SOURCES);

  it('is valid', () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  it('names only local URLs', () => {
    expect(JSON.stringify(style).match(/[^"]*\/\/[^"]*/g)).toEqual([
      'file:///{fontstack}/{range}.pbf',
      'pmtiles://file:///world.pmtiles',
    ]);
  });

  it("draws exactly the archive's layers", async () => {
    const metadata = await archive.getMetadata();

    expect(new Set(style.layers.flatMap((layer) => layer['source-layer'] ?? []))).toEqual(
      new Set(metadata.vector_layers.map((layer) => layer.id)),
    );
  });
});

describe('the town list', () => {
  const townSearch = createTownSearch(async () => readFileSync(path.join(MAP_DIRECTORY, 'towns.txt'), 'utf8'));

  it.each([
    ['paris', { name: 'Paris', lat: 48.853, lng: 2.349, address: 'Île-de-France, France' }],
    ['paris texas', { name: 'Paris', lat: 33.661, lng: -95.556, address: 'Texas, United States' }],
  ])('ranks the expected town first for %j', async (query, expectedTown) => {
    const [firstTown] = await townSearch.search(query);

    expect(firstTown).toEqual(expectedTown);
  });

  it('returns at most 8 towns', async () => {
    expect(await townSearch.search('san')).toHaveLength(8);
  });
});

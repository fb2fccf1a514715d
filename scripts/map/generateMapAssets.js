// Writes assets/map/ from the data packages. docs/maps.md describes the output.
import { Buffer } from 'node:buffer';
import { mkdir, rm, writeFile } from 'node:fs/promises';

import { createGeographyLayers } from './geography.js';
import { createGlyphFiles, hasGlyphs } from './glyphs.js';
import { createArchive } from './pmtilesWriter.js';
import { createTiles, MAX_TILE_ZOOM } from './tiles.js';
import { createTownLayer, createTownList, readTowns } from './towns.js';

const OUTPUT_DIRECTORY = new URL('../../assets/map/', import.meta.url);

const towns = readTowns();
const layers = {
  ...createGeographyLayers(),
  towns: createTownLayer(towns.filter((town) => hasGlyphs(town.name))),
};
const metadata = {
  attribution: 'Natural Earth; GeoNames (CC BY 4.0)',
  vector_layers: Object.keys(layers).map((id) => ({ id, fields: {} })),
};
const files = {
  'world.pmtiles': createArchive(createTiles(layers), MAX_TILE_ZOOM, metadata),
  // Metro would compile a .json file into the JavaScript bundle.
  'towns.txt': Buffer.from(JSON.stringify(createTownList(towns))),
  ...(await createGlyphFiles()),
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(new URL('glyphs/', OUTPUT_DIRECTORY), { recursive: true });
for (const [fileName, content] of Object.entries(files)) {
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), content);
  console.log(`${fileName}: ${content.length.toLocaleString('en-US')} bytes`);
}

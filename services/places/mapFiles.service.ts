import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { MAP_FONT_NAME } from '@/domain/locations/mapStyle';
import type { MapSources } from '@/types/placeServices.types';

import { GLYPH_ASSETS, TILE_ARCHIVE_ASSET, TOWN_LIST_ASSET } from './mapAssets';

/** Returns a bundled asset's `file://` URI. In a release build, `downloadAsync` uses no network. */
async function extractAsset(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  return localUri;
}

/** MapLibre reads glyphs through a URL template, so they need predictable paths. */
async function copyGlyphs(): Promise<Directory> {
  const glyphDirectory = new Directory(Paths.cache, 'glyphs');
  const fontDirectory = new Directory(glyphDirectory, MAP_FONT_NAME);
  fontDirectory.create({ intermediates: true, idempotent: true });
  await Promise.all(
    Object.entries(GLYPH_ASSETS).map(async ([range, assetId]) => {
      const sourceFile = new File(await extractAsset(assetId));
      await sourceFile.copy(new File(fontDirectory, `${range}.pbf`), { overwrite: true });
    }),
  );
  return glyphDirectory;
}

/** Both URLs are `file://` ones: `pmtiles://asset://` crashes on Android. */
export async function prepareMapSources(): Promise<MapSources> {
  const [archiveUrl, glyphDirectory] = await Promise.all([
    extractAsset(TILE_ARCHIVE_ASSET),
    copyGlyphs(),
  ]);
  // A directory's URI ends with a slash.
  return { archiveUrl, glyphsUrl: `${glyphDirectory.uri}{fontstack}/{range}.pbf` };
}

export async function readTownList(): Promise<string> {
  return new File(await extractAsset(TOWN_LIST_ASSET)).text();
}

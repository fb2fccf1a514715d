import { addProtocol } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { GLYPH_ASSETS, TILE_ARCHIVE_ASSET } from '@/services/places/mapAssets';
import type { OfflineMap } from '@/types/placeServices.types';

import { BrowserMapView } from './BrowserMapView';
import { fetchAsset } from './fetchAsset';

const ARCHIVE_NAME = 'world.pmtiles';

/** Draws the bundled tiles and glyphs with maplibre-gl. */
export async function loadBrowserMap(): Promise<OfflineMap> {
  // Metro's server ignores range requests, so the archive is read whole.
  const archive = await (await fetchAsset(TILE_ARCHIVE_ASSET)).blob();
  const protocol = new Protocol();
  protocol.add(new PMTiles(new FileSource(new File([archive], ARCHIVE_NAME))));
  addProtocol('pmtiles', protocol.tile);

  addProtocol('glyphs', async ({ url }) => {
    const assetId = GLYPH_ASSETS[url.slice(url.lastIndexOf('/') + 1)];
    if (!assetId) throw new Error(`No glyph range is bundled for ${url}`);
    return { data: await (await fetchAsset(assetId)).arrayBuffer() };
  });

  return {
    MapView: BrowserMapView,
    sources: { archiveUrl: ARCHIVE_NAME, glyphsUrl: 'glyphs://{fontstack}/{range}' },
  };
}

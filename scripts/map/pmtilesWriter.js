// Writes PMTiles version 3; the pmtiles package only reads it.
import { Buffer } from 'node:buffer';
import { gzipSync } from 'node:zlib';

import Pbf from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

/** @typedef {import('./tiles.js').Tile} Tile */
/** @typedef {{ tileId: number, runLength: number, offset: number, length: number }} DirectoryEntry */

const HEADER_BYTES = 127;
const LEAF_ENTRY_COUNT = 2048;
/** West, south, east and north in degrees: all of Web Mercator. */
const WORLD_BOUNDS = [-180, -85.0511, 180, 85.0511];

/**
 * An entry with `runLength` 0 points to a leaf directory, any other to a tile.
 * @param {DirectoryEntry[]} entries
 * @returns {Buffer}
 */
function encodeDirectory(entries) {
  const pbf = new Pbf();
  pbf.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) =>
    pbf.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0)),
  );
  entries.forEach(({ runLength }) => pbf.writeVarint(runLength));
  entries.forEach(({ length }) => pbf.writeVarint(length));
  entries.forEach(({ offset }) => pbf.writeVarint(offset + 1));
  return gzipSync(pbf.finish());
}

/**
 * Stores identical tiles, such as those of bare land, once.
 * @param {Tile[]} tiles
 * @returns {{ tileEntries: DirectoryEntry[], tileData: Buffer, uniqueTileCount: number }}
 */
function packTiles(tiles) {
  const sortedTiles = tiles
    .map(({ zoom, x, y, data }) => ({
      tileId: zxyToTileId(zoom, x, y),
      blob: gzipSync(data, { level: 9 }),
    }))
    .sort((first, second) => first.tileId - second.tileId);
  const offsetsByContent = new Map();
  const blobs = [];
  const tileEntries = [];
  let byteCount = 0;
  for (const { tileId, blob } of sortedTiles) {
    const content = blob.toString('base64');
    if (!offsetsByContent.has(content)) {
      offsetsByContent.set(content, byteCount);
      blobs.push(blob);
      byteCount += blob.length;
    }
    tileEntries.push({
      tileId,
      runLength: 1,
      offset: offsetsByContent.get(content),
      length: blob.length,
    });
  }
  return { tileEntries, tileData: Buffer.concat(blobs), uniqueTileCount: blobs.length };
}

/**
 * @param {DirectoryEntry[]} tileEntries
 * @returns {{ rootDirectory: Buffer, leafDirectories: Buffer }}
 */
function packDirectories(tileEntries) {
  const rootEntries = [];
  const leaves = [];
  let offset = 0;
  for (let index = 0; index < tileEntries.length; index += LEAF_ENTRY_COUNT) {
    const leaf = encodeDirectory(tileEntries.slice(index, index + LEAF_ENTRY_COUNT));
    rootEntries.push({
      tileId: tileEntries[index].tileId,
      runLength: 0,
      offset,
      length: leaf.length,
    });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return { rootDirectory: encodeDirectory(rootEntries), leafDirectories: Buffer.concat(leaves) };
}

/**
 * @param {Buffer[]} sections
 * @param {number} tileCount
 * @param {number} uniqueTileCount
 * @param {number} maxZoom
 * @returns {Buffer}
 */
function encodeHeader(sections, tileCount, uniqueTileCount, maxZoom) {
  const header = Buffer.alloc(HEADER_BYTES);
  let position = header.write('PMTiles\x03');
  let sectionOffset = HEADER_BYTES;
  for (const section of sections) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(section.length), position);
    sectionOffset += section.length;
  }
  const counts = {
    addressedTiles: tileCount,
    tileEntries: tileCount,
    tileContents: uniqueTileCount,
  };
  const byteFields = {
    isClustered: 1,
    internalCompression: Compression.Gzip,
    tileCompression: Compression.Gzip,
    tileType: TileType.Mvt,
    minZoom: 0,
    maxZoom,
  };
  for (const count of Object.values(counts))
    position = header.writeBigUInt64LE(BigInt(count), position);
  for (const value of Object.values(byteFields)) position = header.writeUInt8(value, position);
  for (const degrees of WORLD_BOUNDS)
    position = header.writeInt32LE(Math.round(degrees * 1e7), position);
  // The remaining bytes, the default zoom and center, stay 0.
  return header;
}

/**
 * @param {Tile[]} tiles
 * @param {number} maxZoom
 * @param {object} metadata
 * @returns {Buffer}
 */
export function createArchive(tiles, maxZoom, metadata) {
  const { tileEntries, tileData, uniqueTileCount } = packTiles(tiles);
  const { rootDirectory, leafDirectories } = packDirectories(tileEntries);
  const sections = [rootDirectory, gzipSync(JSON.stringify(metadata)), leafDirectories, tileData];
  return Buffer.concat([
    encodeHeader(sections, tiles.length, uniqueTileCount, maxZoom),
    ...sections,
  ]);
}

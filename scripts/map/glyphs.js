import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import fontnik from 'fontnik';

const require = createRequire(import.meta.url);

const FONT_PATH = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const RANGE_SIZE = 256;
/** Latin with its extensions and accents, Cyrillic and punctuation. mapAssets.ts lists the same ranges. */
const RANGE_STARTS = [0, 256, 512, 768, 1024, 7680, 8192];

/**
 * MapLibre Native draws nothing of a tile that has a label in a missing range.
 * @param {string} text
 * @returns {boolean}
 */
export function hasGlyphs(text) {
  return [...text].every((character) =>
    RANGE_STARTS.includes(Math.floor(character.codePointAt(0) / RANGE_SIZE) * RANGE_SIZE),
  );
}

/**
 * Returns the signed distance field glyph files by file name.
 * @returns {Promise<Record<string, Buffer>>}
 */
export async function createGlyphFiles() {
  const font = await readFile(FONT_PATH);
  const files = {};
  for (const start of RANGE_STARTS) {
    const end = start + RANGE_SIZE - 1;
    files[`glyphs/${start}-${end}.pbf`] = await promisify(fontnik.range)({ font, start, end });
  }
  return files;
}

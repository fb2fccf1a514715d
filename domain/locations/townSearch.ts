import type { Place, TownList } from '@/types/placeServices.types';
import { normalizeSearchText } from '@/utils/text';

const MAX_RESULT_COUNT = 8;
const APOSTROPHES = /['`‘’ʻʼ]/g;
const WORD_SEPARATORS = /[\s\-–.,/()]+/g;
const PLAIN_NAME = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

interface TownIndex extends TownList {
  nameKeys: string[];
  regionKeys: string[];
}

/** Returns normalized words, each after a space, so that `includes` finds a word's prefix. */
function createSearchKey(text: string): string {
  // Two in three names are plain, and skipping their normalization shortens the first search.
  const words = PLAIN_NAME.test(text)
    ? text.toLowerCase()
    : normalizeSearchText(text).replace(APOSTROPHES, '').replace(WORD_SEPARATORS, ' ').trim();
  return ` ${words}`;
}

export function createTownIndex(townList: TownList): TownIndex {
  return {
    ...townList,
    nameKeys: townList.names.map(createSearchKey),
    regionKeys: townList.regions.map(createSearchKey),
  };
}

function getPlace(
  { names, latitudes, longitudes, regions, regionIndexes }: TownList,
  index: number,
): Place {
  return {
    name: names[index]!,
    lat: latitudes[index]!,
    lng: longitudes[index]!,
    address: regions[regionIndexes[index]!]!,
  };
}

/**
 * Returns the towns in which every word of `query` starts a word: the first in the name, the others
 * in the name, region or country. Exact names come first, and larger towns before smaller ones.
 */
export function searchTowns(townIndex: TownIndex, query: string): Place[] {
  const { nameKeys, regionKeys, regionIndexes } = townIndex;
  const queryKey = createSearchKey(query);
  const [firstWord, ...otherWords] = queryKey.match(/ \S+/g) ?? [];
  if (!firstWord) return [];

  const exactIndexes: number[] = [];
  const partialIndexes: number[] = [];
  nameKeys.forEach((nameKey, index) => {
    if (nameKey === queryKey) {
      exactIndexes.push(index);
    } else if (partialIndexes.length < MAX_RESULT_COUNT && nameKey.includes(firstWord)) {
      const fullKey = nameKey + regionKeys[regionIndexes[index]!];
      if (otherWords.every((word) => fullKey.includes(word))) partialIndexes.push(index);
    }
  });
  return [...exactIndexes, ...partialIndexes]
    .slice(0, MAX_RESULT_COUNT)
    .map((index) => getPlace(townIndex, index));
}

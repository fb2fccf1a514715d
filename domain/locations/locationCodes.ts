import type { Coordinates } from '@/types/location.types';

const ALPHANUMERICS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const PLUS_CODE_ALPHABET = '23456789CFGHJMPQRVWX';
const FULL_PLUS_CODE = new RegExp(
  `^[${PLUS_CODE_ALPHABET}]{8}\\+(?:[${PLUS_CODE_ALPHABET}]{2,7})?$`,
  'i',
);
const PLUS_CODE_PAIR_LENGTH = 10;
const PLUS_CODE_GRID = { rowCount: 5, columnCount: 4 };

/** Returns the center of a full Open Location Code's cell. A short code has no absolute position. */
export function decodePlusCode(code: string): Coordinates | null {
  if (!FULL_PLUS_CODE.test(code)) return null;
  const digits = [...code.toUpperCase().replace('+', '')].map((character) =>
    PLUS_CODE_ALPHABET.indexOf(character),
  );
  const base = PLUS_CODE_ALPHABET.length;
  // The first digit of each axis counts steps of 400 / 20 degrees.
  const cell = { south: -90, west: -180, height: 400, width: 400 };

  digits.forEach((digit, index) => {
    if (index >= PLUS_CODE_PAIR_LENGTH) {
      cell.height /= PLUS_CODE_GRID.rowCount;
      cell.width /= PLUS_CODE_GRID.columnCount;
      cell.south += Math.floor(digit / PLUS_CODE_GRID.columnCount) * cell.height;
      cell.west += (digit % PLUS_CODE_GRID.columnCount) * cell.width;
    } else if (index % 2 === 0) {
      cell.height /= base;
      cell.south += digit * cell.height;
    } else {
      cell.width /= base;
      cell.west += digit * cell.width;
    }
  });
  return { lat: cell.south + cell.height / 2, lng: cell.west + cell.width / 2 };
}

/** Reads the even and the odd bits of a base 64 code as two binary fractions in 0..1. */
function deinterleaveBits(code: string, alphabet: string): { even: number; odd: number } {
  const bits = [...code].flatMap((character) => [
    ...alphabet.indexOf(character).toString(2).padStart(6, '0'),
  ]);
  const readFraction = (parity: number): number =>
    parseInt(bits.filter((_bit, index) => index % 2 === parity).join(''), 2) /
    2 ** (bits.length / 2);
  return { even: readFraction(0), odd: readFraction(1) };
}

/** Decodes the path of an `osm.org/go/<code>` link. */
export function decodeOsmShortLink(path: string): Coordinates | null {
  const code = path.match(/^\/go\/([\w~]{4,10})/)?.[1];
  if (!code) return null;
  const { even, odd } = deinterleaveBits(code, `${ALPHANUMERICS}_~`);
  return { lat: odd * 180 - 90, lng: even * 360 - 180 };
}

/** Decodes the path of an Organic Maps "ge0" link, whose first character is the zoom. */
export function decodeGe0Link(path: string): Coordinates | null {
  const code = path.match(/^\/?[\w-]([\w-]{9})(?:\/|$)/)?.[1];
  if (!code) return null;
  const { even, odd } = deinterleaveBits(code, `${ALPHANUMERICS}-_`);
  return { lat: even * 180 - 90, lng: odd * 360 - 180 };
}

import type { Coordinates } from '@/types/location.types';

import { decodePlusCode } from './locationCodes';

/** No notation is longer, and the limit bounds the backtracking of the patterns. */
const MAX_NOTATION_LENGTH = 100;

const DECIMAL = String.raw`([+-]?\d+(?:\.\d+)?)°?`;
const COMMA_DECIMAL = String.raw`([+-]?\d+,\d+)°?`;
const ANGLE = String.raw`(\d[\d.,°'" ]*?)`;
const HEMISPHERE = '([NSEW])';
const SEPARATOR = '[,;/ ]';
const LABELLED_LATITUDE = '"?lat(?:itude)?[".]?[:= ]+(.+?)';
const LABELLED_LONGITUDE = '"?(?:lng|lon|long|longitude)[".]?[:= ]+(.+?)';

interface TextFormat {
  pattern: RegExp;
  /** Receives the pattern's groups. */
  parse: (...groups: string[]) => Coordinates | null;
}

function defineFormat(pattern: string, parse: TextFormat['parse']): TextFormat {
  return { pattern: new RegExp(`^${pattern}$`, 'i'), parse };
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseDecimalPair(lat: string, lng: string): Coordinates {
  return { lat: parseDecimal(lat), lng: parseDecimal(lng) };
}

/** Parses unsigned degrees with optional minutes and seconds. Only the last part may have decimals. */
function parseAngle(text: string): number | null {
  const parts = text
    .split(/[°'" ]+/)
    .filter(Boolean)
    .map(parseDecimal);
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  const isValid =
    parts.length <= 3 && parts.slice(0, -1).every(Number.isInteger) && minutes < 60 && seconds < 60;
  return isValid ? degrees + minutes / 60 + seconds / 3600 : null;
}

/** The hemisphere letters decide which angle is the latitude. */
function parseAnglePair(...angles: [hemisphere: string, angle: string][]): Coordinates | null {
  function parseAxis(positive: string, negative: string): number | null {
    for (const [hemisphere, angle] of angles) {
      const degrees = parseAngle(angle);
      if (degrees === null) return null;
      if (hemisphere.toUpperCase() === positive) return degrees;
      if (hemisphere.toUpperCase() === negative) return -degrees;
    }
    return null;
  }
  const lat = parseAxis('N', 'S');
  const lng = parseAxis('E', 'W');
  return lat === null || lng === null ? null : { lat, lng };
}

const TEXT_FORMATS: readonly TextFormat[] = [
  // 52.52, 13.405
  defineFormat(`${DECIMAL}${SEPARATOR}+${DECIMAL}`, parseDecimalPair),
  // 52,52; 13,405
  defineFormat(`${COMMA_DECIMAL}(?:, | ?; ?| )${COMMA_DECIMAL}`, parseDecimalPair),
  // Latitude: 52.52, Longitude: 13.405
  defineFormat(`${LABELLED_LATITUDE}${SEPARATOR}+${LABELLED_LONGITUDE}`, (lat, lng) =>
    parseCoordinateText(`${lat}; ${lng}`),
  ),
  // "lon": 13.405, "lat": 52.52
  defineFormat(`${LABELLED_LONGITUDE}${SEPARATOR}+${LABELLED_LATITUDE}`, (lng, lat) =>
    parseCoordinateText(`${lat}; ${lng}`),
  ),
  // GPS: 52.52, 13.405
  defineFormat('(?:gps|(?:gps )?coordinates|location|position): ?(.+)', parseCoordinateText),
  // 52°31'12"N 13°24'18"E
  defineFormat(
    `${ANGLE}${HEMISPHERE}${SEPARATOR}*${ANGLE}${HEMISPHERE}`,
    (firstAngle, firstHemisphere, secondAngle, secondHemisphere) =>
      parseAnglePair([firstHemisphere, firstAngle], [secondHemisphere, secondAngle]),
  ),
  // N 52° 31.2' E 013° 24.3'
  defineFormat(
    `${HEMISPHERE} ?${ANGLE}${SEPARATOR}*${HEMISPHERE} ?${ANGLE}`,
    (firstHemisphere, firstAngle, secondHemisphere, secondAngle) =>
      parseAnglePair([firstHemisphere, firstAngle], [secondHemisphere, secondAngle]),
  ),
  // -22°54'36", -43°10'21"
  defineFormat(
    `(-?)${ANGLE}['"]${SEPARATOR}+(-?)(?=\\d+°)${ANGLE}`,
    (latSign, latAngle, lngSign, lngAngle) =>
      parseAnglePair([latSign ? 'S' : 'N', latAngle], [lngSign ? 'W' : 'E', lngAngle]),
  ),
  // 9F4MGCC4+22
  defineFormat(String.raw`(\w+\+\w*)`, decodePlusCode),
];

/** Replaces typographic marks with ASCII ones, and removes enclosing brackets and a full stop. */
function normalizeNotation(text: string): string {
  return text
    .replace(/[−–—]/g, '-')
    .replace(/[，،]/g, ',')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/^[([{ ]+|[)\]}. ]+$/g, '');
}

/** Parses text that is one position and nothing else. The result can be out of range. */
export function parseCoordinateText(text: string): Coordinates | null {
  if (text.trim().length > MAX_NOTATION_LENGTH) return null;
  const notation = normalizeNotation(text);
  for (const { pattern, parse } of TEXT_FORMATS) {
    const match = notation.match(pattern);
    if (match) return parse(...match.slice(1));
  }
  return null;
}

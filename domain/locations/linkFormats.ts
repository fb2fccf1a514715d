import takeWhile from 'lodash/takeWhile';

import type { Coordinates } from '@/types/location.types';

import { decodeGe0Link, decodeOsmShortLink, decodePlusCode } from './locationCodes';
import type { MapLink } from './mapLink';
import { parseCoordinateText } from './textFormats';

// Each parser prefers a route's destination, then a marker, then the viewport's center. A route
// whose destination has no coordinates gives null, never its origin.

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
/** Two numbers, and then the end, a zoom, an altitude or a label. */
const LEADING_PAIR = new RegExp(`^ ?${NUMBER}[,~_/] ?${NUMBER} ?(?:$|[,;_/(&])`);
const GOOGLE_MARKERS = new RegExp(`!3d${NUMBER}!4d${NUMBER}`, 'g');
/** `!1m0` is a waypoint without coordinates. */
const GOOGLE_WAYPOINTS = new RegExp(`!2m2!1d${NUMBER}!2d${NUMBER}|!1m0`, 'g');

function convertMatch(match: RegExpMatchArray | null | undefined): Coordinates | null {
  return match?.[1] ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function swapAxes(coordinates: Coordinates | null): Coordinates | null {
  return coordinates && { lat: coordinates.lng, lng: coordinates.lat };
}

/** Parses a position that starts `text`, or that follows the first match of `prefix` in it. */
function parseLatLng(text: string = '', prefix: RegExp = /^/): Coordinates | null {
  const prefixMatch = prefix.exec(text);
  if (!prefixMatch) return null;
  const value = text.slice(prefixMatch.index + prefixMatch[0].length);
  return parseCoordinateText(value) ?? convertMatch(value.match(LEADING_PAIR));
}

function parseLngLat(text?: string, prefix?: RegExp): Coordinates | null {
  return swapAxes(parseLatLng(text, prefix));
}

function parseParameterPair(
  { parameters }: MapLink,
  latName: string,
  lngName: string,
): Coordinates | null {
  return parseLatLng([parameters.get(latName), parameters.get(lngName)].join(','));
}

function parseLastMatch(text: string, pattern: RegExp): Coordinates | null {
  return convertMatch([...text.matchAll(pattern)].at(-1));
}

/** A `+` in a Google Maps path is a space, except in a plus code. */
function parseGoogleSegment(segment: string = ''): Coordinates | null {
  return decodePlusCode(segment) ?? parseCoordinateText(segment.replaceAll('+', ' '));
}

function parseGoogleRoute(route: string): Coordinates | null {
  const segments = route.replace(/\/$/, '').split('/');
  const waypoints = takeWhile(segments, (segment) => !/^(?:@|\w+=)/.test(segment));
  if (waypoints.length < 2) return null;
  return parseGoogleSegment(waypoints.at(-1)) ?? swapAxes(parseLastMatch(route, GOOGLE_WAYPOINTS));
}

function parseGoogleLink({ path, parameters }: MapLink): Coordinates | null {
  const destination = parameters.get('destination') ?? parameters.get('daddr');
  if (destination !== undefined) return parseLatLng(destination.split(' to:').at(-1));
  const route = path.split('/dir/')[1];
  if (route !== undefined) return parseGoogleRoute(route);
  return (
    parseLastMatch(path, GOOGLE_MARKERS) ??
    parseLatLng(parameters.get('q') ?? parameters.get('query'), /^(?:loc:|[^@]*@)?/) ??
    parseGoogleSegment(path.match(/\/(?:place|search)\/([^/]+)/)?.[1]) ??
    parseLatLng(parameters.get('ll') ?? parameters.get('center') ?? parameters.get('viewpoint')) ??
    parseLatLng(path, /\/@/)
  );
}

function parseAppleLink({ parameters }: MapLink): Coordinates | null {
  const destination = parameters.get('destination') ?? parameters.get('daddr');
  if (destination !== undefined) return parseLatLng(destination);
  return (
    parseLatLng(parameters.get('coordinate') ?? parameters.get('ll')) ??
    parseLatLng(parameters.get('q')) ??
    parseLatLng(parameters.get('center'))
  );
}

function parseOsmLink(link: MapLink): Coordinates | null {
  const { path, parameters, fragment } = link;
  if (path.startsWith('/directions'))
    return parseLatLng(parameters.get('route')?.split(';')[1] ?? parameters.get('to'));
  return (
    parseParameterPair(link, 'mlat', 'mlon') ??
    parseParameterPair(link, 'lat', 'lon') ??
    decodeOsmShortLink(path) ??
    parseLatLng(fragment, /map=[\d.]+\//)
  );
}

function parseWazeLink({ parameters }: MapLink): Coordinates | null {
  if (parameters.has('to')) return parseLatLng(parameters.get('to'), /^ll\./);
  return parseLatLng(parameters.get('ll') ?? parameters.get('latlng'));
}

function parseBingLink({ parameters }: MapLink): Coordinates | null {
  const route = parameters.get('rtp');
  if (route !== undefined) return parseLatLng(route.split('~').slice(1).at(-1), /^pos\./);
  return parseLatLng(parameters.get('sp'), /^point\./) ?? parseLatLng(parameters.get('cp'));
}

function parseHereLink({ path, parameters }: MapLink): Coordinates | null {
  if (path.startsWith('/r/')) return parseLatLng(path.split('/').at(-1));
  return parseLatLng(path, /^\/l\//) ?? parseLatLng(parameters.get('map'));
}

/** Only Yandex's routes put the latitude first. */
function parseYandexLink({ parameters }: MapLink): Coordinates | null {
  const route = parameters.get('rtext');
  if (route !== undefined) return parseLatLng(route.split('~').slice(1).at(-1));
  return parseLngLat(
    parameters.get('whatshere[point]') ??
      parameters.get('poi[point]') ??
      parameters.get('pt')?.split('~')[0] ??
      parameters.get('ll'),
  );
}

function parseTwoGisLink({ path, parameters }: MapLink): Coordinates | null {
  if (path.includes('/directions/')) return parseLngLat(path.split('|').slice(1).at(-1));
  return parseLngLat(path, /\/(?:geo|firm)\/(?:\d+\/)?/) ?? parseLngLat(parameters.get('m'));
}

function parseOrganicMapsLink({ path, parameters }: MapLink): Coordinates | null {
  return parseLatLng(parameters.get('ll')) ?? decodeGe0Link(path) ?? parseLatLng(path, /^\//);
}

function parseOsmAndLink(link: MapLink): Coordinates | null {
  const { parameters, fragment } = link;
  return (
    parseLatLng(parameters.get('end') ?? parameters.get('pin')) ??
    parseParameterPair(link, 'lat', 'lon') ??
    parseLatLng(fragment, /^[\d.]+\//)
  );
}

/** `rc` holds a route's waypoints in a proprietary encoding. */
function parseMapyLink(link: MapLink): Coordinates | null {
  if (link.parameters.has('rc')) return null;
  return parseLngLat(link.parameters.get('id')) ?? parseParameterPair(link, 'y', 'x');
}

/** RFC 5870, with Android's `q` parameter, beside which 0,0 is a placeholder. */
function parseGeoUri({ path, parameters }: MapLink): Coordinates | null {
  const position = convertMatch(path.match(LEADING_PAIR));
  const isPlaceholder = parameters.has('q') && position?.lat === 0 && position.lng === 0;
  return parseLatLng(parameters.get('q')) ?? (isPlaceholder ? null : position);
}

function parseUnknownLink(link: MapLink): Coordinates | null {
  return (
    parseParameterPair(link, 'lat', 'lon') ??
    parseParameterPair(link, 'lat', 'lng') ??
    parseParameterPair(link, 'latitude', 'longitude')
  );
}

const LINK_FORMATS: readonly { host: RegExp; parse: (link: MapLink) => Coordinates | null }[] = [
  { host: /(?:^|\.)google\.|^comgooglemaps:/, parse: parseGoogleLink },
  { host: /^maps\.apple\.com$|^maps:/, parse: parseAppleLink },
  { host: /(?:^|\.)(?:openstreetmap|osm)\.org$/, parse: parseOsmLink },
  { host: /(?:^|\.)waze\.com$|^waze:/, parse: parseWazeLink },
  { host: /(?:^|\.)bing\.com$/, parse: parseBingLink },
  { host: /(?:^|\.)here\.com$/, parse: parseHereLink },
  { host: /(?:^|\.)yandex\./, parse: parseYandexLink },
  { host: /(?:^|\.)2gis\./, parse: parseTwoGisLink },
  { host: /^(?:omaps\.app|ge0\.me|om:|ge0:)$/, parse: parseOrganicMapsLink },
  { host: /(?:^|\.)osmand\.net$/, parse: parseOsmAndLink },
  { host: /(?:^|\.)mapy\.(?:com|cz)$/, parse: parseMapyLink },
  { host: /^citymapper[.:]/, parse: ({ parameters }) => parseLatLng(parameters.get('endcoord')) },
  { host: /^plus\.codes$/, parse: ({ path }) => decodePlusCode(path.slice(1)) },
  { host: /^geo:/, parse: parseGeoUri },
];

/** Matched against the host and path of links that are only a redirect. */
const SHORT_LINK_PATTERNS = [
  /^(?:maps\.app\.goo\.gl|goo\.gl\/maps|g\.co\/kgs|share\.google)\//,
  /^(?:maps\.apple\/p|mapy\.(?:com|cz)\/s)\//,
  /yandex\.[a-z.]+\/maps\/-\//,
  /^(?:go\.2gis\.com|her\.is|binged\.it)\//,
];

/** The result can be out of range. */
export function parseLinkCoordinates(link: MapLink): Coordinates | null {
  const format = LINK_FORMATS.find(({ host }) => host.test(link.host));
  return format ? format.parse(link) : parseUnknownLink(link);
}

export function isShortLink({ host, path }: MapLink): boolean {
  return SHORT_LINK_PATTERNS.some((pattern) => pattern.test(host + path));
}

/** A URL with its percent escapes decoded. */
export interface MapLink {
  /** In lower case. For an app link such as `geo:`, the scheme with its colon. */
  host: string;
  path: string;
  parameters: Map<string, string>;
  fragment: string;
}

const WEB_URL = /^(?:https?:\/\/)?([a-z\d.-]+\.[a-z]{2,})(\/[^?#]*)?(?:\?([^#]*))?(?:#(.*))?$/i;
const APP_URL = /^([a-z][a-z\d.]*:)(?:\/\/)?([^?#]*)(?:\?([^#]*))?(?:#(.*))?$/i;
const WEB_SCHEME = /https?:\/\//i;
const TRAILING_PUNCTUATION = /[)>\]".,!]{1,3}$/;

/** Keeps a malformed escape as it is, because other parts of the link can still be valid. */
function decodeUrlPart(part: string): string {
  return part.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

function parseParameters(query: string): Map<string, string> {
  return new Map(
    query.split(/&(?:amp;)?/).map((parameter) => {
      const [name = '', ...valueParts] = parameter.replaceAll('+', ' ').split('=');
      return [decodeUrlPart(name), decodeUrlPart(valueParts.join('='))];
    }),
  );
}

function parseLink(word: string): MapLink | null {
  const url = word.slice(Math.max(word.search(WEB_SCHEME), 0)).replace(TRAILING_PUNCTUATION, '');
  const [, host, path = '', query = '', fragment = ''] =
    url.match(WEB_URL) ?? url.match(APP_URL) ?? [];
  if (!host) return null;
  return {
    host: host.toLowerCase(),
    path: decodeUrlPart(path),
    parameters: parseParameters(query),
    fragment: decodeUrlPart(fragment),
  };
}

/** Mail scanners, messengers and Google's consent page carry the real link in a parameter. */
function listRedirectTargets({ parameters }: MapLink): MapLink[] {
  return [...parameters.values()]
    .filter((value) => WEB_SCHEME.test(value))
    .flatMap((value) => parseLink(value) ?? []);
}

/** Returns the links in `text`, then their redirect targets. The `https://` prefix is optional. */
export function findLinks(text: string): MapLink[] {
  const links = text.split(/\s+/).flatMap((word) => parseLink(word) ?? []);
  return [...links, ...links.flatMap(listRedirectTargets)];
}

import { findLinks, type MapLink } from './mapLink';
import { parseCoordinateText } from './textFormats';

/** The first line, when a later line starts with a link. */
const LINK_CAPTION = /^(?!.*:\/\/)(.+)(?:\r?\n.*)*?\r?\nhttps?:/;
const COORDINATE_PAIR = /\d\.\d+[, ]+-?\d+\.\d/;
/** `findLinks` drops the closing parenthesis of `q=52.5,13.4(Pool)` at the end of a link. */
const LABELLED_POSITION = /^[-\d., ]+\((.+?)\)?$/;

function listLinkLabels({ path, parameters }: MapLink): (string | undefined)[] {
  return [
    path.match(/\/place\/([^/]+)/)?.[1]?.replaceAll('+', ' '),
    parameters.get('name'),
    parameters.get('q')?.replace(LABELLED_POSITION, '$1'),
  ];
}

/** Returns the name in a pasted map link, or else the line of text that a map app shares above it. */
export function findPlaceName(text: string): string | null {
  const labels = [...findLinks(text).flatMap(listLinkLabels), text.match(LINK_CAPTION)?.[1]];
  const name = labels.find(
    (label) => label?.trim() && !COORDINATE_PAIR.test(label) && !parseCoordinateText(label),
  );
  return name?.trim() ?? null;
}

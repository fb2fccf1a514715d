import { EVENT_COLOR_NAMES, EVENT_COLORS, type EventColorName } from '@/constants/palette';

import { memoizeByValue } from './memoize';

function getColorDistance(firstHex: string, secondHex: string): number {
  const channelDifferences = [1, 3, 5].map(
    (offset) =>
      parseInt(firstHex.slice(offset, offset + 2), 16) -
      parseInt(secondHex.slice(offset, offset + 2), 16),
  );
  return Math.hypot(...channelDifferences);
}

/** Returns the palette entry with the smallest RGB distance to `#RRGGBB`. */
export const findNearestColorName = memoizeByValue((hex: string): EventColorName =>
  EVENT_COLOR_NAMES.reduce((nearestName, name) =>
    getColorDistance(hex, EVENT_COLORS[name]) < getColorDistance(hex, EVENT_COLORS[nearestName])
      ? name
      : nearestName,
  ),
);

/** Appends `opacity`, 0..1, to `#RRGGBB` as an alpha channel. */
export function applyOpacity(hex: string, opacity: number): string {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

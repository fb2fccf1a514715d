import { PixelRatio } from 'react-native';

import { NOMINAL_HOUR_HEIGHT } from '@/constants/layout';
import type { BlockSpan } from '@/domain/calendar/dayLayout';

export const GUTTER_WIDTH = 42;
/** A whole number of pixels, because Android rounds the hour labels' line height up to one. */
export const HOUR_HEIGHT = PixelRatio.roundToNearestPixel(NOMINAL_HOUR_HEIGHT);
export const GRID_HEIGHT = 24 * HOUR_HEIGHT;
export const POINTS_PER_MINUTE = HOUR_HEIGHT / 60;
export const BLOCK_RADIUS = 6;
/** Columns at least this wide show full titles and labelled markers. */
export const WIDE_COLUMN_WIDTH = 130;

/** Leaves one point above and below, which separates consecutive blocks. */
export function getVerticalFrame({ startMinute, endMinute }: BlockSpan): {
  top: number;
  height: number;
} {
  return {
    top: startMinute * POINTS_PER_MINUTE + 1,
    height: (endMinute - startMinute) * POINTS_PER_MINUTE - 2,
  };
}

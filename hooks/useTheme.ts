import { createContext, useContext } from 'react';

import {
  type ColorScheme,
  type ColorShades,
  EVENT_PALETTE,
  THEME_COLORS,
  type ThemeColorName,
} from '@/constants/palette';
import { findNearestColorName } from '@/utils/color';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ThemeColorName, string>;
  /** Returns the shades of the palette entry nearest to a record's `color`. */
  getShades: (hex: string) => ColorShades;
}

export function createTheme(scheme: ColorScheme): Theme {
  return {
    scheme,
    colors: THEME_COLORS[scheme],
    getShades: (hex) => EVENT_PALETTE[findNearestColorName(hex)][scheme],
  };
}

export const ThemeContext = createContext(createTheme('light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

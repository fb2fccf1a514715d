export type ColorScheme = 'light' | 'dark';

export const THEME_COLORS = {
  light: {
    background: '#F7F7FB',
    surface: '#FFFFFF',
    surfaceRaised: '#FFFFFF',
    border: '#E4E3EF',
    borderStrong: '#8E8DA4',
    foreground: '#0F0E2A',
    foregroundSecondary: '#55546A',
    foregroundMuted: '#6C6A80',
    brand: '#19235E',
    action: '#2067D9',
    actionTint: '#E8EEFC',
    onAction: '#FFFFFF',
    success: '#017D5B',
    successTint: '#E3F5EE',
    warning: '#B44C01',
    warningTint: '#FBEAE0',
    danger: '#CE373A',
    dangerTint: '#FEF2F2',
  },
  dark: {
    background: '#0F0E1F',
    surface: '#1A192E',
    surfaceRaised: '#26253D',
    border: '#302F4A',
    borderStrong: '#6F6E85',
    foreground: '#F2F1FA',
    foregroundSecondary: '#C0BFD4',
    foregroundMuted: '#A09FB7',
    brand: '#C3CCFF',
    action: '#74A9FF',
    actionTint: '#1C2B4D',
    onAction: '#0F0E2A',
    success: '#52C79D',
    successTint: '#12352B',
    warning: '#F79A66',
    warningTint: '#40251A',
    danger: '#FF8A83',
    dangerTint: '#431F22',
  },
};

export type ThemeColorName = keyof typeof THEME_COLORS.light;

export interface ColorShades {
  /** Bars, dots and swatches. Never a background for text. */
  solid: string;
  /** Fills. */
  soft: string;
  /** Text on `soft` or on a surface. */
  text: string;
}

export const EVENT_PALETTE = {
  red: {
    light: { solid: '#E24B4A', soft: '#FFDDDA', text: '#B91F28' },
    dark: { solid: '#FF807A', soft: '#542523', text: '#FFBFB9' },
  },
  orange: {
    light: { solid: '#DB6B2C', soft: '#FFDFD0', text: '#A14401' },
    dark: { solid: '#FF8F56', soft: '#522813', text: '#FFC1A4' },
  },
  amber: {
    light: { solid: '#B58900', soft: '#F5E5C1', text: '#7A5C02' },
    dark: { solid: '#D7AA3C', soft: '#453201', text: '#EECD83' },
  },
  lime: {
    light: { solid: '#689D1E', soft: '#DBEECB', text: '#446C01' },
    dark: { solid: '#8CC34C', soft: '#293C12', text: '#BBDF99' },
  },
  green: {
    light: { solid: '#1D9E75', soft: '#C8F1DE', text: '#016F50' },
    dark: { solid: '#50C499', soft: '#00402D', text: '#8FE6C1' },
  },
  cyan: {
    light: { solid: '#0A93B0', soft: '#C3EFFD', text: '#026A80' },
    dark: { solid: '#48B9D7', soft: '#003C4A', text: '#7FE1FD' },
  },
  blue: {
    light: { solid: '#3B82F6', soft: '#D8E7FF', text: '#105ACB' },
    dark: { solid: '#79ACFF', soft: '#1F3559', text: '#B7D3FF' },
  },
  indigo: {
    light: { solid: '#4349C4', soft: '#DFE5FE', text: '#4349C4' },
    dark: { solid: '#6472E3', soft: '#2B3259', text: '#C3CEFE' },
  },
  violet: {
    light: { solid: '#8B3FD1', soft: '#ECE0FF', text: '#8336C8' },
    dark: { solid: '#A974E6', soft: '#3D2B52', text: '#DDC4FF' },
  },
  magenta: {
    light: { solid: '#A63B9E', soft: '#FBDBF6', text: '#9C3195' },
    dark: { solid: '#CB66C1', soft: '#492746', text: '#F8B9F0' },
  },
  pink: {
    light: { solid: '#E0559B', soft: '#FFDBE9', text: '#AF2371' },
    dark: { solid: '#FF80BC', soft: '#502539', text: '#FFBAD7' },
  },
  slate: {
    light: { solid: '#6B6A80', soft: '#E5E5F0', text: '#5F5E74' },
    dark: { solid: '#8E8DA5', soft: '#343440', text: '#CFCEE7' },
  },
} satisfies Record<string, Record<ColorScheme, ColorShades>>;

export type EventColorName = keyof typeof EVENT_PALETTE;

export const EVENT_COLOR_NAMES = Object.keys(EVENT_PALETTE) as EventColorName[];

/** The hex value that records store for each palette entry. */
export const EVENT_COLORS = Object.fromEntries(
  EVENT_COLOR_NAMES.map((name) => [name, EVENT_PALETTE[name].light.solid]),
) as Record<EventColorName, string>;

export const BRAND_GRADIENT = ['#2067D9', '#19235E'] as const;
export const ON_GRADIENT_COLOR = '#FFFFFF';
export const BACKDROP_COLOR = 'rgba(8, 7, 24, 0.5)';
export const FLOATING_SHADOW = '0 6px 16px rgba(15, 14, 42, 0.18)';

import { readFileSync } from 'node:fs';

import kebabCase from 'lodash/kebabCase';

import {
  BRAND_GRADIENT,
  EVENT_PALETTE,
  ON_GRADIENT_COLOR,
  THEME_COLORS,
} from '@/constants/palette';
import { findNearestColorName } from '@/utils/color';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
}

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  const colors = THEME_COLORS[scheme];

  it('has the same values in global.css', () => {
    const [declarations] = readFileSync('global.css', 'utf8').match(
      new RegExp(`@variant ${scheme} {[^}]*`),
    );
    const cssColors = [...declarations.matchAll(/--color-([\w-]+): (#\w+)/g)].map(
      ([, name, hex]) => [name, hex.toUpperCase()],
    );

    expect(cssColors).toEqual(Object.entries(colors).map(([name, hex]) => [kebabCase(name), hex]));
  });

  it('gives the text of every event color a contrast of 4.5', () => {
    const colorPairs = Object.values(EVENT_PALETTE).flatMap(({ [scheme]: { text, soft } }) =>
      [soft, colors.surface, colors.background, colors.onAction].map((otherColor) => [
        text,
        otherColor,
      ]),
    );

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });

  it('gives every status color a contrast of 4.5 on its tint', () => {
    const colorPairs = ['action', 'success', 'warning', 'danger'].map((name) => [
      colors[name],
      colors[`${name}Tint`],
    ]);

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });
});

it('gives text a contrast of 4.5 at both ends of the gradient', () => {
  expect(BRAND_GRADIENT.map((color) => [ON_GRADIENT_COLOR, color]).filter(hasLowContrast)).toEqual(
    [],
  );
});

it('maps a color outside the palette to the nearest entry', () => {
  expect(findNearestColorName('#20a070')).toBe('green');
});

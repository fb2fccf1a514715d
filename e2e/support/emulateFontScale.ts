/**
 * Scales the text on screen as a phone's font setting would. react-native-web ignores that
 * setting and drops the props that limit it, so they are read from each element's React fiber.
 */
export function emulateFontScale(page, fontScale) {
  return page
    .locator('div[dir="auto"], [role="heading"], input, textarea')
    .evaluateAll((elements, scale) => {
      function getMaxScale(element) {
        let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1]
          .return;
        for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
          const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
          if (allowFontScaling === false) return 1;
          if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
        }
        return scale;
      }

      for (const element of elements) {
        const factor = Math.min(scale, getMaxScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }, fontScale);
}

import AxeBuilder from '@axe-core/playwright';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'nested-interactive',
];

/** A pressable without a role is a focusable element with a pointer cursor, which axe ignores. */
function listControlsWithoutRole(page) {
  return page
    .locator('div[tabindex="0"]:not([role])')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            !element.closest('[aria-hidden="true"]') &&
            getComputedStyle(element).cursor === 'pointer',
        )
        .map((element) => `role: ${element.textContent}`),
    );
}

/** Lists the controls without a role or a label, and the text with a contrast under 4.5:1. */
export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  const ruleViolations = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
  return [...ruleViolations, ...(await listControlsWithoutRole(page))];
}

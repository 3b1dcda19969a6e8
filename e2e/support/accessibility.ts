import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { sizes } from '../../src/styles/theme';

const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'switch',
  'tab',
  'textbox',
] as const;

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

function findSmallControls(page: Page): Promise<string[]> {
  return CONTROL_ROLES.map(role => page.getByRole(role))
    .reduce((controls, locator) => controls.or(locator))
    .evaluateAll(
      (controls: HTMLElement[], minSizePx) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSizePx,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `target-size: "${ariaLabel ?? textContent}" must be at least ${minSizePx}x${minSizePx}, got ${offsetWidth}x${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}

/** Describes each missing label, low contrast and small touch target on the visible screen. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallControls(page)),
  ];
}

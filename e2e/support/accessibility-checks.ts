import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sizes } from '../../src/ui/theme';

/** The rules that carry over to iOS. The others concern web pages, such as their landmarks. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

const CONTROL_SELECTOR = [
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'spinbutton',
  'switch',
  'tab',
]
  .map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();

/** Narrower drawings are icons. */
const MIN_CHART_WIDTH = 40;

/** Finds controls without a name or a state, and text with a contrast below 4.5:1. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary = '' }) => `${id}: ${html} ${failureSummary}`),
  );
}

export function findControlsWithoutRole(page: Page): Promise<string[]> {
  return page
    .locator(`[tabindex="0"]:not(${CONTROL_SELECTOR}):visible`)
    .evaluateAll((elements) => elements.map(({ outerHTML }) => outerHTML));
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          // A tap on the pressable box around an input focuses the input.
          .map(
            (element) =>
              (element.matches('input') && element.closest<HTMLElement>('[tabindex="-1"]')) ||
              element,
          )
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? innerText}: ${offsetWidth} x ${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}

/** A chart is spoken as an image with a label, or as part of the button that contains it. */
export function findChartsWithoutSummary(page: Page): Promise<string[]> {
  return page.locator('svg:visible, canvas:visible').evaluateAll(
    (drawings, minWidth) =>
      drawings
        .filter((drawing) => drawing.getBoundingClientRect().width >= minWidth)
        .filter((drawing) => !drawing.closest('[role="img"][aria-label], [role="button"]'))
        .map(({ outerHTML }) => outerHTML),
    MIN_CHART_WIDTH,
  );
}

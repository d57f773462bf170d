import path from 'node:path';

import type { Page } from '@playwright/test';

import { STATE_CATALOG } from '../states/catalog';
import { type ScreenState, visitStates } from '../states/screen-state';
import { type Display, expandToScrollHeight, PHONE_SIZES, runOnDisplay } from '../support/display';
import { test } from '../support/fixtures';

interface Variant extends Display {
  directoryName: string;
  capturesWholeScroll: boolean;
}

const { small, standard, large } = PHONE_SIZES;
const VARIANTS: Variant[] = [
  { directoryName: '393x852', size: standard, textScale: 1, capturesWholeScroll: true },
  { directoryName: '440x956', size: large, textScale: 1, capturesWholeScroll: false },
  { directoryName: '375x667', size: small, textScale: 1, capturesWholeScroll: false },
  { directoryName: '375x667-text-200', size: small, textScale: 2, capturesWholeScroll: true },
];

// Set by main.ts.
const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const namePattern = new RegExp(process.env.SCREENSHOT_FILTER ?? '');

async function captureVariants(page: Page, stateName: string): Promise<void> {
  for (const variant of VARIANTS) {
    const basePath = path.join(outputDirectory, variant.directoryName, stateName);
    await runOnDisplay(page, variant, async () => {
      await page.screenshot({ path: `${basePath}.png` });
      if (variant.capturesWholeScroll && (await expandToScrollHeight(page, variant.size))) {
        await page.screenshot({ path: `${basePath}.scroll.png` });
      }
    });
  }
}

const isSelected = ({ name }: ScreenState): boolean => namePattern.test(name);

for (const sequence of STATE_CATALOG.filter((states) => states.some(isSelected))) {
  test(`captures the sequence from ${sequence[0].name}`, async ({ app, page }) => {
    await visitStates(app, sequence, isSelected, ({ name }) => captureVariants(page, name));
  });
}

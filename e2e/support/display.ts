import type { JSHandle, Page, ViewportSize } from '@playwright/test';

import { installTextScale } from './text-scale';

export const PHONE_SIZES = {
  small: { width: 375, height: 667 },
  standard: { width: 393, height: 852 },
  large: { width: 440, height: 956 },
};

export interface Display {
  size: ViewportSize;
  /** 2 is the 200% text size. */
  textScale: number;
}

/** A chart measures its width in one frame, and its labels in later ones. */
const LAYOUT_FRAME_COUNT = 6;
/** A taller viewport has larger safe areas, which the second pass adds. */
const EXPANSION_PASS_COUNT = 2;
/** A paged list would keep growing. */
const MAX_VIEWPORT_HEIGHT = 4200;

/** Runs `callback` with the page on `display`, and then restores the text size. */
export async function runOnDisplay<Result>(
  page: Page,
  { size, textScale }: Display,
  callback: () => Promise<Result>,
): Promise<Result> {
  // Some font sizes depend on the viewport, and scaling fixes them.
  await resizeViewport(page, size);
  if (textScale === 1) return callback();
  const restoreText = await page.evaluateHandle(installTextScale, textScale);
  await waitForLayout(page);
  const result = await callback();
  await restoreText.evaluate((restore) => restore());
  return result;
}

/** Lengthens the viewport until the topmost screen fits. Returns false if it fits already. */
export async function expandToScrollHeight(page: Page, size: ViewportSize): Promise<boolean> {
  const scrollView = await findScrollView(page);
  let { height } = size;
  for (let passIndex = 0; passIndex < EXPANSION_PASS_COUNT; passIndex++) {
    const overflowHeight = await scrollView.evaluate((view) =>
      view ? view.scrollHeight - view.clientHeight : 0,
    );
    if (overflowHeight === 0) break;
    height = Math.min(height + overflowHeight, MAX_VIEWPORT_HEIGHT);
    await resizeViewport(page, { ...size, height });
  }
  return height > size.height;
}

function findScrollView(page: Page): Promise<JSHandle<Element | null>> {
  return page.evaluateHandle(() => {
    let element = document.elementFromPoint(1, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    return element;
  });
}

export async function resizeViewport(page: Page, size: ViewportSize): Promise<void> {
  await page.setViewportSize(size);
  await waitForLayout(page);
}

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

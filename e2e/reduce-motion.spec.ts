import { expect, test } from './support/fixtures';

const FRAME_COUNT = 40;

/** Counts the distinct boxes that the first match of `selector` has in its first frames. */
function countPositions(page, selector) {
  return page.evaluate(
    async ([query, frameCount]) => {
      const boxes = [];
      while (boxes.length < frameCount) {
        await new Promise(requestAnimationFrame);
        const box = document.querySelector(query)?.getBoundingClientRect();
        if (box?.width) boxes.push(JSON.stringify(box));
      }
      return new Set(boxes).size;
    },
    [selector, FRAME_COUNT],
  );
}

for (const [reducedMotion, isMotionExpected] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test.describe(`with the motion preference ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test(`a sheet ${isMotionExpected ? 'slides' : 'fades'} in`, async ({ app, page }) => {
      await app.open({ path: '/devices' });
      const positionCount = countPositions(page, '[aria-modal] [role="heading"]');

      await app.pressButton('Smart plug');

      expect((await positionCount) > 1).toBe(isMotionExpected);
    });

    test(`a pressed button ${isMotionExpected ? 'shrinks' : 'keeps its size'}`, async ({
      app,
      page,
    }) => {
      await app.open();
      const button = page.getByRole('button', { name: 'Start night' });
      await button.hover();
      const restingBox = await button.boundingBox();

      await page.mouse.down();

      await expect(button).toHaveCSS('opacity', '0.75');
      expect((await button.boundingBox()).width < restingBox.width).toBe(isMotionExpected);
    });
  });
}

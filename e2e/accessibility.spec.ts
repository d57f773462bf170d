import { STATE_CATALOG } from './states/catalog';
import { visitStates } from './states/screen-state';
import {
  findAxeViolations,
  findChartsWithoutSummary,
  findControlsWithoutRole,
  findSmallTargets,
} from './support/accessibility-checks';
import { PHONE_SIZES, runOnDisplay } from './support/display';
import { expect, test } from './support/fixtures';
import { findClippedWords } from './support/text-checks';

const LARGE_TEXT_DISPLAY = { size: PHONE_SIZES.small, textScale: 2 };

const isMainState = (state) => state.isMain === true;

for (const sequence of STATE_CATALOG.filter((states) => states.some(isMainState))) {
  const stateNames = sequence.filter(isMainState).map(({ name }) => name);

  test(`is accessible in ${stateNames.join(', ')}`, async ({ app, page }) => {
    await visitStates(app, sequence, isMainState, async ({ name }) => {
      expect.soft(await findAxeViolations(page), `${name}: names and contrast`).toEqual([]);
      expect.soft(await findControlsWithoutRole(page), `${name}: roles`).toEqual([]);
      expect.soft(await findSmallTargets(page), `${name}: target sizes`).toEqual([]);
      expect.soft(await findChartsWithoutSummary(page), `${name}: charts`).toEqual([]);
      await runOnDisplay(page, LARGE_TEXT_DISPLAY, async () => {
        expect.soft(await findClippedWords(page), `${name}: 200% text`).toEqual([]);
      });
    });
  });
}

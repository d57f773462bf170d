import { expect } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import { PHONE_SIZES, resizeViewport } from '../support/display';

/** An inactive tab stays mounted behind the active one. */
const EXPOSED_SELECTOR = ':visible:not([aria-hidden="true"] *)';

export interface ScreenState {
  /** Unique in the catalog, and the file name of the state's screenshots. */
  name: string;
  /** Visible once the state is reached. */
  expectedText: string | RegExp;
  /** The accessibility tests check the main states. */
  isMain?: true;
  arrange: (app: AppDriver) => Promise<unknown>;
}

/** States that share one launch: the first opens the app, and each other continues from the last. */
export type StateSequence = readonly [ScreenState, ...ScreenState[]];

/** Enters the states up to the last selected one, and calls `visitState` in each selected one. */
export async function visitStates(
  app: AppDriver,
  sequence: StateSequence,
  isSelected: (state: ScreenState) => boolean,
  visitState: (state: ScreenState) => Promise<void>,
): Promise<void> {
  for (const state of sequence.slice(0, sequence.findLastIndex(isSelected) + 1)) {
    await state.arrange(app);
    const matches = app.page.getByText(state.expectedText).and(app.page.locator(EXPOSED_SELECTOR));
    await expect(matches.first(), state.name).toBeVisible();
    if (!isSelected(state)) continue;
    await app.waitForAnimations();
    await visitState(state);
    await resizeViewport(app.page, PHONE_SIZES.standard);
  }
}

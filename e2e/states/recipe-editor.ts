import type { StateSequence } from './screen-state';
import { openAsEstablishedUser } from '../support/established-user';
import { mapDevices } from '../support/home-setup';
import { addLargeHome, LONG_RECIPE } from '../support/large-home';

export const RECIPE_EDITOR_STATES = [
  [
    {
      name: 'editor-saved',
      expectedText: 'Last night, this would have run',
      isMain: true,
      arrange: (app) => openAsEstablishedUser(app, { path: '/recipe/deep-breeze' }),
    },
    {
      name: 'editor-device-sheet',
      expectedText: 'Bedside lamp',
      arrange: (app) => app.pressButton('Add action'),
    },
    {
      name: 'editor-invalid',
      expectedText: '0–100',
      isMain: true,
      arrange: async (app) => {
        await app.pressButton('Bedside lamp');
        await app.page.getByRole('textbox', { name: 'Brightness' }).fill('120');
        await app.pressButton('Save');
      },
    },
    {
      name: 'editor-action-sheet',
      expectedText: 'Turn on',
      arrange: async (app) => {
        await app.page.getByRole('textbox', { name: 'Brightness' }).fill('5');
        await app.pressButton('Bedside lamp');
      },
    },
    {
      name: 'editor-preview-running',
      expectedText: /^Stop$/,
      arrange: async (app) => {
        await app.pressButton('Turn on');
        await app.page.getByText('Turn on at').waitFor();
        await app.pressButton('Try it now');
        await app.advanceBy(4000);
      },
    },
    {
      name: 'editor-preview-finished',
      expectedText: 'followed the recipe',
      arrange: (app) => app.advanceBy(60_000),
    },
    {
      name: 'editor-discard-dialog',
      expectedText: 'Keep editing',
      arrange: (app) => app.pressButton('Close'),
    },
    {
      name: 'editor-long-names',
      expectedText: 'Underfloor heating',
      arrange: async (app) => {
        await app.pressButton('Discard');
        await addLargeHome(app);
        await app.openPath(`/recipe/${LONG_RECIPE.id}`);
      },
    },
    {
      name: 'editor-device-removed',
      expectedText: /removed from Home/i,
      arrange: (app) => app.evaluate(({ phone }) => phone.home.removeDevice('long-fan')),
    },
    {
      name: 'editor-delete-dialog',
      expectedText: /^Cancel$/,
      arrange: (app) => app.pressButton('Delete recipe'),
    },
  ],
  [
    {
      name: 'editor-no-devices',
      expectedText: 'First, choose which devices',
      arrange: (app) => app.open({ path: '/recipe/new', entitlement: 'active' }),
    },
    {
      name: 'editor-new',
      expectedText: 'Choose a device',
      arrange: (app) => mapDevices(app),
    },
    {
      name: 'editor-new-invalid',
      expectedText: /at least one/i,
      arrange: async (app) => {
        await app.page.getByRole('radio', { name: 'Wake window' }).click();
        await app.pressButton('Save');
      },
    },
    {
      name: 'editor-not-found',
      expectedText: 'Recipe not found',
      arrange: async (app) => {
        await app.pressButton('Close');
        await app.pressButton('Discard');
        await app.page.waitForURL('/');
        await app.openPath('/recipe/unknown');
      },
    },
  ],
] satisfies StateSequence[];

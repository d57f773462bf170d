import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, renderLaunch } from '../dev/testing/render-app';
import { createTestPhone } from '../dev/testing/test-phone';

const PATHS = [
  '/',
  '/devices',
  '/recipes',
  '/history',
  '/recipe/new',
  '/reports',
  '/settings',
  '/sound',
  '/alarm',
  '/readiness',
  '/privacy',
];

function expectRenderedScreen(app) {
  expect(app.phone.errorReporter.reportedCodes).toEqual([]);
  expect(screen.queryByText('Nothing here')).toBeNull();
  expect(screen.queryAllByRole('button')).not.toHaveLength(0);
}

describe('on the iOS code path', () => {
  it.each(PATHS)('renders %s', async (path) => {
    const app = await renderApp();

    await app.openPath(path);

    expectRenderedScreen(app);
  });

  it('renders the paywall', async () => {
    const app = await renderApp('none');

    await app.openPath('/paywall');

    expectRenderedScreen(app);
  });

  it('renders the bedside screen', async () => {
    const app = await renderApp();

    await app.runAction(() => app.services.nightController.startNight());

    expectRenderedScreen(app);
  });
});

describe('with a full disk at launch', () => {
  async function renderFailedLaunch() {
    const phone = await createTestPhone();
    phone.storage.isDiskFull = true;
    await renderLaunch(phone);
    return phone;
  }

  it('names the cause', async () => {
    await renderFailedLaunch();

    expect(screen.getByText('Your iPhone’s storage is full')).toBeOnTheScreen();
  });

  it('opens after space is freed', async () => {
    const phone = await renderFailedLaunch();
    phone.storage.isDiskFull = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Get started', {}, { timeout: 30_000 })).toBeOnTheScreen();
  });
});

describe('when a screen throws', () => {
  async function renderFailedScreen() {
    const app = await renderApp();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(app.services.soundPlayer.store, 'getState').mockImplementation(() => {
      throw new Error('Simulated defect.');
    });
    await app.openPath('/sound');
    return app;
  }

  afterEach(() => console.error.mockRestore());

  it('reports the error by code', async () => {
    const app = await renderFailedScreen();

    expect(app.phone.errorReporter.reportedCodes).toContain('render_failed');
  });

  it('offers to try again', async () => {
    await renderFailedScreen();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Alert } from 'react-native';

import { redirectSystemPath } from './external-links';
import { createAlarm } from '../../../dev/testing/alarm-fixtures';
import { renderApp } from '../../../dev/testing/render-app';
import { parseTime } from '../../../dev/testing/test-phone';

/** The routes of the native stack, from the bottom. A tab's screen has no `screenId`. */
function listOpenRoutes() {
  return screen.root
    .findAll(({ type, props }) => typeof type === 'string' && props.screenId !== undefined)
    .map(({ props }) => props.screenId.split('-')[0]);
}

function tapWidget(app, path) {
  return app.runAction(() => redirectSystemPath({ path: `sleephome://${path}`, initial: false }));
}

function startNight(app) {
  return app.runAction(() => app.services.nightController.startNight());
}

async function ringAlarm(app) {
  await app.runAction(() => app.services.alarmController.saveAlarm(createAlarm()));
  await app.runAction(() => app.phone.clock.advanceTo(parseTime('07:00')));
}

describe('while the alarm rings', () => {
  async function renderRingingApp() {
    const app = await renderApp();
    await ringAlarm(app);
    return app;
  }

  it('reopens the ringing screen after a late request to go back', async () => {
    const app = await renderRingingApp();

    await app.runAction(() => router.back());

    expect(listOpenRoutes()).toEqual(['(tabs)', 'ringing']);
  });

  it.each(['/alarm', '/'])('keeps the ringing screen above a link to %s', async (path) => {
    const app = await renderRingingApp();

    await tapWidget(app, path);

    expect(listOpenRoutes()).toEqual(['(tabs)', 'ringing']);
  });
});

it('closes a choice sheet when the ringing screen covers its screen', async () => {
  const app = await renderApp();
  await app.openPath('/settings');
  fireEvent.press(screen.getByText('Export data'));

  await ringAlarm(app);

  expect(screen.queryByText('JSON', { includeHiddenElements: true })).toBeNull();
});

describe('a widget', () => {
  it('returns to the open tabs', async () => {
    const app = await renderApp();
    await app.openPath('/sound');

    await tapWidget(app, '/');

    expect(listOpenRoutes()).toEqual(['(tabs)']);
  });

  it('opens a sheet above the bedside screen', async () => {
    const app = await renderApp();
    await startNight(app);

    await tapWidget(app, '/alarm');

    expect(listOpenRoutes()).toEqual(['(tabs)', 'bedside', 'alarm']);
  });
});

describe('a night that starts during an unsaved edit', () => {
  afterEach(() => Alert.alert.mockRestore());

  it.each([
    ['Discard', 'bedside'],
    ['Keep editing', 'alarm'],
  ])('after "%s" leaves only %s open', async (label, expectedRoute) => {
    const alert = jest.spyOn(Alert, 'alert');
    const app = await renderApp();
    await app.openPath('/alarm');
    fireEvent.press(screen.getByRole('radio', { name: '10 minutes' }));
    await startNight(app);

    const [, , buttons] = alert.mock.lastCall;
    await app.runAction(buttons.find(({ text }) => text === label).onPress);

    expect(listOpenRoutes()).toEqual(['(tabs)', expectedRoute]);
  });
});

import { setImmediate as flushPromises } from 'node:timers/promises';

import { BedsideDisplay } from './bedside-display';
import { FakeAppState } from '../../../dev/fakes/fake-app-state';

let mockPhone;

jest.mock('react-native', () => ({
  get AppState() {
    return mockPhone.appState;
  },
  Settings: {
    get: (key) => mockPhone.userDefaults[key],
    set: (values) => {
      // React Native's bridge omits a key whose value is null.
      for (const [key, value] of Object.entries(values)) {
        if (value !== null) mockPhone.userDefaults[key] = value;
      }
    },
  },
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockPhone.brightness,
  setBrightnessAsync: async (brightness) => {
    if (mockPhone.appState.currentState !== 'background') mockPhone.brightness = brightness;
  },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => void (mockPhone.isKeptAwake = true),
  deactivateKeepAwake: async () => void (mockPhone.isKeptAwake = false),
}));

async function createEnabledDisplay() {
  mockPhone = {
    appState: new FakeAppState(),
    userDefaults: {},
    brightness: 0.6,
    isKeptAwake: false,
  };
  const display = new BedsideDisplay();
  await display.setEnabled(true);
  return display;
}

async function changeAppState(state) {
  mockPhone.appState.setState(state);
  await flushPromises();
}

it('dims the display and keeps it awake', async () => {
  await createEnabledDisplay();

  expect(mockPhone).toMatchObject({ brightness: 0, isKeptAwake: true });
});

it('restores the original level after overlapping calls', async () => {
  const display = await createEnabledDisplay();

  await Promise.all([true, false, true, false].map((isEnabled) => display.setEnabled(isEnabled)));

  expect(mockPhone).toMatchObject({ brightness: 0.6, isKeptAwake: false });
});

it('restores the level when the user leaves the app, and dims again on return', async () => {
  await createEnabledDisplay();

  await changeAppState('inactive');
  const outsideBrightness = mockPhone.brightness;
  await changeAppState('active');

  expect([outsideBrightness, mockPhone.brightness]).toEqual([0.6, 0]);
});

it('restores the level on return when the night ended in the background', async () => {
  const display = await createEnabledDisplay();

  await changeAppState('background');
  await display.setEnabled(false);
  await changeAppState('active');

  expect(mockPhone.brightness).toBe(0.6);
});

it('restores the level at the launch after a crash', async () => {
  await createEnabledDisplay();

  mockPhone.appState = new FakeAppState();
  new BedsideDisplay();
  await flushPromises();

  expect(mockPhone.brightness).toBe(0.6);
});

it('keeps a level that the user has set since', async () => {
  const display = await createEnabledDisplay();

  mockPhone.brightness = 0.2;
  await display.setEnabled(false);

  expect(mockPhone.brightness).toBe(0.2);
});

it('does not restore the level again at a later launch', async () => {
  const display = await createEnabledDisplay();
  await display.setEnabled(false);

  mockPhone.brightness = 0;
  new BedsideDisplay();
  await flushPromises();

  expect(mockPhone.brightness).toBe(0);
});

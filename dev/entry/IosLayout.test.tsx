import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { IosLayout } from './IosLayout';
import { addSampleDevices } from '../fakes/sample-home';
import { Simulator } from '../simulator/simulator';
import { SimulatorContext } from '../simulator/use-simulator';
import { createTestApp } from '../testing/test-app';

jest.mock('expo-sqlite/localStorage/install', () => ({}));

let app;

beforeEach(async () => {
  app = await createTestApp();
  addSampleDevices(app.phone.home);
  const session = Object.assign(app, {
    isReady: () => true,
    store: createStore(() => ({ clockSpeed: 0 })),
  });
  render(
    <SimulatorContext value={new Simulator(session, null)}>
      <IosLayout />
    </SimulatorContext>,
  );
  await pressControl('button', 'Open simulator');
});

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => app.phone.clock.waitForIdle());
}

it.each([
  ['Night', 'Inject a stage'],
  ['Home', 'Devices'],
  ['Phone', 'Access'],
  ['Watch', 'Watch app'],
  ['Store', 'Subscription'],
  ['Data', 'Past nights'],
])('renders the %s controls in the sheet', async (section, expectedHeading) => {
  await pressControl('radio', section);

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

it('keeps its button reachable on the lock screen', async () => {
  await pressControl('radio', 'Phone');
  await pressControl('button', 'Lock phone');
  await pressControl('button', 'Close simulator');

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open simulator' })).toBeOnTheScreen();
});

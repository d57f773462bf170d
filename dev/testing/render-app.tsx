import { notifyManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Profiler } from 'react';

import { createTestPhone } from './test-phone';
import { iosNativeControls } from '../../src/adapters/ios-native-controls';
import { App } from '../../src/App';
import type { Entitlement } from '../../src/domain/subscription/entitlement';
import { AppRuntime } from '../../src/services/app-runtime';
import type { Services } from '../../src/services/create-services';
import type { SimulatedPhone } from '../fakes/simulated-phone';

const FIRST_RENDER_TIMEOUT_MS = 30_000;
/** The tab view and a new list each render once more from a timer, which must fire inside `act`. */
const NAVIGATION_SETTLE_MS = 100;

// By default a query's result renders from a timer, which can fire after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

interface RenderedApp {
  phone: SimulatedPhone;
  services: Services;
  /** Runs `action`, and waits until the services are idle and React has rendered. */
  runAction: (action: () => unknown) => Promise<void>;
  openPath: (path: string) => Promise<void>;
  /** How often React has committed an update anywhere in the app. */
  getCommitCount: () => number;
}

/** Launches and renders the app on `phone`, whatever its state. */
export async function renderLaunch(
  phone: SimulatedPhone,
  onCommit: () => void = () => undefined,
): Promise<AppRuntime> {
  const runtime = new AppRuntime(phone.launchProcess());
  await runtime.launch();
  await phone.clock.waitForIdle();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App runtime={runtime} nativeControls={iosNativeControls} />
    </Profiler>,
  );
  await act(() => phone.clock.waitForIdle());
  await screen.findAllByRole('button', {}, { timeout: FIRST_RENDER_TIMEOUT_MS });
  return runtime;
}

/** Renders the app on a new phone, past onboarding and on the Tonight tab. */
export async function renderApp(entitlement: Entitlement = 'active'): Promise<RenderedApp> {
  const phone = await createTestPhone();
  phone.billing.setEntitlement(entitlement);
  let commitCount = 0;
  const state = (await renderLaunch(phone, () => commitCount++)).store.getState();
  if (state.status !== 'ready') throw new Error(`The runtime's status is ${state.status}.`);

  const runAction = (action: () => unknown): Promise<void> =>
    act(async () => {
      await action();
      await phone.clock.waitForIdle();
    });

  const { services } = state;
  await runAction(() => services.settings.updateSettings({ isOnboarded: true }));
  return {
    phone,
    services,
    runAction,
    openPath: async (path) => {
      await runAction(() => router.navigate(path));
      await runAction(() => new Promise((resolve) => setTimeout(resolve, NAVIGATION_SETTLE_MS)));
    },
    getCommitCount: () => commitCount,
  };
}

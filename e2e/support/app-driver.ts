import { type BrowserContextOptions, expect, type JSHandle, type Page } from '@playwright/test';

import { installTextScale } from './text-scale';
import type { DevSession } from '../../dev/entry/dev-session';
import type { Entitlement } from '../../src/domain/subscription/entitlement';
import type { Timestamp } from '../../src/domain/time/timestamp';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 393, height: 852 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
} satisfies BrowserContextOptions;

/** The evening of the night that `parseTime` describes. */
const DEFAULT_START_AT = Date.parse('2027-01-10T22:12:00-05:00');
const LAUNCH_TIMEOUT_MS = 100_000;
const ANIMATION_SETTLE_MS = 600;

interface OpenOptions {
  path?: string;
  isOnboarded?: boolean;
  entitlement?: Entitlement;
  startAt?: Timestamp;
  /** 0 holds the virtual clock until a test advances it; 1 is real time. */
  clockSpeed?: number;
  /** 2 is the 200% text size. */
  textScale?: number;
  /** Adds the simulator panel, and the watch and Health data that a visitor starts with. */
  hasSimulator?: boolean;
}

/** Opens the dev entry in a page, and arranges the simulated phone behind it. */
export class AppDriver {
  private readonly consoleErrors: string[] = [];
  private readonly allowedErrorPatterns: RegExp[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text());
    });
  }

  async open({
    path,
    isOnboarded = true,
    entitlement = 'none',
    startAt = DEFAULT_START_AT,
    clockSpeed = 0,
    textScale = 1,
    hasSimulator = false,
  }: OpenOptions = {}): Promise<void> {
    // Under a dev server, an edit would otherwise reload the page in the middle of a test.
    await this.page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await this.page.addInitScript(
      (options) => {
        globalThis.devSessionOptions = options;
      },
      { startAt, clockSpeed, hasSimulator },
    );
    if (textScale !== 1) await this.page.addInitScript(installTextScale, textScale);
    await this.page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
    await this.waitForLaunch();

    if (entitlement !== 'none') await this.setEntitlement(entitlement);
    if (isOnboarded) await this.completeOnboarding();
    await this.advanceBy(0);
    if (path !== undefined) await this.openPath(path);
  }

  /** Runs `callback` in the page. It cannot use the test's variables: pass them as `argument`. */
  async evaluate<Result, Argument = undefined>(
    callback: (session: DevSession, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const session = (await this.page.evaluateHandle(
      () => globalThis.devSession,
    )) as JSHandle<DevSession>;
    return session.evaluate(
      callback as (session: DevSession, argument: unknown) => Result | Promise<Result>,
      argument,
    );
  }

  async openPath(path: string): Promise<void> {
    await this.evaluate((session, value) => session.openPath(value), path);
  }

  /** Of several matches, the last is on the topmost screen, sheet or dialog. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name }).last().click();
  }

  async setEntitlement(entitlement: Entitlement): Promise<void> {
    await this.evaluate(({ phone }, value) => phone.billing.setEntitlement(value), entitlement);
  }

  async advanceBy(durationMs: number): Promise<void> {
    await this.evaluate(({ phone }, value) => phone.clock.advanceBy(value), durationMs);
  }

  async advanceTo(at: Timestamp): Promise<void> {
    await this.evaluate(({ phone }, value) => phone.clock.advanceTo(value), at);
  }

  /** Terminates the app and launches it again. The phone keeps its state. */
  async relaunchApp(): Promise<void> {
    await this.evaluate((session) => session.relaunchApp());
  }

  async waitForAnimations(): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.waitForFunction(() =>
      Array.from(document.images).every((image) => image.complete),
    );
  }

  /** Declares a console error that the test provokes, such as a reported error code. */
  allowConsoleError(pattern: RegExp): void {
    this.allowedErrorPatterns.push(pattern);
  }

  listUnexpectedErrors(): string[] {
    return this.consoleErrors.filter(
      (text) => !this.allowedErrorPatterns.some((pattern) => pattern.test(text)),
    );
  }

  private async waitForLaunch(): Promise<void> {
    const isSettled = async (): Promise<boolean> =>
      this.listUnexpectedErrors().length > 0 || this.page.getByRole('heading').first().isVisible();
    await expect.poll(isSettled, { timeout: LAUNCH_TIMEOUT_MS, intervals: [100] }).toBe(true);
    expect(this.listUnexpectedErrors(), 'console errors during launch').toEqual([]);
    await this.page.waitForFunction(() => globalThis.devSession?.isReady());
  }

  private async completeOnboarding(): Promise<void> {
    await this.evaluate(async ({ services }) => {
      await services.healthAccess.requestAccess();
      await services.deviceRegistry.requestAccess();
      await services.settings.updateSettings({ isOnboarded: true });
    });
    await this.page.getByRole('tab', { name: 'Tonight' }).waitFor();
  }
}

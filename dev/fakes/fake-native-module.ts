import { createNanoEvents } from 'nanoevents';

import type { ModuleEvent, SleepHomeModule } from '../../modules/sleep-home/sleep-home-module';

type FunctionName = keyof SleepHomeModule;

/** The Swift module as an adapter sees it. A test sets each answer. */
export class FakeNativeModule {
  readonly events = createNanoEvents<Record<ModuleEvent, (payload: unknown) => void>>();
  /** Each asynchronous call, as its function name followed by its arguments. */
  readonly calls: unknown[][] = [];
  private readonly implementations = new Map<FunctionName, () => Promise<string>>();

  setPayload(name: FunctionName, payload: unknown): void {
    this.setJson(name, JSON.stringify(payload));
  }

  setJson(name: FunctionName, json: string): void {
    this.implementations.set(name, () => Promise.resolve(json));
  }

  /** Rejects as Expo does for a Swift `Exception`. */
  setError(name: FunctionName, code: string): void {
    const error = Object.assign(new Error(`Calling the '${name}' function has failed`), { code });
    this.implementations.set(name, () => Promise.reject(error));
  }

  connect(): SleepHomeModule {
    const synchronousMembers: Partial<SleepHomeModule> = {
      addListener: (event, listener) => ({ remove: this.events.on(event, listener) }),
      getTimeZoneId: () => 'GMT',
      getUtcOffsetMin: () => 0,
    };
    return new Proxy({} as SleepHomeModule, {
      get: (_target, name: FunctionName) =>
        synchronousMembers[name] ?? ((...values: unknown[]) => this.handleCall(name, values)),
    });
  }

  private handleCall(name: FunctionName, values: readonly unknown[]): Promise<unknown> {
    this.calls.push([name, ...values]);
    return this.implementations.get(name)?.() ?? Promise.resolve();
  }
}

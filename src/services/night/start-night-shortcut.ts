import { createNanoEvents } from 'nanoevents';

import type { NightController } from './night-controller';
import { MINUTE_MS } from '../../domain/time/duration';
import type { ServiceContext } from '../service-context';

/** A request that a failed or interrupted launch left behind must not start a night much later. */
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

type Dependencies = Pick<
  ServiceContext,
  'clock' | 'errorReporter' | 'settings' | 'shortcuts' | 'tasks'
> & { nightController: NightController };

/**
 * Starts the night for the App Intent. The request comes through the native module and never
 * through a URL, because any web page can open a URL and a night changes the home.
 */
export class StartNightShortcut {
  readonly events = createNanoEvents<{ requestDuringNight: () => void }>();

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    const { shortcuts, tasks } = this.dependencies;
    const handleInBackground = (): void =>
      tasks.runInBackground('shortcut_start_failed', () => this.handleRequest());
    tasks.addSubscription(shortcuts.subscribe(handleInBackground));
    handleInBackground();
  }

  private async handleRequest(): Promise<void> {
    const { clock, errorReporter, nightController, settings, shortcuts } = this.dependencies;
    const result = await shortcuts.takeStartNightRequest();
    if (result.isErr()) errorReporter.reportError(`shortcut_read_${result.error.code}` as const);

    const requestedAt = result.unwrapOr(null);
    if (requestedAt === null || clock.now() - requestedAt > REQUEST_TIMEOUT_MS) return;
    if (!settings.getSettings().isOnboarded) return;
    if (nightController.store.getState().night) this.events.emit('requestDuringNight');
    // Also then, since that night may be in the middle of an overdue automatic end.
    await nightController.startNight();
  }
}

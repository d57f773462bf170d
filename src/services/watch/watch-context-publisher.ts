import type { WatchContextContent } from '../../domain/watch/watch-context';
import { WATCH_PROTOCOL_VERSION } from '../../domain/watch/watch-message';
import type { ServiceContext } from '../service-context';

/** The watch waits only for its latest commands. */
const MAX_ACKNOWLEDGED_COMMAND_COUNT = 10;

/** Sends the watch a context whenever its content or its acknowledgements change. */
export class WatchContextPublisher {
  private content: WatchContextContent | null = null;
  private acknowledgedCommandIds: string[] = [];
  private sentJson: string | null = null;

  constructor(
    private readonly dependencies: Pick<ServiceContext, 'clock' | 'errorReporter' | 'watchSession'>,
  ) {}

  async publishContent(content: WatchContextContent): Promise<void> {
    this.content = content;
    await this.sendChanges();
  }

  async acknowledgeCommands(commandIds: readonly string[]): Promise<void> {
    const allCommandIds = [...this.acknowledgedCommandIds, ...commandIds];
    this.acknowledgedCommandIds = allCommandIds.slice(-MAX_ACKNOWLEDGED_COMMAND_COUNT);
    await this.sendChanges();
  }

  /** Also repeats a context that could not be sent. */
  async sendChanges(): Promise<void> {
    const { clock, errorReporter, watchSession } = this.dependencies;
    if (!this.content) return;
    const body = { ...this.content, acknowledgedCommandIds: this.acknowledgedCommandIds };
    const json = JSON.stringify(body);
    if (json === this.sentJson) return;

    this.sentJson = json;
    const result = await watchSession.updateContext({
      version: WATCH_PROTOCOL_VERSION,
      sentAt: clock.now(),
      ...body,
    });
    if (result.isOk()) return;
    this.sentJson = null;
    errorReporter.reportError('watch_context_failed', result.error);
  }
}

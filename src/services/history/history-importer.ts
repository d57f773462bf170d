import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import {
  findHistoryImport,
  saveHistoryImport,
} from '../../database/repositories/history-import-repository';
import { countCompleteNights } from '../../database/repositories/night-repository';
import {
  createHistoryImport,
  getImportProgress,
  type HistoryImport,
  listRemainingChunks,
} from '../../domain/sleep/history-import';
import type { HealthSync } from '../health/health-sync';
import type { ServiceContext } from '../service-context';

interface HistoryImportState {
  /** `paused` means that the phone is locked. It and `failed` resume at the next foreground. */
  status: 'idle' | 'importing' | 'paused' | 'failed' | 'finished';
  /** 0 to 1. */
  progress: number;
  /** The complete nights in the part that has been imported. */
  nightCount: number;
}

type Dependencies = Pick<ServiceContext, 'clock' | 'database' | 'tasks'> & {
  healthSync: HealthSync;
};

/** "Import past nights". It works oldest first, in chunks, and stores its position after each. */
export class HistoryImporter {
  readonly store = createStore<HistoryImportState>(() => ({
    status: 'idle',
    progress: 0,
    nightCount: 0,
  }));
  readonly events = createNanoEvents<{ finished: () => void }>();
  private runningImport: Promise<void> | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    const { tasks } = this.dependencies;
    tasks.runOnForeground('history_import_failed', () => this.resumeImport());
    tasks.runInBackground('history_import_failed', () => this.resumeImport());
  }

  /** Starts an import or continues an unfinished one. Never rejects: `store` has the outcome. */
  importHistory(): Promise<void> {
    this.runningImport ??= this.dependencies.tasks
      .runGuarded('history_import_failed', () => this.runImport())
      .then(() => {
        this.runningImport = null;
        if (this.store.getState().status === 'importing') this.store.setState({ status: 'failed' });
      });
    return this.runningImport;
  }

  private async resumeImport(): Promise<void> {
    // A run that was suspended with the app may be about to fail on a query from that time.
    await this.runningImport;
    const historyImport = await this.dependencies.database.read(findHistoryImport);
    if (historyImport && getImportProgress(historyImport) < 1) await this.importHistory();
  }

  private async runImport(): Promise<void> {
    const { clock, database, healthSync } = this.dependencies;
    this.store.setState({ status: 'importing', progress: 0, nightCount: 0 });
    const previous = await database.read(findHistoryImport);
    const isUnfinished = previous !== null && getImportProgress(previous) < 1;
    const historyImport = isUnfinished ? previous : createHistoryImport(clock.now(), previous);
    await this.saveProgress(historyImport);

    for (const chunk of listRemainingChunks(historyImport)) {
      await clock.yieldToEventLoop();
      const result = await healthSync.importInterval(chunk);
      if (result.isErr()) {
        this.store.setState({ status: result.error.code === 'locked' ? 'paused' : 'failed' });
        return;
      }
      await this.saveProgress({ ...historyImport, cursorAt: chunk.endAt });
    }
    this.store.setState({ status: 'finished' });
    this.events.emit('finished');
  }

  private async saveProgress(historyImport: HistoryImport): Promise<void> {
    const { startAt, cursorAt } = historyImport;
    const nightCount = await this.dependencies.database.write(async (transaction) => {
      await saveHistoryImport(transaction, historyImport);
      return countCompleteNights(transaction, { startAt, endAt: cursorAt });
    });
    this.store.setState({ progress: getImportProgress(historyImport), nightCount });
  }
}

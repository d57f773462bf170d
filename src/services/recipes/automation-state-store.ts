import { dequal } from 'dequal';
import { createNanoEvents } from 'nanoevents';

import type { Transaction } from '../../database/database';
import {
  findAutomationState,
  saveAutomationState,
} from '../../database/repositories/automation-state-repository';
import { StorageError } from '../../database/storage-error';
import {
  type AutomationState,
  INITIAL_AUTOMATION_STATE,
} from '../../domain/automation/automation-state';
import { recordFiredScenes, recordOutdatedScenes } from '../../domain/hub/record-fired-scenes';
import { createCoalescedTask } from '../coalesced-task';
import type { ServiceContext } from '../service-context';

type RowWriter = (transaction: Transaction) => Promise<void>;

interface AutomationStateEvents {
  change: (state: AutomationState, previousState: AutomationState) => void;
}

/** The state that the recipe runner, the restorer and the hub scheduler share. */
export class AutomationStateStore {
  readonly events = createNanoEvents<AutomationStateEvents>();
  private readonly requestSave = createCoalescedTask(() => this.saveState());
  private state = INITIAL_AUTOMATION_STATE;
  private readonly rowWriters: RowWriter[] = [];

  constructor(
    private readonly dependencies: Pick<ServiceContext, 'clock' | 'database' | 'tasks'>,
  ) {}

  async start(): Promise<void> {
    this.state = (await this.dependencies.database.read(findAutomationState)) ?? this.state;
  }

  /** Includes what the hub has run by now, whichever overdue timer asks first after a suspension. */
  getState(): AutomationState {
    const now = this.dependencies.clock.now();
    this.state = recordFiredScenes(recordOutdatedScenes(this.state, now), now);
    return this.state;
  }

  /**
   * Applies `update` at once. It is stored in one transaction with `writeRows` and with the other
   * updates of the same synchronous run. Never rejects: on a full disk the night goes on in memory.
   */
  async updateState(
    update: (state: AutomationState) => AutomationState,
    writeRows?: RowWriter,
  ): Promise<void> {
    const previousState = this.getState();
    const state = update(previousState);
    if (!writeRows && dequal(state, previousState)) return;

    this.state = state;
    if (writeRows) this.rowWriters.push(writeRows);
    const saving = this.dependencies.tasks.runGuarded('automation_save_failed', this.requestSave);
    this.events.emit('change', state, previousState);
    await saving;
  }

  private async saveState(): Promise<void> {
    const { state } = this;
    const rowWriters = this.rowWriters.splice(0);
    try {
      await this.dependencies.database.write(async (transaction) => {
        await saveAutomationState(transaction, state);
        for (const writeRows of rowWriters) await writeRows(transaction);
      });
    } catch (error) {
      // The rows wait for the first save after space is freed.
      if (error instanceof StorageError && error.code === 'storage_full')
        this.rowWriters.unshift(...rowWriters);
      throw error;
    }
  }
}

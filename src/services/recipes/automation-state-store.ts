import { dequal } from 'dequal';
import { createNanoEvents } from 'nanoevents';

import type { Transaction } from '../../database/database';
import {
  findAutomationState,
  saveAutomationState,
} from '../../database/repositories/automation-state-repository';
import { recordFiredScenes } from '../../domain/hub/record-fired-scenes';
import {
  type AutomationState,
  INITIAL_AUTOMATION_STATE,
} from '../../domain/recipes/automation-state';
import type { ServiceContext } from '../service-context';

/** The state that the recipe runner, the restorer and the hub scheduler share. */
export class AutomationStateStore {
  readonly events = createNanoEvents<{
    change: (state: AutomationState, previousState: AutomationState) => void;
  }>();
  private state = INITIAL_AUTOMATION_STATE;

  constructor(
    private readonly dependencies: Pick<ServiceContext, 'clock' | 'database' | 'tasks'>,
  ) {}

  async start(): Promise<void> {
    this.state = (await this.dependencies.database.read(findAutomationState)) ?? this.state;
  }

  /** Includes what the hub has run by now, whichever overdue timer asks first after a suspension. */
  getState(): AutomationState {
    this.state = recordFiredScenes(this.state, this.dependencies.clock.now());
    return this.state;
  }

  /**
   * Applies `update` at once, and stores it in one transaction with `writeRows`. Never rejects: on
   * a full disk the night goes on from memory.
   */
  async updateState(
    update: (state: AutomationState) => AutomationState,
    writeRows?: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    const { database, tasks } = this.dependencies;
    const previousState = this.getState();
    const state = update(previousState);
    if (!writeRows && dequal(state, previousState)) return;

    this.state = state;
    const saving = tasks.runGuarded('automation_save_failed', () =>
      database.write(async (transaction) => {
        await saveAutomationState(transaction, state);
        await writeRows?.(transaction);
      }),
    );
    this.events.emit('change', state, previousState);
    await saving;
  }
}

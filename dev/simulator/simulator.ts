import { dequal } from 'dequal';
import { sql } from 'drizzle-orm';
import { reloadAppAsync } from 'expo';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NightPlayer } from './night/night-player';
import { HealthJournal } from './persistence/health-journal';
import {
  deleteSnapshot,
  saveSnapshot,
  saveTime,
  type Snapshot,
} from './persistence/snapshot-storage';
import { restoreWorld } from './persistence/world';
import { saveSharedFile } from './save-shared-file';
import { setUpPhone } from './set-up-phone';
import { readSimulatorState, type SimulatorState } from './simulator-state';
import type { Database } from '../../src/database/database';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { DevSession } from '../entry/dev-session';
import type { SimulatedPhone } from '../fakes/simulated-phone';

interface Notice {
  message: string;
  isError: boolean;
}

/** Lets a person operate a session's fakes, and keeps their state across reloads. */
export class Simulator {
  readonly phone: SimulatedPhone;
  readonly healthJournal: HealthJournal;
  readonly player: NightPlayer;
  readonly store: StoreApi<SimulatorState>;
  /** The outcome of the latest action. */
  readonly noticeStore = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  private isSaving = false;

  constructor(
    readonly session: DevSession,
    private readonly snapshot: Snapshot | null,
  ) {
    this.phone = session.phone;
    this.healthJournal = new HealthJournal(this.phone.health);
    this.player = new NightPlayer(session, this.healthJournal);
    if (snapshot) {
      restoreWorld(this.phone, snapshot.world);
      for (const entry of snapshot.healthEntries) this.healthJournal.addEntry(entry);
    } else {
      setUpPhone(this.phone, this.healthJournal);
    }
    this.player.loadPlan(snapshot?.plan ?? null);
    this.store = createStore(() => readSimulatorState(this));
  }

  /** Starts the session. A database without a snapshot belongs to another phone, and is deleted. */
  async start(): Promise<void> {
    const { phone, session } = this;
    // The clock also steps while it is held, so this follows the fakes that emit no event.
    phone.clock.events.on('advance', () => this.handleClockStep());
    // Saved before the app stores an anchor that counts the new samples.
    phone.health.events.on('change', () => this.publishState());
    phone.system.events.on('openUrl', () => phone.appProcess?.setState('background'));
    phone.fileSharer.events.on('share', (file) => void this.runAction(() => saveSharedFile(file)));

    if (!this.snapshot) {
      deleteSnapshot();
      await this.runAction(() => session.deleteDatabase());
    }
    await session.start();
    // A second browser tab cannot open the database, and must not replace the first one's snapshot.
    this.isSaving = session.isReady();
    this.saveState(true);
    if (session.isReady()) await disableDiskSync(session.services.database);
  }

  isNightActive(): boolean {
    const { session } = this;
    return session.isReady() && session.services.nightController.store.getState().night !== null;
  }

  /** Never rejects: an error becomes the notice. */
  async runAction(action: () => unknown): Promise<void> {
    this.showNotice(null);
    try {
      const result = action();
      // An unlock shows at once, although the app may then catch up for seconds.
      this.publishState();
      await result;
    } catch (error) {
      this.showError(error);
    }
    this.publishState();
  }

  showNotice(notice: Notice | null): void {
    this.noticeStore.setState({ notice });
  }

  /** Runs everything that is due on the way. The clock never moves backwards. */
  async moveClock(at: Timestamp): Promise<void> {
    if (this.isSaving) saveTime(at);
    await this.phone.clock.advanceTo(at);
  }

  /** For a change in the phone's Settings, which an open app notices when it is opened again. */
  changeSystemSetting(applyChange: () => void): Promise<void> {
    return this.runAction(async () => {
      const { appProcess, clock } = this.phone;
      applyChange();
      this.player.updateWatchSignals();
      if (!appProcess?.isForeground()) return;
      appProcess.setState('background');
      appProcess.setState('foreground');
      await clock.waitForIdle();
    });
  }

  async resetEverything(): Promise<void> {
    this.isSaving = false;
    deleteSnapshot();
    await reloadAppAsync();
  }

  private handleClockStep(): void {
    if (this.session.isReady() && !this.isNightActive()) this.player.handleNightEnd();
    this.player.updateClockSpeed();
    this.publishState();
  }

  /** Unchanged fields keep their identity, so that their views do not render again. */
  private publishState(): void {
    const previousState = this.store.getState();
    const changes: Partial<SimulatorState> = Object.fromEntries(
      Object.entries(readSimulatorState(this)).filter(
        ([key, value]) => !dequal(value, previousState[key as keyof SimulatorState]),
      ),
    );
    if (Object.keys(changes).length > 0) this.store.setState(changes);
    this.saveState('world' in changes || 'healthEntries' in changes || 'plan' in changes);
  }

  private saveState(hasSnapshotChanged: boolean): void {
    if (!this.isSaving) return;
    try {
      saveTime(this.phone.clock.now());
      if (hasSnapshotChanged) saveSnapshot(this.store.getState());
    } catch (error) {
      this.showError(error);
    }
  }

  private showError(error: unknown): void {
    const message = error instanceof Error ? error.message : String(error);
    this.showNotice({ message, isError: true });
  }
}

/** Waiting for the disk is most of a commit's cost. Only a power loss needs it, a reload does not. */
async function disableDiskSync(database: Database): Promise<void> {
  // SQLite refuses this pragma inside a transaction, which `write` would open.
  await database.read((transaction) => transaction.run(sql`pragma synchronous = off`));
}

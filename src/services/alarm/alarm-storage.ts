import type { Database } from '../../database/database';
import {
  type AlarmRecord,
  findAlarmRecord,
  insertAlarmFirings,
  saveAlarmRecord,
} from '../../database/repositories/alarm-repository';
import { type Alarm, DEFAULT_ALARM } from '../../domain/alarm/alarm';
import { type AlarmState, INITIAL_ALARM_STATE } from '../../domain/alarm/alarm-state';

/** Holds the alarm and its state in memory, so that a failed write cannot prevent a ring. */
export class AlarmStorage {
  alarm: Alarm = DEFAULT_ALARM;
  state: AlarmState = INITIAL_ALARM_STATE;
  private savedState: AlarmState | null = null;

  constructor(private readonly database: Database) {}

  hasSavedAlarm(): boolean {
    return this.savedState !== null;
  }

  async loadRecord(): Promise<void> {
    const record = await this.database.read(findAlarmRecord);
    if (record) this.setSavedRecord(record);
  }

  /** Rejects with a `StorageError` and changes nothing when the write fails. */
  async saveRecord({ alarm, state }: AlarmRecord): Promise<void> {
    const record = { alarm, state: { ...state, unsavedFirings: [] } };
    await this.database.write(async (transaction) => {
      await saveAlarmRecord(transaction, record);
      await insertAlarmFirings(transaction, state.unsavedFirings);
    });
    this.setSavedRecord(record);
  }

  async saveChangedState(): Promise<void> {
    const { alarm, state } = this;
    if (this.hasSavedAlarm() && state !== this.savedState) await this.saveRecord({ alarm, state });
  }

  private setSavedRecord({ alarm, state }: AlarmRecord): void {
    this.alarm = alarm;
    this.state = state;
    this.savedState = state;
  }
}

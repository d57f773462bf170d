import { createNanoEvents } from 'nanoevents';

import { FakeWatchAlarm } from './fake-watch-alarm';
import { BACKGROUND_REFRESH_INTERVAL_SEC, FakeWatchSensors } from './fake-watch-sensors';
import type { FakeWatchTransport } from './fake-watch-transport';
import type { VirtualClock } from './virtual-clock';
import { HOUR_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { WatchContext } from '../../src/domain/watch/watch-context';
import {
  WATCH_PROTOCOL_VERSION,
  type WatchCommand,
  type WatchMessage,
  type WatchSignals,
} from '../../src/domain/watch/watch-message';

const MAX_NIGHT_LENGTH_MS = 16 * HOUR_MS;

/** `active` is on screen. `dead` is a watch with an empty battery. */
type WatchAppState = 'not_running' | 'active' | 'background' | 'dead';

type MessageBody<Message = WatchMessage> = Message extends WatchMessage
  ? Omit<Message, 'version' | 'id' | 'sentAt'>
  : never;

/** The watch app as the sleeper uses it. Each tap opens it first. */
export class FakeWatchApp {
  readonly events = createNanoEvents<{ change: () => void; stateChange: () => void }>();
  readonly alarm: FakeWatchAlarm;
  state: WatchAppState = 'not_running';
  context: WatchContext | null = null;
  batteryPercent = 82;
  private readonly sensors: FakeWatchSensors;
  private endedNightStartAt: Timestamp | null = null;
  private latestCommandId: string | null = null;
  private sentStatusJson: string | null = null;
  private sentMessageCount = 0;

  constructor(
    private readonly clock: VirtualClock,
    private readonly transport: FakeWatchTransport,
  ) {
    this.sensors = new FakeWatchSensors(clock, (signals) =>
      this.sendMessage({ type: 'signals', ...signals }),
    );
    this.alarm = new FakeWatchAlarm(clock, {
      isActive: () => this.state === 'active',
      onRing: ({ targetAt, reason }) => {
        this.sendMessage({ type: 'alarmRang', targetAt, reason });
        this.events.emit('change');
      },
    });
    transport.events.on('contextArrival', (context) => {
      this.context = context;
      this.applyContext();
    });
  }

  /** The app stays active, and so can schedule its alarm session, until the state changes. */
  openApp(): void {
    this.setState('active');
  }

  setState(state: WatchAppState): void {
    if (state === this.state) return;
    this.state = state;
    if (state === 'active') this.sentStatusJson = null;
    if (!this.isRunning()) this.alarm.endSession();
    this.applyContext();
    this.events.emit('stateChange');
  }

  isReachable(): boolean {
    return this.state === 'active' || this.alarm.isInSession(this.clock.now());
  }

  /** While true, the watch shows "Open Sleep Home on iPhone". */
  hasUnacknowledgedCommand(): boolean {
    if (this.latestCommandId === null) return false;
    return !this.context?.acknowledgedCommandIds.includes(this.latestCommandId);
  }

  /** Replaces the readings, past and future. A running app delivers them during a night. */
  setSignals(signals: WatchSignals, deliveryIntervalSec = BACKGROUND_REFRESH_INTERVAL_SEC): void {
    this.sensors.setSignals(signals, deliveryIntervalSec);
    this.alarm.setMotion(signals.motion);
    this.applyContext();
  }

  setBattery(batteryPercent: number): void {
    this.batteryPercent = batteryPercent;
    this.applyContext();
  }

  startNight(): void {
    this.sendCommand('startNight');
  }

  endNight({ skipAlarm }: { skipAlarm: boolean }): void {
    this.endedNightStartAt = this.context?.night?.startAt ?? null;
    const isSkipped = skipAlarm && this.hasSkippableAlarm();
    this.sendCommand('endNight', isSkipped ? this.alarm.dismissAlarm() : null);
  }

  toggleNightLight(): void {
    this.sendCommand('toggleNightLight');
  }

  /** Does nothing unless the watch shows its Stop button: while ringing or snoozed. */
  stopAlarm(): void {
    if (this.alarm.phase !== 'ringing' && this.alarm.phase !== 'snoozed') return;
    this.endedNightStartAt = this.context?.night?.startAt ?? null;
    this.sendCommand('stopAlarm', this.alarm.dismissAlarm());
  }

  /** Does nothing unless the watch is ringing. */
  snoozeAlarm(): void {
    if (this.alarm.phase !== 'ringing') return;
    this.alarm.snoozeRinging();
    this.sendCommand('snoozeAlarm');
  }

  /** `WatchState.skippableAlarm`: the night's own alarm, never a later morning's. */
  private hasSkippableAlarm(): boolean {
    if (!this.context?.night || !this.context.alarm || this.alarm.phase === 'idle') return false;
    return this.context.alarm.targetAt < this.context.night.startAt + MAX_NIGHT_LENGTH_MS;
  }

  private isRunning(): boolean {
    return this.state === 'active' || this.state === 'background';
  }

  private applyContext(): void {
    const nightStartAt = this.context?.night?.startAt ?? null;
    const isTracking = this.isRunning() && nightStartAt !== this.endedNightStartAt;
    this.sensors.setNightStart(isTracking ? nightStartAt : null);
    if (this.isRunning()) {
      this.alarm.applyPhoneAlarm(this.context?.alarm ?? null);
      this.sendChangedStatus();
    }
    this.events.emit('change');
  }

  private sendChangedStatus(): void {
    const status = {
      batteryPercent: this.batteryPercent,
      isContinuousTracking: this.sensors.deliveryIntervalSec < BACKGROUND_REFRESH_INTERVAL_SEC,
      confirmedTargetAt: this.alarm.getConfirmedTarget(),
    };
    const statusJson = JSON.stringify(status);
    if (statusJson === this.sentStatusJson) return;
    this.sentStatusJson = statusJson;
    this.sendMessage({ type: 'status', ...status });
  }

  private sendCommand(command: WatchCommand, dismissedTargetAt: Timestamp | null = null): void {
    if (this.state === 'dead') return;
    this.openApp();
    this.latestCommandId = this.sendMessage({ type: 'command', command, dismissedTargetAt });
    this.applyContext();
  }

  /** Returns the message's id. */
  private sendMessage(body: MessageBody): string {
    const sentAt = this.clock.now();
    this.sentMessageCount += 1;
    const id = `${sentAt}-${this.sentMessageCount}`;
    this.transport.sendMessage({ version: WATCH_PROTOCOL_VERSION, id, sentAt, ...body });
    return id;
  }
}

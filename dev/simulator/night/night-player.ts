import { type PlaybackPlan, truncatePlan } from './playback-plan';
import { SECOND_MS } from '../../../src/domain/time/duration';
import type { CancelTimer } from '../../../src/platform/clock';
import type { DevSession } from '../../entry/dev-session';
import type { SimulatedPhone } from '../../fakes/simulated-phone';
import { generateNight } from '../../generators/generate-night';
import type { HealthJournal } from '../persistence/health-journal';

/** A browser's database cannot store one delivery for each 30 s epoch at playback speed. */
const WATCH_DELIVERY_INTERVAL_SEC = 180;
/** Longer than the gap between two writes of a thermostat's default ramp. */
const RAMP_WRITE_GAP_MS = 25 * SECOND_MS;

export const PLAYBACK_SPEEDS = { sleeping: 900, ramping: 24, ringing: 1, syncing: 150 };

export type PlaybackPhase = keyof typeof PLAYBACK_SPEEDS | 'paused' | 'idle';

/** Plays a plan: feeds the watch and the health store, and sets the speed of the clock. */
export class NightPlayer {
  plan: PlaybackPlan | null = null;
  private isPlaying = false;
  private hasNightEnded = false;
  private cancelDeliveryTimer: CancelTimer | null = null;

  constructor(
    private readonly session: Pick<DevSession, 'phone' | 'setClockSpeed'>,
    private readonly healthJournal: HealthJournal,
  ) {}

  getPhase(): PlaybackPhase {
    const { phone } = this.session;
    if (!this.plan) return 'idle';
    if (isAlarmRinging(phone)) return 'ringing';
    if (!this.isPlaying) return 'paused';
    if (this.hasNightEnded) return 'syncing';
    const lastWriteAt = phone.home.writes.at(-1)?.at ?? -Infinity;
    return phone.clock.now() - lastWriteAt < RAMP_WRITE_GAP_MS ? 'ramping' : 'sleeping';
  }

  loadPlan(plan: PlaybackPlan | null): void {
    this.hasNightEnded = false;
    this.setPlan(plan);
    this.updateWatchSignals();
  }

  resumePlayback(): void {
    this.isPlaying = this.plan !== null;
    this.updateClockSpeed();
  }

  /** The plan goes on at `clockSpeed`. */
  pausePlayback(clockSpeed = 1): void {
    this.isPlaying = false;
    this.session.setClockSpeed(clockSpeed);
  }

  /** The sleeper gets up. Playback runs on until the health store has the night. */
  handleNightEnd(): void {
    if (!this.plan || this.hasNightEnded) return;
    this.loadPlan(truncatePlan(this.plan, this.session.phone.clock.now()));
    this.hasNightEnded = true;
    this.resumePlayback();
  }

  /** Call after each step of the clock. */
  updateClockSpeed(): void {
    const phase = this.getPhase();
    if (!this.isPlaying || phase === 'idle' || phase === 'paused') return;
    this.session.setClockSpeed(PLAYBACK_SPEEDS[phase]);
  }

  /** Call after Health access changes: the watch needs it to read heart rate. */
  updateWatchSignals(): void {
    const { clock, health, watch } = this.session.phone;
    const night = this.plan?.signalSource ? generateNight(this.plan.signalSource) : null;
    const heartRate = night && !health.isAccessDenied ? night.heartRate : [];
    const signals = {
      heartRate: heartRate.filter(({ at }) => at >= clock.now()),
      motion: (night?.motion ?? []).filter(({ at }) => at >= clock.now()),
    };
    watch.app.setSignals(signals, WATCH_DELIVERY_INTERVAL_SEC);
  }

  /** A plan is finished when it has no delivery left. */
  private setPlan(plan: PlaybackPlan | null): void {
    this.cancelDeliveryTimer?.();
    const [delivery, ...deliveries] = plan?.deliveries ?? [];
    if (!plan || !delivery) {
      this.plan = null;
      if (this.isPlaying) this.pausePlayback();
      return;
    }
    this.plan = plan;
    this.cancelDeliveryTimer = this.session.phone.clock.scheduleAt(delivery.at, () => {
      this.setPlan({ ...plan, deliveries });
      this.healthJournal.addEntry({ samples: delivery.samples });
    });
  }
}

function isAlarmRinging({ alarms, audio, watch }: SimulatedPhone): boolean {
  return alarms.isRinging() || audio.isAlarmTonePlaying || watch.app.alarm.phase === 'ringing';
}

import type { Alarm } from '../../domain/alarm/alarm';
import type { RingReason } from '../../domain/alarm/alarm-firing';
import type { Ring } from '../../domain/alarm/alarm-state';
import { IMMEDIATE_ALARM_DELAY_MS } from '../../domain/alarm/system-alarm';
import { SECOND_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';
import type { ServiceContext } from '../service-context';

/** A system alarm can fail silently. The app plays its tone if none has alerted by then. */
export const SYSTEM_ALERT_TIMEOUT_MS = 30 * SECOND_MS;

export type AlarmRingerDependencies = Pick<
  ServiceContext,
  'audioPlayer' | 'clock' | 'errorReporter' | 'lifecycle' | 'watchSession'
>;

/** Drives the outputs that JavaScript controls: the app's tone and the watch's haptic. */
export class AlarmRinger {
  private isTonePlaying = false;
  private alertedRingAt: Timestamp | null = null;

  constructor(private readonly dependencies: AlarmRingerDependencies) {}

  /** Returns `null` when the watch cannot be reached, which leaves the phone's backup in place. */
  async ringWatch(reason: RingReason): Promise<Ring | null> {
    const { clock, watchSession } = this.dependencies;
    const at = clock.now();
    const result = await watchSession.sendHaptic();
    return result.isOk() ? { at, source: 'watch', reason, isInApp: false } : null;
  }

  /** A phone ring that the app cannot play is returned for the plan to make it a system alarm. */
  async ringEarly(alarm: Alarm, reason: RingReason): Promise<Ring | null> {
    const { clock, lifecycle } = this.dependencies;
    if (alarm.hapticOnly) return this.ringWatch(reason);
    if (lifecycle.isForeground()) await this.setTonePlaying(true);
    const isInApp = this.isTonePlaying;
    const at = clock.now() + (isInApp ? 0 : IMMEDIATE_ALARM_DELAY_MS);
    return { at, source: 'phone', reason, isInApp };
  }

  /** Plays the tone for a phone ring, unless a system alarm has sounded for it or is about to. */
  async updateTone(
    ring: Ring | null,
    { hasSystemAlarm, isSystemAlerting }: { hasSystemAlarm: boolean; isSystemAlerting: boolean },
  ): Promise<void> {
    if (ring && isSystemAlerting) this.alertedRingAt = ring.at;
    const needsSound = ring?.source === 'phone' && ring.at !== this.alertedRingAt;
    const isAlertExpected =
      needsSound &&
      hasSystemAlarm &&
      !ring.isInApp &&
      !this.isTonePlaying &&
      this.dependencies.clock.now() < ring.at + SYSTEM_ALERT_TIMEOUT_MS;
    await this.setTonePlaying(needsSound && !isAlertExpected);
  }

  private async setTonePlaying(shouldPlay: boolean): Promise<void> {
    const { audioPlayer, errorReporter } = this.dependencies;
    if (shouldPlay === this.isTonePlaying) return;
    const result = await (shouldPlay ? audioPlayer.startAlarmTone() : audioPlayer.stopAlarmTone());
    if (result.isOk()) this.isTonePlaying = shouldPlay;
    else errorReporter.reportError('alarm_tone_failed', result.error);
  }
}

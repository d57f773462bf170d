import { isSubscribed } from '../../../src/domain/subscription/entitlement';
import { PLAYBACK_SPEEDS } from '../night/night-player';
import type { SimulatorState } from '../simulator-state';

/** Says what the playback button will do, or what the playback is doing. */
export function describePlayback(state: SimulatorState): string {
  switch (state.playbackPhase) {
    case 'sleeping':
      return `Playing at ${PLAYBACK_SPEEDS.sleeping}×. ${describeNight(state)}`;
    case 'ramping':
      return `Slowed to ${PLAYBACK_SPEEDS.ramping}× while the room changes, one small step at a time.`;
    case 'ringing':
      return 'The alarm is ringing. Stop it on the phone or the watch to see the night’s summary.';
    case 'syncing':
      return 'The night has ended. As on a real watch, its stages reach Health a few minutes later.';
    case 'paused':
      return state.clockSpeed === 0
        ? 'Paused, with the clock held.'
        : `Paused. The night goes on at ${state.clockSpeed}×.`;
    case 'idle':
      return describeIdlePlayback(state);
  }
}

function describeNight({ night, plan, screen, world }: SimulatorState): string {
  if (night?.isAway) return 'Away tonight is on, so the app leaves the room alone.';
  if (night && !isSubscribed(night.entitlement))
    return 'No recipe runs without a subscription. Set one under Store for the next night.';
  if (screen !== 'app') return 'The app is not on screen, so only a home hub can change the room.';
  if (world.isHealthDenied) return 'Health access is denied, so no stage or heart rate arrives.';
  if (!plan?.signalSource) return 'Each sample of the file reaches Health as it ends.';
  if (world.isWatchDead) return 'The watch is dead, so no signals arrive.';
  return 'The watch sends heart rate and motion, and the app estimates the stage.';
}

function describeIdlePlayback({ isSetUp, night, screen }: SimulatorState): string {
  if (!isSetUp)
    return 'Skips onboarding, maps the devices, starts a trial, and adds the starter recipes and an alarm.';
  if (night && screen !== 'app')
    return 'The app is not on screen. Open it, and it catches up with the night.';
  if (night)
    return 'A night is running without a sleeper. Play one, inject a stage, or end the night in the app.';
  return 'Plays a generated night in a minute or two, and stops at the alarm.';
}

export function describeWatch(state: SimulatorState): string {
  if (state.world.isWatchDead) return 'Battery empty';
  if (state.watchAlarmPhase === 'ringing') return 'Ringing';
  if (state.watchAlarmPhase === 'snoozed') return 'Snoozed';
  if (state.isWatchWaitingForPhone) return 'Open Sleep Home on iPhone';
  return state.night ? 'Tracking the night' : 'Connected';
}

import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import type { AudioSession, NowPlaying } from './audio-session';
import type { AudioEvent } from '../../platform/audio-player';
import type { Unsubscribe } from '../../platform/platform-result';

/** The library enables these by default, and an endless loop has no position or track list. */
const UNUSED_CONTROLS = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
] as const;

export const iosAudioSession: AudioSession = { setActive, setNowPlaying, subscribe };

function setActive(isActive: boolean): Promise<void> {
  if (isActive) {
    // `playback` ignores the silent switch and the screen lock. A mixable session would get no
    // lock-screen controls.
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
  }
  return AudioManager.setAudioSessionActivity(isActive);
}

async function setNowPlaying(nowPlaying: NowPlaying | null): Promise<void> {
  if (!nowPlaying) return PlaybackNotificationManager.hide();
  await PlaybackNotificationManager.show({
    title: nowPlaying.title,
    artist: 'Sleep Home',
    state: nowPlaying.isPlaying ? 'playing' : 'paused',
    // The library's iOS code ignores `state` and forwards only the playback rate.
    speed: nowPlaying.isPlaying ? 1 : 0,
  });
  for (const control of UNUSED_CONTROLS) {
    await PlaybackNotificationManager.enableControl(control, false);
  }
}

function subscribe(listener: (event: AudioEvent) => void): Unsubscribe {
  // Without this the library sends no interruption events and restarts its engine by itself.
  AudioManager.observeAudioInterruptions(true);
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) =>
      listener(
        type === 'began'
          ? { type: 'interruption_began' }
          : { type: 'interruption_ended', shouldResume },
      ),
    ),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener({ type: 'output_disconnected' });
    }),
    PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () =>
      listener({ type: 'remote_play' }),
    ),
    PlaybackNotificationManager.addEventListener('playbackNotificationPause', () =>
      listener({ type: 'remote_pause' }),
    ),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
}

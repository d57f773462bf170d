import { createNanoEvents } from 'nanoevents';

import { iosAudioSession } from './ios-audio-session';

const mockNativeEvents = createNanoEvents();

jest.mock('react-native-audio-api', () => {
  const addListener = (name, listener) => ({ remove: mockNativeEvents.on(name, listener) });
  return {
    AudioManager: {
      observeAudioInterruptions: () => undefined,
      addSystemEventListener: addListener,
    },
    PlaybackNotificationManager: { addEventListener: addListener },
  };
});

it.each([
  ['interruption', { type: 'began', shouldResume: false }, [{ type: 'interruption_began' }]],
  [
    'interruption',
    { type: 'ended', shouldResume: true },
    [{ type: 'interruption_ended', shouldResume: true }],
  ],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, [{ type: 'output_disconnected' }]],
  ['routeChange', { reason: 'NewDeviceAvailable' }, []],
  ['routeChange', { reason: 'CategoryChange' }, []],
  ['playbackNotificationPlay', {}, [{ type: 'remote_play' }]],
  ['playbackNotificationPause', {}, [{ type: 'remote_pause' }]],
])('translates %s %j to %j', (name, payload, expectedEvents) => {
  const events = [];
  const unsubscribe = iosAudioSession.subscribe((event) => events.push(event));

  mockNativeEvents.emit(name, payload);
  unsubscribe();

  expect(events).toEqual(expectedEvents);
});

import { createNanoEvents } from 'nanoevents';
import { err } from 'neverthrow';

import { WebAudioPlayer } from './web-audio-player';
import { FakeAudioContext } from '../../../dev/fakes/fake-audio-context';

const RAIN = { sound: 'rain', volume: 1, stopAt: null };

function createPlayer() {
  const context = new FakeAudioContext();
  const events = createNanoEvents();
  const session = {
    isActive: false,
    nowPlaying: null,
    setActive: async (isActive) => (session.isActive = isActive),
    setNowPlaying: async (nowPlaying) => (session.nowPlaying = nowPlaying),
    subscribe: (listener) => events.on('event', listener),
  };
  const player = new WebAudioPlayer({
    clock: { now: () => 0 },
    session,
    createOutput: () => ({ context, decodeFile: (name) => context.decodeFile(name) }),
  });
  return { context, events, player, session };
}

async function runWithTimers(operation) {
  await jest.runAllTimersAsync();
  return operation;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts the session, the context and the lock-screen controls for a loop', async () => {
  const { context, player, session } = createPlayer();

  await player.playLoop(RAIN);

  expect(context.isRunning).toBe(true);
  expect(session).toMatchObject({ isActive: true, nowPlaying: { title: 'Rain', isPlaying: true } });
});

it('keeps only the playing loop in memory after a crossfade', async () => {
  const { context, player } = createPlayer();
  await player.playLoop(RAIN);

  await runWithTimers(player.playLoop({ ...RAIN, sound: 'ocean' }));

  expect(context.listHeldFiles()).toEqual(['ocean']);
});

it('does not restart the loop when only its timer changes', async () => {
  const { context, player } = createPlayer();
  await player.playLoop(RAIN);

  await player.playLoop({ ...RAIN, stopAt: 900_000 });

  expect(context.listHeldFiles()).toEqual(['rain']);
});

it('suspends the context and keeps the lock-screen controls on pause', async () => {
  const { context, player, session } = createPlayer();
  await player.playLoop(RAIN);

  await runWithTimers(player.pauseLoop());

  expect(context.isRunning).toBe(false);
  expect(session).toMatchObject({
    isActive: true,
    nowPlaying: { title: 'Rain', isPlaying: false },
  });
});

it('releases everything when it is stopped while a loop is still decoding', async () => {
  const { context, player, session } = createPlayer();

  await runWithTimers(Promise.all([player.playLoop(RAIN), player.stopLoop()]));

  expect(context.listHeldFiles()).toEqual([]);
  expect(context.isRunning).toBe(false);
  expect(session).toMatchObject({ isActive: false, nowPlaying: null });
});

it('keeps the alarm tone playing when the loop stops', async () => {
  const { context, player, session } = createPlayer();
  await player.playLoop(RAIN);
  await player.startAlarmTone();

  await runWithTimers(player.stopLoop());

  expect(context.listHeldFiles()).toEqual(['alarm']);
  expect(context.isRunning).toBe(true);
  expect(session.isActive).toBe(true);
});

it('releases the session when the alarm tone stops', async () => {
  const { player, session } = createPlayer();
  await player.startAlarmTone();

  await runWithTimers(player.stopAlarmTone());

  expect(session.isActive).toBe(false);
});

it('resumes the alarm tone after an interruption', async () => {
  const { context, events, player } = createPlayer();
  await player.startAlarmTone();
  context.isRunning = false;

  await runWithTimers(events.emit('event', { type: 'interruption_ended', shouldResume: false }));

  expect(context.isRunning).toBe(true);
});

it('returns an error when the system refuses the session', async () => {
  const { player, session } = createPlayer();
  session.setActive = () => Promise.reject(new Error('Insufficient priority.'));

  expect(await player.playLoop(RAIN)).toEqual(err({ code: 'failed' }));
});

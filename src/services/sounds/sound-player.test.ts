import { launchSoundPlayer, startTimedRain } from '../../../dev/testing/sound-fixtures';
import { createTestPhone, parseTime } from '../../../dev/testing/test-phone';

describe('playback', () => {
  it('is loading until the output has started', async () => {
    const player = await launchSoundPlayer(await createTestPhone());

    const playing = player.playSound('ocean');

    expect(player.store.getState().status).toBe('loading');
    await playing;
    expect(player.store.getState().status).toBe('playing');
  });

  it('plays the last of several quick choices', async () => {
    const { phone, player } = await startTimedRain();

    await Promise.all([player.playSound('fan'), player.playSound('forest')]);

    expect(phone.audio.getPlayingLoop()?.sound).toBe('forest');
  });

  it('stays paused when Pause is tapped while a sound loads', async () => {
    const { phone, player } = await startTimedRain();

    await Promise.all([player.playSound('fan'), player.pauseSound()]);

    expect(player.store.getState().status).toBe('paused');
    expect(phone.audio.isPlaying()).toBe(false);
  });

  it.each([
    [0.25, 0.25],
    [1.5, 1],
    [-1, 0],
  ])('plays the requested volume %d at %d', async (volume, expectedVolume) => {
    const { phone, player } = await startTimedRain();

    await player.setVolume(volume);

    expect(phone.audio.getPlayingLoop()?.volume).toBe(expectedVolume);
  });

  it('reports a sound that cannot play, and silences the previous one', async () => {
    const { phone, player } = await startTimedRain();
    phone.audio.isFailing = true;

    await player.playSound('fan');

    expect(player.store.getState().status).toBe('failed');
    expect(phone.audio.isPlaying()).toBe(false);
    expect(phone.errorReporter.reportedCodes).toEqual(['sound_play_failed']);
  });

  it('plays when the choice cannot be saved', async () => {
    const { phone, player } = await startTimedRain();
    phone.storage.isDiskFull = true;

    await player.playSound('fan');

    expect(phone.audio.getPlayingLoop()?.sound).toBe('fan');
    expect(phone.errorReporter.reportedCodes).toEqual(['sound_save_failed']);
  });
});

describe('sleep timer', () => {
  it.each([
    ['23:14:00', 1],
    ['23:14:15', 0.75],
    ['23:14:30', 0.5],
    ['23:15:00', 0],
  ])('at %s leaves a gain of %d', async (time, expectedGain) => {
    const { phone } = await startTimedRain();

    await phone.clock.advanceTo(parseTime(time));

    expect(phone.audio.getFadeGain()).toBe(expectedGain);
  });

  it('stops playback at its deadline on a locked phone', async () => {
    const { phone, player } = await startTimedRain();
    await phone.lockPhone();

    await phone.clock.advanceTo(parseTime('23:15'));

    expect(player.store.getState().status).toBe('stopped');
    expect(phone.audio.playback).toBeNull();
  });

  it('keeps its deadline when the sound changes', async () => {
    const { phone, player } = await startTimedRain();
    await phone.clock.advanceTo(parseTime('23:05'));

    await player.playSound('ocean');

    expect(phone.audio.getPlayingLoop()?.stopAt).toBe(parseTime('23:15'));
  });

  it('counts a new duration from the change', async () => {
    const { phone, player } = await startTimedRain();
    await phone.clock.advanceTo(parseTime('23:14:30'));

    await player.setTimer(30);

    expect(phone.audio.getPlayingLoop()?.stopAt).toBe(parseTime('23:44:30'));
  });

  it('starts again in full after a pause', async () => {
    const { phone, player } = await startTimedRain();
    await player.pauseSound();
    await phone.clock.advanceTo(parseTime('03:00'));

    await player.playSound();

    expect(phone.audio.getPlayingLoop()?.stopAt).toBe(parseTime('03:15'));
  });

  it('plays all night on a locked phone when it is switched off', async () => {
    const { phone, player } = await startTimedRain();
    await player.setTimer(null);
    await phone.lockPhone();

    await phone.clock.advanceTo(parseTime('06:00'));

    expect(phone.audio.getFadeGain()).toBe(1);
  });
});

describe('next launch', () => {
  it('restores the sound, the volume and the timer', async () => {
    const { phone, player } = await startTimedRain();
    await player.playSound('fireplace');
    await player.setVolume(0.3);
    await phone.clock.advanceBy(1000);

    const relaunchedPlayer = await launchSoundPlayer(phone);

    expect(relaunchedPlayer.store.getState().session).toMatchObject({
      sound: 'fireplace',
      volume: 0.3,
      timerMin: 15,
    });
  });

  it('does not start playing', async () => {
    const { phone } = await startTimedRain();

    await launchSoundPlayer(phone);

    expect(phone.audio.isPlaying()).toBe(false);
  });
});

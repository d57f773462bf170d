import { startTimedRain } from '../../../dev/testing/sound-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

async function simulateCall(phone, startTime, endTime) {
  await phone.clock.advanceTo(parseTime(startTime));
  await phone.audio.beginInterruption();
  await phone.clock.advanceTo(parseTime(endTime));
  await phone.audio.endInterruption();
}

describe.each(['unlocked', 'locked'])('a call while the phone is %s', (lockState) => {
  async function startRain() {
    const { phone, player } = await startTimedRain();
    if (lockState === 'locked') await phone.lockPhone();
    return { phone, player };
  }

  it('from 05:00 to 06:00 of a 15 min timer resumes', async () => {
    const { phone } = await startRain();

    await simulateCall(phone, '23:05', '23:06');

    expect(phone.audio.getPlayingLoop()?.sound).toBe('rain');
  });

  it('from 05:00 to 06:00 of a 15 min timer still stops at 15:00', async () => {
    const { phone, player } = await startRain();
    await simulateCall(phone, '23:05', '23:06');

    await phone.clock.advanceTo(parseTime('23:15'));

    expect(player.store.getState().status).toBe('stopped');
    expect(phone.audio.isPlaying()).toBe(false);
  });

  it('from 14:30 to 16:00 of a 15 min timer does not resume', async () => {
    const { phone, player } = await startRain();

    await simulateCall(phone, '23:14:30', '23:16');

    expect(player.store.getState().status).toBe('stopped');
    expect(phone.audio.playback).toBeNull();
  });

  it('that ends inside the fade resumes at the gain for that time', async () => {
    const { phone } = await startRain();

    await simulateCall(phone, '23:10', '23:14:45');

    expect(phone.audio.getFadeGain()).toBe(0.25);
  });
});

describe('interruption', () => {
  it('does not resume a sound that was paused before it', async () => {
    const { phone, player } = await startTimedRain();
    await player.pauseSound();

    await simulateCall(phone, '23:05', '23:06');

    expect(phone.audio.isPlaying()).toBe(false);
  });

  it('does not resume a sound that was stopped during it', async () => {
    const { phone, player } = await startTimedRain();
    await phone.audio.beginInterruption();
    await player.stopSound();

    await phone.audio.endInterruption();

    expect(phone.audio.isPlaying()).toBe(false);
  });

  it('pauses when iOS says that playback should not resume', async () => {
    const { phone, player } = await startTimedRain();
    await phone.audio.beginInterruption();

    await phone.audio.endInterruption({ shouldResume: false });

    expect(player.store.getState().status).toBe('paused');
  });
});

describe('headphones', () => {
  it('pause the sound when they disconnect', async () => {
    const { phone, player } = await startTimedRain();

    await phone.audio.disconnectHeadphones();

    expect(player.store.getState().status).toBe('paused');
    expect(phone.audio.isPlaying()).toBe(false);
  });

  it('keep the speaker silent when they disconnect during a call', async () => {
    const { phone } = await startTimedRain();
    await phone.audio.beginInterruption();
    await phone.audio.disconnectHeadphones();

    await phone.audio.endInterruption();

    expect(phone.audio.isPlaying()).toBe(false);
  });
});

describe('lock screen', () => {
  it('pauses the sound and keeps its controls', async () => {
    const { phone } = await startTimedRain();
    await phone.lockPhone();

    await phone.audio.pressLockScreenButton('pause');

    expect(phone.audio.isPlaying()).toBe(false);
    expect(phone.audio.playback?.sound).toBe('rain');
  });

  it('plays a paused sound', async () => {
    const { phone, player } = await startTimedRain();
    await player.pauseSound();
    await phone.lockPhone();

    await phone.audio.pressLockScreenButton('play');

    expect(phone.audio.getPlayingLoop()?.sound).toBe('rain');
  });
});

import { createTimeZone } from '../../../dev/fakes/time-zone';
import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { createTestApp } from '../../../dev/testing/test-app';
import { parseTime } from '../../../dev/testing/test-phone';
import { nightsTable } from '../../database/schema/nights';

const LAMP = { id: 'lamp', serviceType: 'lightbulb', power: true, brightness: 100 };
const DIM_IN_DEEP_SLEEP = {
  name: 'Dim',
  triggerStage: 'deep',
  transitionSec: 0,
  actions: [{ deviceId: 'lamp', attribute: 'brightness', value: 5 }],
};

function createApp(options = {}) {
  return createTestApp({ devices: [LAMP], recipes: [DIM_IN_DEEP_SLEEP], ...options });
}

async function createAppDuringNight(options) {
  const app = await createApp(options);
  await app.services.nightController.startNight();
  return app;
}

async function enterDeepSleep({ phone }) {
  phone.health.addSamples([createSleepSample('deep', '00:50', '01:00')], parseTime('01:00'));
  await phone.clock.advanceTo(parseTime('01:01'));
}

const getBrightness = ({ phone }) => phone.home.getDevice('lamp').state.brightness;
const getActiveNight = (app) => app.services.nightController.store.getState().night;
const listNights = (app) =>
  app.readDatabase((transaction) => transaction.select().from(nightsTable));

describe('Start night', () => {
  it('runs a recipe from a health sample', async () => {
    const app = await createAppDuringNight();

    await enterDeepSleep(app);

    expect(getBrightness(app)).toBe(5);
  });

  it('starts one night on a double tap', async () => {
    const app = await createApp();
    const { nightController } = app.services;

    await Promise.all([nightController.startNight(), nightController.startNight()]);

    expect(await listNights(app)).toHaveLength(1);
  });

  it('starts no night when the disk is full', async () => {
    const app = await createApp();
    app.phone.storage.isDiskFull = true;

    await expect(app.services.nightController.startNight()).rejects.toThrow('disk is full');

    expect(getActiveNight(app)).toBeNull();
  });

  it('holds the entitlement for the whole night', async () => {
    const app = await createAppDuringNight({ entitlementExpiresAt: parseTime('23:00') });

    await enterDeepSleep(app);

    expect(getBrightness(app)).toBe(5);
  });

  it('runs no recipe after a lapse', async () => {
    const app = await createAppDuringNight({ entitlement: 'expired' });

    await enterDeepSleep(app);

    expect(app.phone.home.writes).toEqual([]);
  });
});

describe('Away tonight', () => {
  it('leaves the home alone in another time zone', async () => {
    const app = await createApp();
    app.phone.setTimeZone(createTimeZone('America/Denver'));
    await app.services.nightController.startNight();

    await enterDeepSleep(app);

    expect(app.phone.home.writes).toEqual([]);
  });

  it('can be switched off in another time zone', async () => {
    const app = await createApp();
    app.phone.setTimeZone(createTimeZone('America/Denver'));
    app.services.awaySwitch.setAway(false);
    await app.services.nightController.startNight();

    await enterDeepSleep(app);

    expect(getBrightness(app)).toBe(5);
  });

  it('holds for one night', async () => {
    const app = await createApp();
    app.services.awaySwitch.setAway(true);
    await app.services.nightController.startNight();

    await app.services.nightController.endNight({ skipAlarm: false });

    expect(app.services.awaySwitch.isAway()).toBe(false);
  });
});

describe('after a restart', () => {
  it('continues the active night', async () => {
    const app = await createAppDuringNight();
    await app.launchApp();

    await enterDeepSleep(app);

    expect(getBrightness(app)).toBe(5);
  });

  it('ends a night at the 14:00 that has passed', async () => {
    const app = await createAppDuringNight();
    app.phone.terminateApp();
    await app.phone.clock.advanceTo(parseTime('16:00'));

    await app.launchApp();

    expect(await listNights(app)).toMatchObject([
      { state: 'processing', endAt: parseTime('14:00') },
    ]);
  });

  it('ends the night at the time of a Stop on the system alarm', async () => {
    const app = await createAppDuringNight({ alarm: {} });
    app.phone.terminateApp();
    await app.phone.clock.advanceTo(parseTime('07:01'));
    app.phone.alarms.stopRinging();
    await app.phone.clock.advanceTo(parseTime('09:00'));

    await app.launchApp();

    expect(await listNights(app)).toMatchObject([{ endAt: parseTime('07:01') }]);
  });
});

describe('End night', () => {
  it('happens by itself at 14:00', async () => {
    const app = await createAppDuringNight();

    await app.phone.clock.advanceTo(parseTime('14:00'));

    expect(app.services.nightController.store.getState().endedNight.reason).toBe('automatic');
  });

  it('happens in the next foreground when the disk was full at 14:00', async () => {
    const app = await createAppDuringNight();
    app.phone.storage.isDiskFull = true;
    await app.phone.clock.advanceTo(parseTime('15:00'));
    await app.phone.lockPhone();
    app.phone.storage.isDiskFull = false;

    await app.openApp();

    expect(await listNights(app)).toMatchObject([{ endAt: parseTime('14:00') }]);
  });

  it('stops the sound', async () => {
    const app = await createAppDuringNight();
    await app.services.soundPlayer.playSound('rain');

    await app.services.nightController.endNight({ skipAlarm: false });

    expect(app.phone.audio.isPlaying()).toBe(false);
  });
});

it('stops the sound when the alarm rings', async () => {
  const app = await createAppDuringNight({ alarm: {} });
  await app.services.soundPlayer.setTimer(null);
  await app.services.soundPlayer.playSound('rain');

  await app.phone.clock.advanceTo(parseTime('07:00'));

  expect(app.phone.audio.getPlayingLoop()).toBeNull();
});

describe('from the watch', () => {
  it('starts a night, which the watch then shows', async () => {
    const { phone } = await createApp();

    phone.watch.app.startNight();
    await phone.clock.advanceBy(0);

    expect(phone.watch.app.context.night).toMatchObject({ startAt: parseTime('22:00') });
  });

  it('ends the night at the time of the tap, although the phone was locked', async () => {
    const app = await createAppDuringNight();
    await app.phone.lockPhone();
    await app.phone.clock.advanceTo(parseTime('06:00'));
    app.phone.watch.app.endNight({ skipAlarm: false });
    await app.phone.clock.advanceTo(parseTime('08:00'));

    await app.openApp();

    expect(await listNights(app)).toMatchObject([{ endAt: parseTime('06:00') }]);
  });

  it.each([
    ['End night', 'lockPhone', (watchApp) => watchApp.endNight({ skipAlarm: false })],
    ['Stop', 'lockPhone', (watchApp) => watchApp.stopAlarm()],
    ['Stop', 'terminateApp', (watchApp) => watchApp.stopAlarm()],
  ])('prefers %s to the automatic end when %s lasts past 14:00', async (_, fault, tapButton) => {
    const app = await createAppDuringNight({ alarm: { hapticOnly: true } });
    const { clock, health, watch } = app.phone;
    health.addSamples(
      [createSleepSample('core', '23:10', '02:30'), createSleepSample('core', '04:40', '06:50')],
      parseTime('07:10'),
    );
    watch.app.openApp();
    await app.phone[fault]();
    await clock.advanceTo(parseTime('07:01'));
    tapButton(watch.app);
    await clock.advanceTo(parseTime('16:00'));

    await app.openApp();

    expect(await listNights(app)).toMatchObject([
      { state: 'complete', endAt: parseTime('07:01'), asleepMin: 330 },
    ]);
  });

  it('ignores an End that was sent before this night started', async () => {
    const app = await createAppDuringNight();
    const command = { type: 'command', command: 'endNight', dismissedTargetAt: null };

    app.phone.watch.receiveJson(
      JSON.stringify({ version: 1, id: 'late', sentAt: parseTime('21:00'), ...command }),
    );
    await app.phone.clock.waitForIdle();

    expect(getActiveNight(app)).not.toBeNull();
  });
});

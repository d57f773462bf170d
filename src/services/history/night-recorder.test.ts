import { readLastNight } from './history-queries';
import { HistoryTestApp } from '../../../dev/testing/history-test-app';
import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';
import { insertActionLog, listActionLog } from '../../database/repositories/action-log-repository';
import { listSleepSamples } from '../../database/repositories/sleep-sample-repository';

const NIGHT_SAMPLE = createSleepSample('core', '23:30', '06:30');
const LONDON = { id: 'Europe/London', getUtcOffsetMin: () => 0 };

let app;

beforeEach(async () => {
  app = await HistoryTestApp.launch();
});

function logAction(nightId) {
  const at = app.phone.clock.now();
  const entry = {
    id: `action-${nightId}`,
    nightId,
    recipeId: 'recipe',
    recipeName: 'Dim',
    deviceId: 'lamp',
    deviceName: 'Lamp',
    deviceRole: 'light',
    attribute: 'brightness',
    at,
    endAt: at,
    result: 'ok',
  };
  return app.services.database.write((transaction) => insertActionLog(transaction, [entry]));
}

describe('starting a night', () => {
  it('starts one night on a double tap', async () => {
    const [firstId, secondId] = await Promise.all([app.startNight(), app.startNight()]);

    expect(secondId).toBe(firstId);
  });

  it('finds the active night after a restart', async () => {
    const night = await app.services.nightRecorder.startNight({
      entitlement: 'trial',
      isAway: true,
    });

    await app.relaunch();

    expect(await app.services.nightRecorder.findActiveNight()).toEqual(night);
  });

  it('makes no second night from samples that arrive while it is active', async () => {
    await app.startNight();
    await app.advanceTo('06:45');

    await app.deliverSamples([NIGHT_SAMPLE]);

    expect(await app.listNights()).toEqual([]);
  });
});

describe('ending a night', () => {
  it('completes at once when its samples have arrived', async () => {
    await app.startNight();
    await app.advanceTo('06:45');
    await app.deliverSamples([NIGHT_SAMPLE]);

    await app.endNight();

    expect(await app.listNights()).toMatchObject([{ state: 'complete', inBedMin: 525 }]);
  });

  it('is processing until its samples arrive, and then complete', async () => {
    const id = await app.trackNight('23:00', '07:00');
    await app.advanceTo('07:50');
    const nightsBeforeSamples = await app.listNights();

    await app.deliverSamples([NIGHT_SAMPLE]);

    expect(nightsBeforeSamples).toMatchObject([{ id, state: 'processing' }]);
    expect(await app.listNights()).toMatchObject([{ id, state: 'complete', asleepMin: 420 }]);
  });

  it.each([
    ['12:59', 'processing'],
    ['13:00', 'incomplete'],
  ])('waits 6 h for samples: at %s it is %s', async (time, state) => {
    await app.trackNight('23:00', '07:00');

    await app.advanceTo(time);

    expect(await app.listNights()).toMatchObject([{ state, score: null }]);
  });

  it('keeps the processing deadline across a restart', async () => {
    await app.trackNight('23:00', '07:00');
    await app.relaunch();

    await app.advanceTo('13:00');

    expect(await app.listNights()).toMatchObject([{ state: 'incomplete' }]);
  });

  it('completes the same row when samples arrive after the deadline', async () => {
    const id = await app.trackNight('23:00', '07:00');
    await app.advanceTo('17:00');

    await app.deliverSamples([NIGHT_SAMPLE]);

    expect(await app.listNights()).toMatchObject([{ id, state: 'complete' }]);
  });

  it('is incomplete at once when it lasted under 60 min', async () => {
    await app.trackNight('23:00', '23:59');

    expect(await app.listNights()).toMatchObject([{ state: 'incomplete' }]);
  });

  it('stays processing while the store is locked, and completes after the unlock', async () => {
    await app.startNight();
    app.phone.lock.setLocked(true);
    app.phone.appProcess.setState('background');
    app.phone.health.addSamples([NIGHT_SAMPLE], parseTime('06:40'));
    await app.advanceTo('14:00');
    await app.endNight('automatic');
    await app.advanceTo('21:00', 1);
    const nightsWhileLocked = await app.listNights();

    await app.phone.unlockPhone();

    expect(nightsWhileLocked).toMatchObject([{ state: 'processing' }]);
    expect(await app.listNights()).toMatchObject([{ state: 'complete', asleepMin: 420 }]);
  });

  it('is not finalized from earlier samples while queries fail', async () => {
    await app.startNight();
    await app.advanceTo('07:00');
    await app.deliverSamples([createSleepSample('core', '23:00', '23:30')]);
    app.phone.health.failureCode = 'failed';

    await app.endNight();
    await app.advanceTo('17:00');

    expect(await app.listNights()).toMatchObject([{ state: 'processing' }]);
  });

  it('counts both parts of a night with a long interruption', async () => {
    await app.trackNight('23:00', '08:15');

    await app.deliverSamples([
      createSleepSample('core', '23:10', '02:30'),
      createSleepSample('core', '04:40', '08:10'),
    ]);

    expect(await app.listNights()).toMatchObject([{ state: 'complete', asleepMin: 410 }]);
  });

  it('records sleep during the day as one complete night', async () => {
    await app.trackNight('08:15', '15:35');

    await app.deliverSamples([createSleepSample('core', '08:30', '15:30')]);

    expect(await app.listNights()).toMatchObject([
      { state: 'complete', asleepMin: 420, inBedMin: 440 },
    ]);
  });

  it.each([
    ['user', 0],
    ['automatic', -300],
  ])('after travel, stores an end by %s with the offset %i', async (reason, endUtcOffsetMin) => {
    await app.startNight();
    await app.advanceTo('14:00');
    app.phone.clock.timeZone = LONDON;

    await app.endNight(reason);
    await app.deliverSamples([NIGHT_SAMPLE]);

    expect(await app.listNights()).toMatchObject([{ startUtcOffsetMin: -300, endUtcOffsetMin }]);
  });
});

describe('a second Start', () => {
  it('gives one night with the id of the later Start', async () => {
    await app.trackNight('23:00', '03:00');
    const id = await app.trackNight('03:05', '07:00');

    await app.deliverSamples([NIGHT_SAMPLE]);

    expect(await app.listNights()).toMatchObject([
      { id, state: 'complete', asleepMin: 420, inBedMin: 480 },
    ]);
  });

  it('keeps the device log of both parts', async () => {
    await logAction(await app.trackNight('23:00', '03:00'));
    const id = await app.trackNight('03:05', '07:00');
    await logAction(id);

    await app.deliverSamples([NIGHT_SAMPLE]);

    const log = await app.services.database.read((transaction) =>
      listActionLog(transaction, id, parseTime('07:00')),
    );
    expect(log).toHaveLength(2);
  });

  it('joins a short second part to a night that is already complete', async () => {
    await app.trackNight('23:00', '06:30');
    await app.deliverSamples([NIGHT_SAMPLE]);
    await app.startNight();
    await app.advanceTo('07:10');
    await app.deliverSamples([createSleepSample('rem', '06:40', '07:10')]);

    await app.endNight();

    expect(await app.listNights()).toMatchObject([{ state: 'complete', asleepMin: 450 }]);
  });

  it('does not hide last night when it was an accident', async () => {
    const id = await app.trackNight('23:00', '07:00');
    await app.deliverSamples([NIGHT_SAMPLE]);

    await app.trackNight('07:30', '07:31');

    expect(await app.services.database.read(readLastNight)).toMatchObject({
      id,
      state: 'complete',
      inBedMin: 480,
    });
  });
});

describe('deleting a night', () => {
  async function deleteRecordedNight() {
    const id = await app.trackNight('23:00', '07:00');
    await app.deliverSamples([NIGHT_SAMPLE]);
    await app.services.nightRecorder.deleteNight(id);
  }

  it('stays deleted after a late sample', async () => {
    await deleteRecordedNight();

    await app.deliverSamples([
      createSleepSample('asleepUnspecified', '21:00', '06:50', { source: 'other' }),
    ]);

    expect(await app.listNights()).toEqual([]);
  });

  it('stays deleted after an import', async () => {
    await deleteRecordedNight();

    await app.services.historyImporter.importHistory();

    expect(await app.listNights()).toEqual([]);
  });

  it('removes the copies of its samples', async () => {
    await deleteRecordedNight();

    const samples = await app.services.database.read((transaction) =>
      listSleepSamples(transaction, NIGHT_SAMPLE),
    );

    expect(samples).toEqual([]);
  });

  it('stays deleted when it was still processing', async () => {
    await app.services.nightRecorder.deleteNight(await app.trackNight('23:00', '07:00'));

    await app.deliverSamples([NIGHT_SAMPLE]);

    expect(await app.listNights()).toEqual([]);
  });

  it('still records the real night around a deleted accidental Start', async () => {
    await app.services.nightRecorder.deleteNight(await app.trackNight('03:00', '03:01'));
    await app.advanceTo('07:00');

    await app.deliverSamples([NIGHT_SAMPLE]);

    expect(await app.listNights()).toMatchObject([{ asleepMin: 420 }]);
  });

  it('still records the night that begins soon after a deleted nap', async () => {
    await app.advanceTo('22:45');
    await app.deliverSamples([createSleepSample('core', '22:00', '22:30')]);
    await app.services.nightRecorder.deleteNight((await app.listNights())[0].id);
    await app.advanceTo('07:00');

    await app.deliverSamples([NIGHT_SAMPLE]);

    expect(await app.listNights()).toMatchObject([{ asleepMin: 420 }]);
  });
});

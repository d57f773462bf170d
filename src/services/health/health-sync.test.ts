import { HistoryTestApp } from '../../../dev/testing/history-test-app';
import { createBiometricSample, createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const NIGHT_SAMPLES = [
  createSleepSample('core', '23:00', '02:00'),
  createSleepSample('deep', '02:00', '04:00'),
  createSleepSample('rem', '04:00', '06:00'),
];

async function launchUntilMorning(firstLaunchTime = '22:00') {
  const app = await HistoryTestApp.launch({ startAt: parseTime(firstLaunchTime) });
  await app.advanceTo('07:00');
  return app;
}

function collectEvents(app, eventName) {
  const payloads = [];
  app.services.healthSync.events.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

describe('the first launch', () => {
  it('records the whole of a sleep that ends after it', async () => {
    const app = await launchUntilMorning('05:00');

    await app.deliverSamples(NIGHT_SAMPLES);

    expect(await app.listNights()).toMatchObject([{ isStarted: false, asleepMin: 420 }]);
  });

  it('records no sleep that ended before it', async () => {
    const app = await launchUntilMorning('06:30');

    await app.deliverSamples(NIGHT_SAMPLES);

    expect(await app.listNights()).toEqual([]);
  });

  it('reads only the last two days of years of heart rate', async () => {
    const app = await launchUntilMorning('07:00');

    await app.deliverSamples(
      Array.from({ length: 1000 }, (_, index) =>
        createBiometricSample('heartRate', '03:00', 55, -index),
      ),
    );

    expect(app.phone.health.readSampleCount).toBe(2);
  });
});

describe('deliveries', () => {
  it('emits a delivery of several pages as one', async () => {
    const app = await launchUntilMorning();
    app.phone.health.pageSize = 2;
    const deliveries = collectEvents(app, 'sleepSamples');

    await app.deliverSamples(NIGHT_SAMPLES);

    expect(deliveries).toMatchObject([NIGHT_SAMPLES]);
  });

  it('emits only new heart rate, in time order', async () => {
    const app = await launchUntilMorning();
    await app.deliverSamples([createBiometricSample('heartRate', '06:00', 50)]);
    await app.relaunch();
    const deliveries = collectEvents(app, 'heartRate');

    await app.deliverSamples([
      createBiometricSample('heartRate', '06:55', 62),
      createBiometricSample('heartRate', '06:50', 58),
    ]);

    expect(deliveries).toMatchObject([[{ bpm: 58 }, { bpm: 62 }]]);
  });

  it('writes only the anchor for heart rate during a night', async () => {
    const app = await HistoryTestApp.launch();
    await app.startNight();
    await app.advanceTo('01:00');
    const writtenTables = [];
    app.services.database.events.on('change', (tableNames) => writtenTables.push(...tableNames));

    await app.deliverSamples([createBiometricSample('heartRate', '00:55', 52)]);

    expect(writtenTables).toEqual(['health_anchors']);
  });

  it('catches up on the nights that passed while the app was terminated', async () => {
    const app = await HistoryTestApp.launch();
    app.phone.terminateApp();
    await app.advanceTo('09:00', 39);
    await app.deliverSamples(
      Array.from({ length: 40 }, (_, dayOffset) =>
        createSleepSample('core', '23:00', '06:00', { dayOffset }),
      ),
    );

    await app.relaunch();

    expect(await app.listNights()).toHaveLength(40);
  });
});

describe('faults', () => {
  it.each([
    [
      'a failed query',
      (phone, isFaulty) => (phone.health.failureCode = isFaulty ? 'failed' : null),
    ],
    ['a full disk', (phone, isFaulty) => (phone.storage.isDiskFull = isFaulty)],
    ['a denial', (phone, isFaulty) => phone.health.setAccessDenied(isFaulty)],
  ])('reads the same changes again after %s', async (_name, setFault) => {
    const app = await launchUntilMorning();
    setFault(app.phone, true);
    await app.deliverSamples(NIGHT_SAMPLES);
    await app.relaunch();
    setFault(app.phone, false);

    await app.services.healthSync.syncNow();

    expect(await app.listNights()).toMatchObject([{ asleepMin: 420 }]);
  });

  it('emits a delivery that cannot be stored', async () => {
    const app = await launchUntilMorning();
    const deliveries = collectEvents(app, 'sleepSamples');
    app.phone.storage.isDiskFull = true;

    await app.deliverSamples(NIGHT_SAMPLES);

    expect(deliveries).toHaveLength(1);
  });

  it.each([
    ['failed', ['health_query_failed']],
    ['locked', []],
  ])('reports a query that ends with %s as %j', async (failureCode, expectedCodes) => {
    const app = await launchUntilMorning();
    app.phone.health.failureCode = failureCode;

    await app.services.healthSync.syncNow();

    expect(app.phone.errorReporter.reportedCodes).toEqual(expectedCodes);
  });

  it('keeps the stored nights after access is withdrawn', async () => {
    const app = await launchUntilMorning();
    await app.deliverSamples([...NIGHT_SAMPLES, createBiometricSample('heartRate', '01:00', 50)]);
    const expectedNights = await app.listNights();
    app.phone.health.setAccessDenied(true);

    await app.services.historyImporter.importHistory();

    expect(await app.listNights()).toEqual(expectedNights);
  });

  it('stores the night once wherever the app is terminated during a sync', async () => {
    for (let callCount = 0; callCount < 75; callCount += 3) {
      const app = await launchUntilMorning();
      app.phone.appProcess.terminateAfterCalls(callCount);
      await app.deliverSamples([...NIGHT_SAMPLES, createBiometricSample('heartRate', '01:00', 50)]);

      await app.relaunch();

      expect(await app.listNights()).toMatchObject([{ asleepMin: 420, avgHr: 50 }]);
    }
  });
});

describe('biometrics', () => {
  it('averages the samples that arrived before the stages', async () => {
    const app = await launchUntilMorning();
    await app.deliverSamples([
      createBiometricSample('heartRate', '01:00', 50),
      createBiometricSample('heartRate', '05:00', 56),
      createBiometricSample('hrv', '03:00', 48),
    ]);

    await app.deliverSamples(NIGHT_SAMPLES);

    expect(await app.listNights()).toMatchObject([{ avgHr: 53, hrv: 48, wristTemp: null }]);
  });

  it('adds a sample that arrives after the stages', async () => {
    const app = await launchUntilMorning();
    await app.deliverSamples(NIGHT_SAMPLES);

    await app.deliverSamples([createBiometricSample('wristTemperature', '06:00', 35.6)]);

    expect(await app.listNights()).toMatchObject([{ wristTemp: 35.6 }]);
  });

  it('removes a deleted sample from the average', async () => {
    const app = await launchUntilMorning();
    const [outlierId] = await app.deliverSamples([
      createBiometricSample('heartRate', '01:00', 190),
      createBiometricSample('heartRate', '05:00', 56),
      ...NIGHT_SAMPLES,
    ]);

    await app.deleteSamples([outlierId]);

    expect(await app.listNights()).toMatchObject([{ avgHr: 56 }]);
  });
});

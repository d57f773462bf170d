import { PersonalModelTrainer } from './personal-model-trainer';
import { StageEstimator } from './stage-estimator';
import { generateNight } from '../../../dev/generators/generate-night';
import { createNight } from '../../../dev/testing/sleep-fixtures';
import {
  convertToSparseNight,
  estimateNight,
  sliceReadings,
} from '../../../dev/testing/staging-fixtures';
import { createTestPhone, parseTime } from '../../../dev/testing/test-phone';
import { saveNight } from '../../database/repositories/night-repository';
import { listEstimateRuns } from '../../database/repositories/stage-estimate-repository';
import { insertWatchSignals } from '../../database/repositories/watch-signal-repository';
import { collapseRuns } from '../../domain/staging/estimate-stages';
import { createServiceContext } from '../service-context';

const night = { ...createNight({ state: 'active' }), automaticEndAt: parseTime('14:00') };
const readings = generateNight({ seed: 1, bedtimeAt: night.startAt, wakeAt: parseTime('01:00') });
const sparseReadings = { ...convertToSparseNight(readings), motion: [] };

async function launchEstimator(phone, { isLocked = false, activeNight = night } = {}) {
  const context = await createServiceContext(phone.launchProcess());
  phone.lock.setLocked(isLocked);
  await context.database.write((transaction) => saveNight(transaction, createNight()));
  const estimator = new StageEstimator({
    ...context,
    personalModel: new PersonalModelTrainer(context),
  });
  const observations = [];
  estimator.events.on('estimate', (observation) => observations.push(observation));
  await estimator.beginNight(activeNight);
  return { phone, database: context.database, estimator, observations };
}

async function deliverFromWatch({ phone, database, estimator }, afterTime, untilTime) {
  const delivery = sliceReadings(readings, parseTime(afterTime), parseTime(untilTime));
  await phone.clock.advanceTo(parseTime(untilTime));
  await database.write((transaction) => insertWatchSignals(transaction, delivery));
  estimator.handleSignals(delivery);
  await phone.clock.waitForIdle();
}

async function deliverFromHealth({ phone, estimator }, afterTime, untilTime) {
  const { heartRate } = sliceReadings(sparseReadings, parseTime(afterTime), parseTime(untilTime));
  await phone.clock.advanceTo(parseTime(untilTime));
  phone.health.addSamples(
    heartRate.map(({ at, bpm }) => ({ type: 'heartRate', startAt: at, endAt: at, value: bpm })),
  );
  estimator.handleHealthHeartRate(heartRate);
  await phone.clock.waitForIdle();
}

function readRuns({ database }) {
  return database.read((transaction) => listEstimateRuns(transaction, night.id));
}

describe('StageEstimator', () => {
  let app;

  beforeEach(async () => {
    app = await launchEstimator(await createTestPhone({ startAt: night.startAt }));
  });

  it('emits only the newest estimate of a delivery', async () => {
    await deliverFromWatch(app, '22:00', '23:15');

    expect(app.observations).toMatchObject([
      { source: 'estimate', observedAt: parseTime('23:15') },
    ]);
  });

  it('emits nothing for health readings that the watch has already sent', async () => {
    await deliverFromWatch(app, '22:00', '23:15');

    await deliverFromHealth(app, '22:00', '23:15');

    expect(app.observations).toHaveLength(1);
  });

  it('emits nothing after the night has ended', async () => {
    app.estimator.endNight();

    await deliverFromWatch(app, '22:00', '23:15');

    expect(app.observations).toEqual([]);
  });

  it('emits an estimate that cannot be stored', async () => {
    await app.phone.clock.advanceTo(parseTime('23:15'));
    app.phone.storage.isDiskFull = true;

    app.estimator.handleSignals(readings);

    expect(app.observations).toHaveLength(1);
  });

  it('emits the newest stored estimate after a restart', async () => {
    await deliverFromWatch(app, '22:00', '23:45');

    const restarted = await launchEstimator(app.phone);

    expect(restarted.observations).toEqual(app.observations);
  });

  it.each([
    ['the watch', deliverFromWatch, readings],
    ['the health store', deliverFromHealth, sparseReadings],
  ])(
    'resumes as if uninterrupted, with signals from %s',
    async (_, deliverReadings, allReadings) => {
      await deliverReadings(app, '22:00', '23:52');

      const restarted = await launchEstimator(app.phone);
      await deliverReadings(restarted, '23:52', '01:00');

      expect(await readRuns(restarted)).toEqual(collapseRuns(estimateNight(allReadings)));
    },
  );

  it('loads the earlier heart rate once a locked health store delivers again', async () => {
    await deliverFromHealth(app, '22:00', '23:52');
    const restarted = await launchEstimator(app.phone, { isLocked: true });

    app.phone.lock.setLocked(false);
    await deliverFromHealth(restarted, '23:48', '23:52');
    await deliverFromHealth(restarted, '23:52', '01:00');

    expect(await readRuns(restarted)).toEqual(collapseRuns(estimateNight(sparseReadings)));
  });

  it('keeps a delivery that arrives while the night is loading', async () => {
    await app.phone.clock.advanceTo(parseTime('23:15'));

    const loading = app.estimator.beginNight(night);
    app.estimator.handleSignals(sliceReadings(readings, 0, parseTime('23:15')));
    await loading;

    expect(app.observations).toMatchObject([{ observedAt: parseTime('23:15') }]);
  });

  it('does not resume from estimates before a second Start', async () => {
    await deliverFromWatch(app, '22:00', '23:45');
    await app.phone.clock.advanceTo(parseTime('23:50'));

    const activeNight = { ...night, startAt: parseTime('23:50') };
    const restarted = await launchEstimator(app.phone, { activeNight });

    expect(restarted.observations).toEqual([]);
  });
});

import {
  calculateAgreementPercent,
  generateAtypicalNight,
} from '../../../dev/testing/staging-fixtures';
import { createTestApp } from '../../../dev/testing/test-app';
import { listLatestCompleteNights } from '../../database/repositories/night-repository';
import { findEstimateAgreement } from '../../database/repositories/stage-estimate-repository';
import { HOUR_MS } from '../../domain/time/duration';

async function createAppWithHistory(nightCount) {
  const app = await createTestApp();
  for (let dayOffset = -nightCount; dayOffset < 0; dayOffset += 1) {
    const { sleepSamples, biometricSamples } = generateAtypicalNight(dayOffset);
    app.phone.health.addSamples([...sleepSamples, ...biometricSamples]);
  }
  await app.services.historyImporter.importHistory();
  return app;
}

async function readModelState(app) {
  await app.phone.clock.waitForIdle();
  return app.services.personalModel.store.getState();
}

async function readLatestNight(app) {
  const [night] = await app.readDatabase((transaction) => listLatestCompleteNights(transaction, 1));
  return night;
}

async function recordNight(app, { bedtimeAt, wakeAt, biometricSamples, sleepSamples }) {
  await app.phone.clock.advanceTo(bedtimeAt);
  await app.services.nightController.startNight();
  await app.phone.clock.advanceTo(wakeAt);
  app.phone.health.addSamples(biometricSamples);
  await app.phone.clock.waitForIdle();
  await app.services.nightController.endNight({ skipAlarm: false });
  app.phone.health.addSamples(sleepSamples);
  await app.phone.clock.advanceBy(7 * HOUR_MS);
}

describe('PersonalModelTrainer', () => {
  it.each([
    [6, { nightCount: 0, usableNightCount: 6, model: null }],
    [7, { nightCount: 7, model: expect.anything() }],
    [32, { nightCount: 30, model: expect.anything() }],
  ])('counts the nights learned from after an import of %d', async (nightCount, expectedState) => {
    const app = await createAppWithHistory(nightCount);

    expect(await readModelState(app)).toMatchObject({ ...expectedState, isTraining: false });
  });

  it('improves the estimates of the next night', async () => {
    const app = await createAppWithHistory(7);
    const night = { ...generateAtypicalNight(0), motion: [] };

    await recordNight(app, night);

    const { id } = await readLatestNight(app);
    const agreement = await app.readDatabase((transaction) =>
      findEstimateAgreement(transaction, id),
    );
    expect(agreement.agreementPercent).toBeGreaterThan(calculateAgreementPercent(night) + 15);
  });

  it('trains again after a new staged night', async () => {
    const app = await createAppWithHistory(7);

    await recordNight(app, generateAtypicalNight(0));

    expect((await readModelState(app)).nightCount).toBe(8);
  });

  it('does not train on a night that has only estimates', async () => {
    const app = await createAppWithHistory(7);
    const { model } = await readModelState(app);

    await recordNight(app, { ...generateAtypicalNight(0), sleepSamples: [] });

    expect((await readModelState(app)).model).toBe(model);
  });

  it('does not train again while its nights are unchanged', async () => {
    const app = await createAppWithHistory(7);
    const state = await readModelState(app);

    app.services.personalModel.requestTraining();

    expect(await readModelState(app)).toBe(state);
  });

  it('waits for Start night before it trains on a late sample', async () => {
    const app = await createAppWithHistory(7);
    const { model } = await readModelState(app);
    const at = (await readLatestNight(app)).endAt - HOUR_MS - 1;
    app.phone.health.addSamples([{ type: 'heartRate', value: 150, startAt: at, endAt: at }]);
    const modelBeforeStart = (await readModelState(app)).model;

    await app.services.nightController.startNight();

    expect(modelBeforeStart).toBe(model);
    expect((await readModelState(app)).model).not.toBe(model);
  });

  it('has the stored model as soon as the app has launched', async () => {
    const app = await createAppWithHistory(7);
    const state = await readModelState(app);
    let stateAtLaunch;
    app.events.on(
      'launch',
      ({ personalModel }) => (stateAtLaunch = personalModel.store.getState()),
    );

    await app.launchApp();

    expect(stateAtLaunch).toEqual(state);
  });

  it('repeats a training that termination interrupted', async () => {
    const app = await createAppWithHistory(7);
    expect(app.services.personalModel.store.getState().model).toBeNull();

    await app.launchApp();

    expect((await readModelState(app)).nightCount).toBe(7);
  });

  it('returns to the shipped model when deleted nights leave too few', async () => {
    const app = await createAppWithHistory(7);

    await app.services.nightRecorder.deleteNight((await readLatestNight(app)).id);

    expect(await readModelState(app)).toMatchObject({ model: null, nightCount: 0 });
  });
});

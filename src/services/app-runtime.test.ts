import { createTestApp, TestApp } from '../../dev/testing/test-app';
import { createTestPhone, parseTime } from '../../dev/testing/test-phone';
import { nightsTable } from '../database/schema/nights';

async function createAppDuringNight() {
  const app = await createTestApp({
    alarm: {},
    settings: { isHubScheduleEnabled: true },
    devices: [{ id: 'lamp', serviceType: 'lightbulb', power: true, brightness: 30 }],
    recipes: [
      {
        name: 'Lights off',
        triggerStage: 'asleep_onset',
        transitionSec: 60,
        actions: [{ deviceId: 'lamp', attribute: 'power', value: 0 }],
      },
    ],
  });
  app.services.healthAccess.recordHeartRate(app.phone.clock.now());
  await app.services.nightController.startNight();
  await app.phone.clock.waitForIdle();
  return app;
}

describe('launch', () => {
  it('names a full disk as the cause of its failure', async () => {
    const app = new TestApp(await createTestPhone());
    app.phone.storage.isDiskFull = true;

    await app.launchApp();

    expect(app.runtime.store.getState()).toEqual({ status: 'failed', isDiskFull: true });
  });

  it('succeeds on a retry once there is space', async () => {
    const app = new TestApp(await createTestPhone());
    app.phone.storage.isDiskFull = true;
    await app.launchApp();
    app.phone.storage.isDiskFull = false;

    await app.runtime.launch();

    expect(app.runtime.store.getState().status).toBe('ready');
  });

  it('deletes the file of an earlier export', async () => {
    const app = await createTestApp();
    await app.services.dataExporter.exportData('csv');

    await app.launchApp();

    expect(app.phone.fileSharer.lastSharedFile).toBeNull();
  });

  it('resumes a night on a full disk', async () => {
    const app = await createAppDuringNight();
    app.phone.storage.isDiskFull = true;

    await app.launchApp();

    expect(app.services.nightController.store.getState().night).not.toBeNull();
  });
});

describe('deleteAllData', () => {
  it('returns to the first launch', async () => {
    const app = await createAppDuringNight();

    await app.runtime.deleteAllData();

    expect(app.services.settings.getSettings().isOnboarded).toBe(false);
    expect(app.services.recipeLibrary.store.getState().recipes).toEqual([]);
    expect(await app.readDatabase((transaction) => transaction.select().from(nightsTable))).toEqual(
      [],
    );
  });

  it('removes the alarm', async () => {
    const app = await createAppDuringNight();

    await app.runtime.deleteAllData();
    await app.phone.clock.advanceTo(parseTime('08:00', 8));

    expect(app.phone.alarms.firings).toEqual([]);
  });

  it('removes the hub scenes', async () => {
    const app = await createAppDuringNight();
    expect(app.phone.hub.scenes).not.toEqual([]);

    await app.runtime.deleteAllData();

    expect(app.phone.hub.scenes).toEqual([]);
  });

  it('removes the exported file', async () => {
    const app = await createTestApp();
    await app.services.dataExporter.exportData('csv');

    await app.runtime.deleteAllData();

    expect(app.phone.fileSharer.lastSharedFile).toBeNull();
  });

  it('restores the subscription without a prompt', async () => {
    const app = await createAppDuringNight();

    await app.runtime.deleteAllData();
    await app.phone.clock.waitForIdle();

    expect(app.services.subscription.store.getState().entitlement).toBe('active');
  });

  it('succeeds for both of two simultaneous calls', async () => {
    const { runtime } = await createAppDuringNight();

    await Promise.all([runtime.deleteAllData(), runtime.deleteAllData()]);

    expect(runtime.store.getState().status).toBe('ready');
  });

  it('keeps the rows when they cannot be deleted', async () => {
    const app = await createAppDuringNight();
    app.phone.storage.isDiskFull = true;

    await expect(app.runtime.deleteAllData()).rejects.toThrow('disk is full');

    expect(app.services.recipeLibrary.store.getState().recipes).toHaveLength(1);
  });
});

import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { createTestApp } from '../../../dev/testing/test-app';
import { parseTime } from '../../../dev/testing/test-phone';
import { findWidgetState } from '../../../dev/testing/widget-fixtures';
import publicationFixture from '../../../swift-tests/fixtures/widgets/publication.json';
import { WIDGET_NOTICES } from '../../domain/widgets/widget-notices';

const EXPIRES_AT = parseTime('12:00', 2);
const NIGHT_SAMPLE = createSleepSample('core', '23:00', '06:00');

let app;
let phone;

beforeEach(async () => {
  const settings = { isNightReadyNotificationEnabled: true };
  app = await createTestApp({ entitlementExpiresAt: EXPIRES_AT, settings });
  phone = app.phone;
  phone.notifier.setPermission('granted');
});

async function readWidget(widget) {
  await phone.clock.waitForIdle();
  return findWidgetState(JSON.parse(phone.widgets.snapshotJson)[widget], phone.clock.now());
}

async function deliverSample(sample) {
  await phone.clock.advanceTo(sample.endAt);
  phone.health.addSamples([sample]);
  await phone.clock.waitForIdle();
}

function enableAlarm() {
  const { alarmController } = app.services;
  return alarmController.saveAlarm({ ...alarmController.store.getState().alarm, enabled: true });
}

describe('publishing', () => {
  it('produces the publication that the Swift tests read in abridged form', () => {
    const { publication } = phone.widgets;

    expect({ ...publication, pendingMornings: publication.pendingMornings.slice(0, 2) }).toEqual({
      ...publicationFixture,
      snapshotJson: expect.any(String),
      staleSnapshotJson: expect.any(String),
    });
  });

  it('shows a new night', async () => {
    await deliverSample(NIGHT_SAMPLE);

    expect(await readWidget('night')).toMatchObject({ durationText: '7h 00m' });
  });

  it('follows the goal', async () => {
    await deliverSample(NIGHT_SAMPLE);

    await app.services.settings.updateSettings({ goalMin: 540 });

    expect(await readWidget('debt')).toMatchObject({ debtText: '2:00' });
  });

  it('follows the alarm', async () => {
    await enableAlarm();

    expect(await readWidget('wakeWindow')).toMatchObject({ windowText: '6:30–7:00' });
  });

  it('leaves out a skipped alarm', async () => {
    await enableAlarm();
    await app.services.nightController.startNight();

    await app.services.nightController.endNight({ skipAlarm: true });

    expect(await readWidget('wakeWindow')).toMatchObject({ title: 'Wake on Tuesday' });
  });

  it('follows a clock format that changed in the background', async () => {
    await deliverSample(NIGHT_SAMPLE);
    await phone.lockPhone();
    phone.system.locale = { ...phone.system.locale, uses24HourClock: true };

    await app.openApp();

    expect(await readWidget('night')).toMatchObject({ startText: '23:00' });
  });

  it('locks without the app when a cancelled subscription expires', async () => {
    phone.billing.cancelSubscription();
    await phone.clock.waitForIdle();
    phone.terminateApp();

    await phone.clock.advanceTo(EXPIRES_AT);

    expect(await readWidget('night')).toEqual(WIDGET_NOTICES.locked);
  });

  it('publishes nothing for a setting that no widget shows', async () => {
    const { publishCount } = phone.widgets;

    await app.services.settings.updateSettings({ isBedsideClockHidden: true });

    await phone.clock.waitForIdle();
    expect(phone.widgets.publishCount).toBe(publishCount);
  });

  it('does not reload the widgets at a relaunch', async () => {
    const { reloadCount } = phone.widgets;

    await app.launchApp();

    expect(phone.widgets.reloadCount).toBe(reloadCount);
  });

  it('reports a failure and publishes again on foreground', async () => {
    phone.widgets.isFailing = true;
    await deliverSample(NIGHT_SAMPLE);
    await phone.lockPhone();
    phone.widgets.isFailing = false;

    await app.openApp();

    expect(phone.errorReporter.reportedCodes).toContain('widget_publish_failed');
    expect(await readWidget('night')).toMatchObject({ durationText: '7h 00m' });
  });

  it('removes everything with Delete data', async () => {
    await deliverSample(NIGHT_SAMPLE);

    await app.runtime.deleteAllData();

    await phone.clock.waitForIdle();
    expect(phone.widgets).toMatchObject({ snapshotJson: null, publication: null });
  });
});

describe('sleep that arrives while the app does not run', () => {
  beforeEach(() => phone.terminateApp());

  it('marks the widgets stale', async () => {
    await deliverSample(NIGHT_SAMPLE);

    expect(await readWidget('night')).toEqual(WIDGET_NOTICES.newNight);
  });

  it('is shown once the app opens', async () => {
    await deliverSample(NIGHT_SAMPLE);

    await app.openApp();

    expect(await readWidget('night')).toMatchObject({ title: 'Last night' });
  });

  it('posts one notification a morning', async () => {
    await deliverSample(NIGHT_SAMPLE);
    await deliverSample(createSleepSample('rem', '06:00', '07:00'));
    await deliverSample(createSleepSample('core', '23:00', '06:00', { dayOffset: 1 }));

    expect(phone.notifier.deliveries).toMatchObject([
      { title: 'Your night is ready', at: parseTime('06:00') },
      { title: 'Your night is ready', at: parseTime('06:00', 1) },
    ]);
  });

  it.each([
    ['the first hours of a night', '23:00', '03:00'],
    ['an afternoon nap', '15:00', '16:00'],
  ])('does not announce %s', async (_, startTime, endTime) => {
    await deliverSample(createSleepSample('core', startTime, endTime));

    expect(phone.notifier.deliveries).toEqual([]);
  });
});

it('posts no notification while its switch is off', async () => {
  await app.services.settings.updateSettings({ isNightReadyNotificationEnabled: false });
  await phone.clock.waitForIdle();
  phone.terminateApp();

  await deliverSample(NIGHT_SAMPLE);

  expect(phone.notifier.deliveries).toEqual([]);
});

it('does not announce a night that the sleeper deleted', async () => {
  await deliverSample(NIGHT_SAMPLE);
  const nightId = (await readWidget('night')).path.split('/').at(-1);
  await app.services.nightRecorder.deleteNight(nightId);
  await phone.lockPhone();

  phone.widgets.handleSleepDelivery(NIGHT_SAMPLE.endAt);

  expect(await readWidget('night')).toEqual(WIDGET_NOTICES.noNights);
});

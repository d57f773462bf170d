import { createSnapshots } from './create-snapshots';
import { WIDGET_NOTICES } from './widget-notices';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { createNight } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';
import {
  createAlarmInput,
  createSnapshotInput,
  findWidgetState,
} from '../../../dev/testing/widget-fixtures';

const NOW = parseTime('09:00');

function getState(widget, overrides = {}, at = NOW) {
  return findWidgetState(createSnapshots(createSnapshotInput(overrides)).current[widget], at);
}

function createLastNight(overrides) {
  return { lastNight: { night: createNight(overrides), segments: [] } };
}

describe('the night', () => {
  it('shows the score and the time asleep, and opens the summary', () => {
    expect(getState('night')).toMatchObject({
      title: 'Last night',
      scoreText: '99',
      summaryText: '8h 00m asleep',
      path: '/night/night-2027-01-11',
    });
  });

  it('stays last night until the next morning', () => {
    expect(getState('night', {}, parseTime('06:59', 1))).toMatchObject({ isStale: false });
  });

  it('shows its date from the next morning on', () => {
    expect(getState('night', {}, parseTime('07:20', 1))).toMatchObject({
      title: 'Mon, Jan 11',
      isStale: true,
    });
  });

  it('keeps the times of the zone in which it was recorded', () => {
    const input = createLastNight({ startUtcOffsetMin: -480, endUtcOffsetMin: -480 });

    expect(getState('night', input)).toMatchObject({ startText: '8:00', endText: '4:20' });
  });

  it('uses a 24-hour clock where the locale does', () => {
    const locale = {
      ...createFormatter().options.locale,
      languageTag: 'de-DE',
      uses24HourClock: true,
    };
    const formatter = createFormatter({ locale });

    expect(getState('night', { formatter })).toMatchObject({ startText: '23:00' });
  });

  it('is empty before the first night', () => {
    expect(getState('night', { lastNight: null })).toEqual(WIDGET_NOTICES.noNights);
  });

  it('has no score when it is incomplete', () => {
    expect(getState('night', createLastNight({ state: 'incomplete' }))).toEqual(
      WIDGET_NOTICES.unscored,
    );
  });

  it.each([
    ['13:19', 'Almost ready'],
    ['13:20', 'Out of date'],
  ])('waits 6 hours for the watch: at %s it says "%s"', (time, title) => {
    const input = createLastNight({ state: 'processing' });

    expect(getState('night', input, parseTime(time))).toMatchObject({ title });
  });
});

describe('the debt', () => {
  it('follows the current goal', () => {
    expect(getState('debt', { goalMin: 450 })).toMatchObject({
      debtText: '2:00',
      caption: 'Last 3 nights',
    });
  });

  it('draws the latest night as the last of 14 bars', () => {
    expect(getState('debt').barFractions).toEqual([...Array(11).fill(0), 0.5, 1, 0]);
  });

  it('names its date once it is stale', () => {
    expect(getState('debt', {}, parseTime('09:00', 1))).toMatchObject({
      caption: 'As of Jan 11',
      isStale: true,
    });
  });

  it('is empty without a complete night', () => {
    expect(getState('debt', { completeNights: [] })).toEqual(WIDGET_NOTICES.noNights);
  });
});

describe('the wake window', () => {
  const weekdayAlarm = createAlarmInput(NOW, { weekdays: [1, 2, 3, 4, 5] });

  it('shows the next window', () => {
    expect(getState('wakeWindow')).toMatchObject({
      windowText: '6:30–7:00',
      targetText: '7:00',
      weekdayText: null,
    });
  });

  it.each([
    ['before Friday’s alarm', parseTime('06:59', 4), 'Wake between'],
    ['after Friday’s alarm', parseTime('07:00', 4), 'Wake on Monday'],
    ['on Sunday', parseTime('17:00', 6), 'Wake between'],
  ])('names the weekday only of a distant alarm: %s', (_, at, title) => {
    expect(getState('wakeWindow', weekdayAlarm, at)).toMatchObject({ title });
  });

  it('keeps its wall-clock time across a daylight-saving change', () => {
    const input = createAlarmInput(Date.parse('2027-03-10T12:00-05:00'));

    expect(getState('wakeWindow', input, Date.parse('2027-03-15T22:00-04:00'))).toMatchObject({
      windowText: '6:30–7:00',
    });
  });

  it.each([
    ['06:59', 'Wake between'],
    ['07:00', 'Out of date'],
  ])('lasts for 14 alarms: at %s on the last morning it says "%s"', (time, title) => {
    expect(getState('wakeWindow', {}, parseTime(time, 14))).toMatchObject({ title });
  });

  it('is empty while the alarm is off', () => {
    expect(getState('wakeWindow', createAlarmInput(NOW, { enabled: false }))).toEqual(
      WIDGET_NOTICES.alarmOff,
    );
  });
});

describe('the lock', () => {
  const expiresAt = parseTime('12:00', 2);

  it.each(['none', 'expired'])(
    'leaves nothing but the notice for entitlement %s',
    (entitlement) => {
      const subscription = { entitlement, expiresAt: null, willRenew: null };

      const snapshots = createSnapshots(createSnapshotInput({ subscription }));

      const timeline = [{ endAt: null, notice: WIDGET_NOTICES.locked }];
      const snapshot = { version: 1, night: timeline, debt: timeline, wakeWindow: timeline };
      expect(snapshots).toEqual({ current: snapshot, stale: snapshot });
    },
  );

  it.each(['night', 'debt', 'wakeWindow'])('locks %s when a cancelled trial expires', (widget) => {
    const subscription = { entitlement: 'trial', expiresAt, willRenew: false };

    expect(getState(widget, { subscription }, expiresAt - 1)).not.toEqual(WIDGET_NOTICES.locked);
    expect(getState(widget, { subscription }, expiresAt)).toEqual(WIDGET_NOTICES.locked);
  });

  it('does not lock a subscription that renews', () => {
    const subscription = { entitlement: 'active', expiresAt, willRenew: true };

    expect(getState('wakeWindow', { subscription }, expiresAt)).toMatchObject({
      targetText: '7:00',
    });
  });
});

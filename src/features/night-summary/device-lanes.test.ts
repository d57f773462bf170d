import { buildDeviceLanes, getLaneValue } from './device-lanes';
import { createActionLogEntry } from '../../../dev/testing/action-log-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const interval = { startAt: parseTime('23:00'), endAt: parseTime('07:00') };

function readLaneValues(entries, times) {
  const [lane] = buildDeviceLanes(entries, interval);
  return times.map((time) => getLaneValue(lane.points, parseTime(time)));
}

describe('buildDeviceLanes', () => {
  const fadeEntry = createActionLogEntry('lamp', '23:20', { startValue: 30, endValue: 0 });

  it('holds the values before and after a ramp', () => {
    expect(readLaneValues([fadeEntry], ['23:00', '23:21', '06:59'])).toEqual([30, 15, 0]);
  });

  it('steps to a manually set value when an action reads it', () => {
    const entries = [
      fadeEntry,
      createActionLogEntry('lamp', '03:00', { startValue: 80, endValue: 0 }),
    ];

    expect(readLaneValues(entries, ['02:59', '03:00'])).toEqual([0, 80]);
  });

  it('cuts a sunrise that outlasts the night', () => {
    const entry = createActionLogEntry('lamp', '06:59', { startValue: 0, endValue: 60 });

    const [lane] = buildDeviceLanes([entry], interval);

    expect(lane.points.at(-1)).toEqual({ at: interval.endAt, value: 30 });
  });

  it('has no value before a hub action that never read the device', () => {
    const entry = createActionLogEntry('fan', '01:00', { result: 'scheduled', endValue: 40 });

    expect(readLaneValues([entry], ['00:30', '01:30'])).toEqual([null, 40]);
  });

  it('has no lane for a device that never answered', () => {
    const entry = createActionLogEntry('fan', '01:00', { result: 'unreachable' });

    expect(buildDeviceLanes([entry], interval)).toEqual([]);
  });

  it('shows the lamp that changed most often', () => {
    const unchangedEntry = {
      ...fadeEntry,
      deviceId: 'desk',
      deviceName: 'Desk lamp',
      startValue: 0,
    };

    const lanes = buildDeviceLanes([unchangedEntry, fadeEntry], interval);

    expect(lanes).toMatchObject([{ deviceName: 'Bedside lamp', hasOtherDevices: true }]);
  });
});

import fc from 'fast-check';

import { buildDeviceLanes, getLaneValue } from './device-lanes';
import { layOutLane } from './lane-layout';
import { createTimeAxis, GUTTER_WIDTH } from './time-axis';
import { createActionLogEntry } from '../../../dev/testing/action-log-fixtures';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';
import { getLabelBounds, LABEL_HEIGHT } from '../../ui/charts/label-layout';

const formatter = createFormatter();
const axis = createTimeAxis(
  { startAt: parseTime('00:00'), endAt: parseTime('08:00') },
  335,
  formatter,
);

/** Each change is `[time, endValue]`. */
function layOutChanges(deviceId, initialValue, changes) {
  const entries = changes.map(([time, endValue], index) =>
    createActionLogEntry(deviceId, time, {
      startValue: changes[index - 1]?.[1] ?? initialValue,
      endValue,
    }),
  );
  return layOutLane(buildDeviceLanes(entries, axis.interval)[0], 0, axis, formatter);
}

function checkRandomLayouts(checkLayout) {
  const changes = fc.uniqueArray(fc.tuple(fc.nat(479), fc.nat(100)), {
    selector: ([minute]) => minute,
    minLength: 1,
    maxLength: 20,
  });
  const layouts = changes.map((values) =>
    layOutChanges(
      'fan',
      50,
      [...values]
        .sort(([first], [second]) => first - second)
        .map(([minute, value]) => [`00:${minute}`, value]),
    ),
  );
  fc.assert(fc.property(layouts, checkLayout), { seed: 1 });
}

describe('layOutLane', () => {
  it.each([
    [
      'lamp',
      30,
      [
        ['00:20', 0],
        ['07:50', 60],
      ],
      ['30% to off', '60%'],
    ],
    [
      'thermostat',
      21,
      [
        ['00:20', 18],
        ['07:50', 21],
      ],
      ['21° to 18°', '21°'],
    ],
    [
      'fan',
      0,
      [
        ['01:00', 40],
        ['03:00', 15],
        ['05:00', 40],
      ],
      ['40%', '15%'],
    ],
    ['lamp', 0, [['01:00', 0]], ['Off']],
  ])('labels each value of a %s from %d once', (deviceId, initialValue, changes, expectedTexts) => {
    const { labels } = layOutChanges(deviceId, initialValue, changes);

    expect(labels.map(({ text }) => text)).toEqual(expectedTexts);
  });

  it('keeps labels apart and inside the plot', () => {
    checkRandomLayouts(({ labels }) => {
      const bounds = labels
        .map((label) => getLabelBounds(label))
        .sort((first, second) => first.left - second.left);
      const edges = [
        GUTTER_WIDTH,
        ...bounds.flatMap(({ left, right }) => [left, right]),
        axis.width,
      ].map(Math.round);

      expect(edges).toEqual([...edges].sort((first, second) => first - second));
    });
  });

  it('keeps labels above the line and below the lane above', () => {
    checkRandomLayouts(({ lane, labels, getY }) => {
      for (const label of labels) {
        const { left, right } = getLabelBounds(label);
        const lineYs = Array.from({ length: right - left }, (_, offset) =>
          getY(getLaneValue(lane.points, axis.getTime(left + offset))),
        );

        expect(label.y + LABEL_HEIGHT / 2).toBeLessThan(Math.min(...lineYs));
        expect(label.y - LABEL_HEIGHT / 2).toBeGreaterThan(0);
      }
    });
  });
});

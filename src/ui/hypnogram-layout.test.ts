import { layOutHypnogram } from './hypnogram-layout';

const INTERVAL = { startAt: 0, endAt: 1000 };
const WIDTH = 100;

function layOutSegments(...rows) {
  const segments = rows.map(([stage, startAt, endAt]) => ({ stage, startAt, endAt }));
  return layOutHypnogram(segments, INTERVAL, WIDTH, 'full');
}

it('positions a bar by its time and stage', () => {
  const { bars } = layOutSegments(['deep', 250, 500]);

  expect(bars).toEqual([{ stage: 'deep', x: 25, y: 136, width: 25 }]);
});

it('widens a brief final segment without leaving the chart', () => {
  const { bars } = layOutSegments(['awake', 999, 1000]);

  expect(bars).toMatchObject([{ x: 97.5, width: 2.5 }]);
});

it('draws sleep without a stage on the core row', () => {
  const { bars } = layOutSegments(['core', 0, 500], ['asleepUnspecified', 500, 1000]);

  expect(bars[1].y).toBe(bars[0].y);
});

it('connects adjacent segments', () => {
  const { connectors } = layOutSegments(['deep', 0, 500], ['rem', 500, 1000]);

  expect(connectors).toEqual([{ x: 49.4, y: 63, width: 1.2, height: 84 }]);
});

it('does not connect segments across missing data', () => {
  const { connectors } = layOutSegments(['deep', 0, 400], ['rem', 500, 1000]);

  expect(connectors).toEqual([]);
});

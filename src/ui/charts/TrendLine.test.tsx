import { Path } from '@shopify/react-native-skia';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createLinearScale } from './chart-scale';
import { TrendLine } from './TrendLine';

const HEIGHT = 96;
const getY = createLinearScale([60, 100], [HEIGHT, 12]);
const getScore = createLinearScale([HEIGHT, 12], [60, 100]);

/** Returns the vertices of each Skia path that the graph draws, in the chart's coordinates. */
function drawLines(runs) {
  render(<TrendLine runs={runs} width={353} height={HEIGHT} />);
  return screen.getAllByTestId('graph-run').map((graph) => {
    const { left, top, width, height, transform } = StyleSheet.flatten(graph.props.style);
    const [{ scale }] = transform;
    fireEvent(graph, 'layout', { nativeEvent: { layout: { width, height } } });
    return graph
      .findByType(Path)
      .props.path.toCmds()
      .map((command) => ({ x: left + scale * command.at(-2), y: top + scale * command.at(-1) }));
  });
}

function readScore(line, x) {
  const [nearest] = [...line].sort(
    (first, second) => Math.abs(first.x - x) - Math.abs(second.x - x),
  );
  return getScore(nearest.y);
}

describe('TrendLine', () => {
  // react-native-graph calls path methods that Skia has deprecated.
  beforeAll(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  const scores = [89, 75, 91, 96, 83, 98, 92];

  it.each([
    ['a week', [18, 66, 114, 162, 210, 258, 306]],
    ['days of a month', [18, 28, 38, 48, 58, 68, 78]],
    ['unevenly spaced points', [18, 31, 47, 150, 171, 290, 306.5]],
  ])('draws the scores of %s to within one point', (_, xs) => {
    const run = xs.map((x, index) => ({ x, y: getY(scores[index]) }));

    const [line] = drawLines([run]);

    const errors = xs.map((x, index) => Math.abs(readScore(line, x) - scores[index]));
    expect(Math.max(...errors)).toBeLessThan(1);
  });

  it('draws nothing between two runs', () => {
    const runs = [
      [20, 140],
      [200, 300],
    ].map((xs) => xs.map((x) => ({ x, y: 40 })));

    const lines = drawLines(runs);

    expect(lines.map((line) => [line[0].x, line.at(-1).x])).toEqual([
      [20, 140],
      [200, 300],
    ]);
  });

  it('mounts at most three graphs, however many runs there are', () => {
    const runs = Array.from({ length: 30 }, (_, index) =>
      [0, 5].map((offset) => ({ x: index * 10 + offset, y: 40 })),
    );

    expect(drawLines(runs)).toHaveLength(3);
  });
});

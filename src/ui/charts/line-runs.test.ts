import fc from 'fast-check';

import { resampleRun, splitIntoRuns } from './line-runs';

describe('splitIntoRuns', () => {
  it('starts a run after each gap', () => {
    const runs = splitIntoRuns([1, 2, 4, 6, 7], (previous, next) => next - previous > 1);

    expect(runs).toEqual([[1, 2], [4], [6, 7]]);
  });
});

describe('resampleRun', () => {
  it('spaces uneven points evenly from the first to the last', () => {
    const run = [0, 1, 10].map((x) => ({ x, y: x }));

    expect(resampleRun(run, 2.4).map(({ x }) => x)).toEqual([0, 2.5, 5, 7.5, 10]);
  });

  it('keeps a single point', () => {
    expect(resampleRun([{ x: 3, y: 4 }], 2)).toEqual([{ x: 3, y: 4 }]);
  });

  it('stays between the two points around each sample', () => {
    const point = fc.record({ x: fc.nat(300), y: fc.nat(100) });
    const points = fc.uniqueArray(point, { selector: ({ x }) => x, minLength: 2 });

    fc.assert(
      fc.property(points, (run) => {
        run.sort((first, second) => first.x - second.x);

        const overshoots = resampleRun(run, 2).filter(({ x, y }) => {
          const previous = run.findLast((candidate) => candidate.x <= x);
          const next = run.find((candidate) => candidate.x >= x);
          return (y - previous.y) * (y - next.y) > 1e-9;
        });

        expect(overshoots).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

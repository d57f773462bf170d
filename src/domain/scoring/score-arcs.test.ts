import { layOutScoreArcs } from './score-arcs';

const PARTS = { duration: 100, balance: 50, efficiency: 100, biometrics: 100 };

it('sizes each arc by the weight of its part, less the gap', () => {
  const arcs = layOutScoreArcs(PARTS, 100, 2);

  expect(arcs.map((arc) => Math.round(arc.trackLength))).toEqual([33, 23, 23, 13]);
});

it('fills an arc to the score of its part', () => {
  const [, balanceArc] = layOutScoreArcs(PARTS, 100, 2);

  expect(balanceArc.filledLength).toBeCloseTo(balanceArc.trackLength / 2);
});

it('spreads the arc of a missing part over the others', () => {
  const arcs = layOutScoreArcs({ ...PARTS, biometrics: null }, 85, 0);

  expect(arcs.map((arc) => Math.round(arc.trackLength))).toEqual([35, 25, 25]);
});

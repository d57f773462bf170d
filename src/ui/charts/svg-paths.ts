import type { Point } from './chart-scale';

export function createLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** The area between a line and the horizontal at `bottomY`. */
export function createAreaPath(points: readonly Point[], bottomY: number): string {
  const [firstPoint] = points;
  return firstPoint ? `${createLinePath(points)}V${bottomY}H${firstPoint.x.toFixed(1)}Z` : '';
}

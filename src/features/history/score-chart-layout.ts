import type { Formatter } from '../../domain/format/formatter';
import { calculateMean } from '../../domain/math/statistics';
import type { ScoreTrend } from '../../domain/reports/score-trend';
import { DAYS_PER_WEEK } from '../../domain/time/duration';
import type { LocalDate } from '../../domain/time/local-time';
import {
  createLinearScale,
  createValueAxis,
  type Point,
  type Scale,
} from '../../ui/charts/chart-scale';
import {
  getLabelBounds,
  type PositionedLabel,
  removeCollidingLabels,
} from '../../ui/charts/label-layout';
import { splitIntoRuns } from '../../ui/charts/line-runs';

export const SCORE_PLOT_BOTTOM = 96;
export const SCORE_AXIS_WIDTH = 28;

const PLOT_TOP = 12;
const PLOT_INSET = 18;
const SCORE_STEP = 20;
const DEFAULT_MIN_SCORE = 60;

/** Beyond this many days a line through every night is noise, so it follows the weekly average. */
const MAX_DAILY_LINE_DAY_COUNT = 30;
const MAX_DATE_LABEL_COUNT = 5;

export interface ScoreMark extends Point {
  dayIndex: number;
  wakeDate: LocalDate;
  score: number;
}

export interface ScoreChartLayout {
  /** One for each scored night, oldest first. */
  marks: ScoreMark[];
  runs: Point[][];
  isAveraged: boolean;
  ticks: { score: number; y: number }[];
  /** Newest first. */
  dateLabels: PositionedLabel[];
}

export function layOutScoreChart(
  points: ScoreTrend['points'],
  width: number,
  formatter: Formatter,
): ScoreChartLayout {
  const lowestScore = Math.min(DEFAULT_MIN_SCORE, ...points.flatMap(({ score }) => score ?? []));
  const axis = createValueAxis(Math.floor(lowestScore / SCORE_STEP) * SCORE_STEP, 100, SCORE_STEP);
  const getX = createLinearScale(
    [0, points.length - 1],
    [PLOT_INSET, width - SCORE_AXIS_WIDTH - PLOT_INSET],
  );
  const getY = createLinearScale([axis.min, axis.max], [SCORE_PLOT_BOTTOM, PLOT_TOP]);
  const marks = points.flatMap(({ wakeDate, score }, dayIndex) =>
    score === null ? [] : { dayIndex, wakeDate, score, x: getX(dayIndex), y: getY(score) },
  );
  const isAveraged = points.length > MAX_DAILY_LINE_DAY_COUNT;
  const maxDayStep = isAveraged ? DAYS_PER_WEEK : 1;
  return {
    marks,
    runs: splitIntoRuns(
      isAveraged ? averageByWeek(marks) : marks,
      (previous, next) => next.dayIndex - previous.dayIndex > maxDayStep,
    ),
    isAveraged,
    ticks: axis.ticks.map((score) => ({ score, y: getY(score) })),
    dateLabels: listDateLabels(points, getX, formatter),
  };
}

export function findNearestMark(marks: readonly ScoreMark[], x: number): ScoreMark | null {
  return marks.reduce<ScoreMark | null>(
    (nearest, mark) =>
      nearest && Math.abs(nearest.x - x) <= Math.abs(mark.x - x) ? nearest : mark,
    null,
  );
}

/** Moves each mark to the mean of the seven days around it. */
function averageByWeek(marks: readonly ScoreMark[]): ScoreMark[] {
  return marks.map((mark) => {
    const weekMarks = marks.filter(
      ({ dayIndex }) => Math.abs(dayIndex - mark.dayIndex) < DAYS_PER_WEEK / 2,
    );
    return { ...mark, y: calculateMean(weekMarks.map(({ y }) => y)) ?? mark.y };
  });
}

/** Every day of one week, or else dates that are whole weeks before today. */
function listDateLabels(
  points: ScoreTrend['points'],
  getX: Scale,
  formatter: Formatter,
): PositionedLabel[] {
  const isOneWeek = points.length <= DAYS_PER_WEEK;
  const dayStep = isOneWeek
    ? 1
    : Math.ceil(points.length / MAX_DATE_LABEL_COUNT / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const labels = points.flatMap(({ wakeDate }, dayIndex): PositionedLabel[] => {
    if ((points.length - 1 - dayIndex) % dayStep !== 0) return [];
    const text = formatter.formatDate(wakeDate, isOneWeek ? 'shortWeekday' : 'monthDay');
    const label: PositionedLabel = { text, x: getX(dayIndex), align: 'center' };
    return [getLabelBounds(label).left < 0 ? { text, x: 0, align: 'left' } : label];
  });
  return removeCollidingLabels(labels.reverse());
}

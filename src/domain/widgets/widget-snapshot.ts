import type { DurationPart } from '../format/duration-format';
import type { ScorePartName } from '../scoring/sleep-score';
import type { RecordedStage } from '../sleep/stages';
import type { Timestamp } from '../time/timestamp';

/** Equals `WidgetSnapshot.supportedVersion` in `targets/_shared/WidgetSnapshot.swift`. */
export const SNAPSHOT_VERSION = 1;

/** All that the widgets and complications draw, now and later. Swift only picks the entry. */
export interface WidgetSnapshot {
  version: typeof SNAPSHOT_VERSION;
  night: Timeline<NightContent>;
  debt: Timeline<DebtContent>;
  wakeWindow: Timeline<WakeWindowContent>;
}

/** An entry applies from the previous entry's `endAt` to its own. The last one has no end. */
export type Timeline<Content> = TimelineEntry<Content>[];

export type TimelineEntry<Content> = { endAt: Timestamp | null } & (
  { content: Content } | { notice: WidgetNotice }
);

/** Replaces a widget's content in its empty, locked and waiting states. */
export interface WidgetNotice {
  /** The name of an SF Symbol. */
  symbolName: string;
  title: string;
  /** For the circular and corner families. */
  shortTitle: string;
  message: string;
  /** The route that a tap opens. */
  path: string;
}

interface WidgetContent {
  accessibilityLabel: string;
  /** The route that a tap opens. */
  path: string;
}

export interface NightContent extends WidgetContent {
  /** `Last night`, or the wake date once the night is stale. */
  title: string;
  isStale: boolean;
  scoreText: string;
  scoreArcs: ScoreArcShare[];
  durationText: string;
  durationParts: DurationPart[];
  /** `7h 24m asleep`, for a family with one line of text. */
  summaryText: string;
  startText: string;
  endText: string;
  stageBars: StageBar[];
}

export interface ScoreArcShare {
  part: ScorePartName;
  /** Of the ring, clockwise from the top. */
  startFraction: number;
  endFraction: number;
  /** Of the arc. */
  filledFraction: number;
}

export interface StageBar {
  stage: RecordedStage;
  /** Of the night. */
  startFraction: number;
  endFraction: number;
}

export interface DebtContent extends WidgetContent {
  isStale: boolean;
  debtText: string;
  caption: string;
  /** Each night's deficit as a fraction of the bar's height, oldest first. */
  barFractions: number[];
}

export interface WakeWindowContent extends WidgetContent {
  title: string;
  windowText: string;
  targetText: string;
  /** `Mon` while the alarm is more than a day away. */
  weekdayText: string | null;
}

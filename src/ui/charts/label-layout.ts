import { calculateSum } from '../../domain/math/statistics';
import { spacing, typography } from '../theme';

/** A chart cannot grow with the text size, so its header and spoken summary carry the values. */
export const LABEL_MAX_FONT_SCALE = 1.15;
export const LABEL_HEIGHT = 18;

const WIDE_CHARACTER_PATTERN = /[%MWmw\u2E80-\uFFFF]/;
const NARROW_CHARACTER_PATTERN = /[ .,:fijlt]/;
const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 };

export interface PositionedLabel {
  text: string;
  /** The position of the edge or center that `align` names. */
  x: number;
  align: keyof typeof ANCHOR_FRACTIONS;
}

/** An upper bound at the largest font scale, so that no layout pass has to measure the text. */
export function estimateLabelWidth(text: string): number {
  const widthsEm = Array.from(text, (character) => {
    if (WIDE_CHARACTER_PATTERN.test(character)) return 1;
    return NARROW_CHARACTER_PATTERN.test(character) ? 0.36 : 0.68;
  });
  return calculateSum(widthsEm) * typography.caption.fontSize * LABEL_MAX_FONT_SCALE;
}

export function getLabelBounds(
  { text, x, align }: PositionedLabel,
  width = estimateLabelWidth(text),
): { left: number; right: number } {
  const left = x - width * ANCHOR_FRACTIONS[align];
  return { left, right: left + width };
}

/** Drops each label that would touch an earlier one. */
export function removeCollidingLabels<Label extends PositionedLabel>(
  labels: readonly Label[],
): Label[] {
  const keptLabels: Label[] = [];
  for (const label of labels) {
    const { left, right } = getLabelBounds(label);
    const hasCollision = keptLabels
      .map((keptLabel) => getLabelBounds(keptLabel))
      .some((other) => left < other.right + spacing.xxs && other.left < right + spacing.xxs);
    if (!hasCollision) keptLabels.push(label);
  }
  return keptLabels;
}

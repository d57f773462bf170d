export const NO_BREAK_SPACE = '\u00a0';

/** `1 recipe` or `4 recipes`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `a`, `a and b` or `a, b and c`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  const leadingItems = items.slice(0, -1).join(', ');
  return [leadingItems, ...items.slice(-1)].filter(Boolean).join(' and ');
}

/** `40%`, from a value of 0 to 100. */
/** `once`, `twice` or `3 times`. */
export function formatFrequency(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${count} times`;
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

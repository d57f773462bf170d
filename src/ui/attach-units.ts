const SPACE_BEFORE_UNIT_PATTERN =
  /(\dh?) (?=(?:\d+m|hours?|minutes?|min|sec|nights?|bpm|ms|[AP]M)\b)/g;

/** Keeps a line from breaking inside a quantity, such as "4 minutes" or "3h 30m". */
export function attachUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0');
}

const SPACE_BEFORE_UNIT_PATTERN = /(\d) (?=(?:hours?|minutes?|min|sec|nights?|bpm|ms|[AP]M)\b)/g;

/** Keeps a line from breaking between a number and its unit, as in "4 minutes". */
export function attachUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0');
}

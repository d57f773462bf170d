import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const DELIMITERS = [',', ';', '\t', '|'];

/** A defect in the input, whose message is all that the user needs. */
export class DatasetError extends Error {}

export class CsvRow {
  constructor(
    private readonly location: string,
    private readonly cells: ReadonlyMap<string, string>,
    private readonly delimiter: string,
  ) {}

  getText(column: string): string {
    return this.cells.get(column) ?? '';
  }

  getNumber(column: string, min = -Infinity, max = Infinity): number {
    // Spreadsheets separate with semicolons where the comma is the decimal separator.
    const text =
      this.delimiter === ';' ? this.getText(column).replace(',', '.') : this.getText(column);
    if (!NUMBER_PATTERN.test(text)) throw this.createError(column, 'a number such as 61.5');
    const value = Number(text);
    if (value < min || value > max) throw this.createError(column, `between ${min} and ${max}`);
    return value;
  }

  createError(column: string, expected: string): DatasetError {
    return new DatasetError(
      `${this.location}: ${column} must be ${expected}, but is "${this.getText(column)}".`,
    );
  }
}

/** Returns the rows below the first line that names all `columns`, without the empty ones. */
export function readCsv(filePath: string, columns: readonly string[]): CsvRow[] {
  const text = readFileSync(filePath, 'utf8').replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const lines = Papa.parse<string[]>(text, { delimiter, transform: (cell) => cell.trim() }).data;
    const headerIndex = lines.findIndex((cells) =>
      columns.every((column) => cells.some((cell) => cell.toLowerCase() === column)),
    );
    const header = lines[headerIndex]?.map((cell) => cell.toLowerCase());
    if (!header) continue;

    return lines.flatMap((cells, index) =>
      index > headerIndex && cells.some(Boolean)
        ? [createRow(`${filePath}:${index + 1}`, header, cells, delimiter)]
        : [],
    );
  }
  throw new DatasetError(
    `${filePath}: found no header with the columns ${columns.join(', ')}. Expected CSV in UTF-8.`,
  );
}

function createRow(
  location: string,
  header: readonly string[],
  cells: readonly string[],
  delimiter: string,
): CsvRow {
  if (cells.slice(header.length).some(Boolean)) {
    throw new DatasetError(
      `${location}: expected ${header.length} fields, but found ${cells.length} in "${cells.join(delimiter)}".`,
    );
  }
  const entries = header.map((column, index) => [column, cells[index] ?? ''] as const);
  return new CsvRow(location, new Map(entries), delimiter);
}

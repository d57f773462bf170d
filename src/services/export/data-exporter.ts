import type { Transaction } from '../../database/database';
import { listExportedNights } from '../../database/repositories/exported-night-repository';
import type { NightCursor } from '../../database/repositories/night-repository';
import {
  listTableNames,
  readRowPage,
  type RowPage,
} from '../../database/repositories/table-repository';
import { type ExportedNight, formatCsvHeader, formatCsvRows } from '../../domain/export/nights-csv';
import { getZonedDate } from '../../domain/time/local-time';
import type { PlatformResult } from '../../platform/platform-result';
import type { ServiceContext } from '../service-context';

export type ExportFormat = 'json' | 'csv';

type AppendText = (text: string) => void;

const ROWS_PER_PAGE = 1000;

/** Writes an export page by page, so that its memory does not grow with the history. */
export class DataExporter {
  constructor(
    private readonly dependencies: Pick<
      ServiceContext,
      'clock' | 'database' | 'errorReporter' | 'fileSharer'
    >,
  ) {}

  /** Opens the share sheet with every table as JSON, or with the nights as CSV. */
  exportData(format: ExportFormat): PlatformResult {
    const { clock, fileSharer } = this.dependencies;
    const today = getZonedDate(clock.now(), clock.getTimeZone());
    return fileSharer.shareFile({
      name: `sleep-home-${today}.${format}`,
      writeContent: (appendText) =>
        format === 'json' ? this.writeJson(appendText) : this.writeCsv(appendText),
    });
  }

  /** Deletes the file of the last export. */
  async removeExternalData(): Promise<void> {
    const { errorReporter, fileSharer } = this.dependencies;
    const result = await fileSharer.deleteSharedFile();
    if (result.isErr()) errorReporter.reportError('data_removal_failed', result.error);
  }

  private async writeJson(appendText: AppendText): Promise<void> {
    const exportedAt = new Date(this.dependencies.clock.now()).toISOString();
    appendText(`{"exported_at":"${exportedAt}","tables":{`);
    for (const [index, tableName] of (await this.readPage(listTableNames)).entries()) {
      appendText(`${index === 0 ? '' : ','}\n${JSON.stringify(tableName)}:[`);
      await this.writeJsonRows(appendText, tableName);
      appendText(']');
    }
    appendText('\n}}\n');
  }

  private async writeJsonRows(appendText: AppendText, tableName: string): Promise<void> {
    let cursor: number | null = null;
    do {
      const afterRowId: number | null = cursor;
      const { rows, nextRowId }: RowPage = await this.readPage((transaction) =>
        readRowPage(transaction, tableName, ROWS_PER_PAGE, afterRowId),
      );
      if (afterRowId !== null && rows.length > 0) appendText(',');
      appendText(rows.map((row) => `\n${JSON.stringify(row)}`).join(','));
      cursor = nextRowId;
    } while (cursor !== null);
  }

  private async writeCsv(appendText: AppendText): Promise<void> {
    const now = this.dependencies.clock.now();
    const readNights = (cursor?: NightCursor): Promise<ExportedNight[]> =>
      this.readPage((transaction) => listExportedNights(transaction, now, cursor));
    appendText(formatCsvHeader());
    let nights = await readNights();
    while (nights.length > 0) {
      appendText(formatCsvRows(nights));
      nights = await readNights(nights.at(-1));
    }
  }

  /** Each page is its own read, so that the screen and a running night continue in between. */
  private async readPage<T>(query: (transaction: Transaction) => Promise<T>): Promise<T> {
    await this.dependencies.clock.yieldToEventLoop();
    return this.dependencies.database.read(query);
  }
}

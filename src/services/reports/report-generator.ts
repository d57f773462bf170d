import { dequal } from 'dequal';

import type { Transaction } from '../../database/database';
import {
  listCompleteNightsBetween,
  listLatestCompleteNights,
} from '../../database/repositories/night-repository';
import { findReport, listReports, saveReport } from '../../database/repositories/report-repository';
import {
  getPreviousWeekStart,
  getWeekEnd,
  RECENT_REPORT_ID,
  type WeeklyReport,
} from '../../domain/reports/weekly-report';
import {
  type ReportContent,
  type ReportInput,
  writeReport,
} from '../../domain/reports/write-report';
import { DAYS_PER_WEEK } from '../../domain/time/duration';
import {
  addDays,
  getZonedDate,
  listDates,
  resolveLocalTime,
  type LocalDate,
} from '../../domain/time/local-time';
import type { HistoryImporter } from '../history/history-importer';
import type { NightRecorder } from '../history/night-recorder';
import { createPhoneFormatter } from '../phone-formatter';
import type { ServiceContext } from '../service-context';
import type { DeadlineTimer } from '../task-runner';

type Dependencies = Pick<
  ServiceContext,
  'clock' | 'createId' | 'database' | 'phoneSystem' | 'settings' | 'tasks'
> & {
  historyImporter: HistoryImporter;
  nightRecorder: NightRecorder;
};

/** Writes the weekly reports, on the phone. */
export class ReportGenerator {
  private readonly mondayTimer: DeadlineTimer;

  constructor(private readonly dependencies: Dependencies) {
    this.mondayTimer = dependencies.tasks.createTimer('report_failed', () =>
      this.generateDueReports(),
    );
  }

  start(): void {
    const { historyImporter, nightRecorder, tasks } = this.dependencies;
    const generateInBackground = (): void =>
      tasks.runInBackground('report_failed', () => this.generateDueReports());
    tasks.runOnForeground('report_failed', () => this.generateDueReports());
    nightRecorder.events.on('nightsChanged', generateInBackground);
    historyImporter.events.on('finished', generateInBackground);
    generateInBackground();
  }

  /** `id` is a stored report's, or `RECENT_REPORT_ID` for "Last 7 nights". */
  readReport(id: string): Promise<WeeklyReport | null> {
    return this.dependencies.database.read((transaction) =>
      id === RECENT_REPORT_ID ? this.createRecentReport(transaction) : findReport(transaction, id),
    );
  }

  /** Writes the report again from the current nights, goal and locale. */
  regenerateReport(id: string): Promise<WeeklyReport | null> {
    if (id === RECENT_REPORT_ID) return this.readReport(id);
    return this.dependencies.database.write(async (transaction) => {
      const storedReport = await findReport(transaction, id);
      if (!storedReport) return null;
      const report = await this.createWeekReport(transaction, id, storedReport.weekStart);
      await saveReport(transaction, report);
      return report;
    });
  }

  /**
   * Covers each week from the latest report to the one that ended on Sunday. That includes the
   * latest report itself, because its nights can arrive after it. A week without nights has none.
   */
  async generateDueReports(): Promise<void> {
    const { clock, createId, database } = this.dependencies;
    const dueWeekStart = getPreviousWeekStart(this.getToday());
    const nextMonday = addDays(dueWeekStart, 2 * DAYS_PER_WEEK);
    this.mondayTimer.setDeadline(resolveLocalTime(nextMonday, 0, clock.getTimeZone()));

    await database.write(async (transaction) => {
      const [latestReport] = await listReports(transaction, 1);
      let weekStart = latestReport?.weekStart ?? dueWeekStart;
      for (; weekStart <= dueWeekStart; weekStart = addDays(weekStart, DAYS_PER_WEEK)) {
        const storedReport = latestReport?.weekStart === weekStart ? latestReport : null;
        const report = await this.createWeekReport(
          transaction,
          storedReport?.id ?? createId(),
          weekStart,
        );
        const hasNewNights = storedReport
          ? !dequal(report.days, storedReport.days)
          : report.nightCount > 0;
        if (hasNewNights) await saveReport(transaction, report);
      }
    });
  }

  private async createWeekReport(
    transaction: Transaction,
    id: string,
    weekStart: LocalDate,
  ): Promise<WeeklyReport> {
    const weekEnd = getWeekEnd(weekStart);
    const previousWeekStart = addDays(weekStart, -DAYS_PER_WEEK);
    const content = this.writeContent({
      dates: listDates(weekStart, DAYS_PER_WEEK),
      nights: await listCompleteNightsBetween(transaction, weekStart, weekEnd),
      previousNights: await listCompleteNightsBetween(
        transaction,
        previousWeekStart,
        getWeekEnd(previousWeekStart),
      ),
    });
    return { ...content, id, weekStart, weekEnd, createdAt: this.dependencies.clock.now() };
  }

  private async createRecentReport(transaction: Transaction): Promise<WeeklyReport> {
    const latestNights = await listLatestCompleteNights(transaction, 2 * DAYS_PER_WEEK);
    const nights = latestNights.slice(0, DAYS_PER_WEEK).reverse();
    const dates = nights.map(({ wakeDate }) => wakeDate);
    return {
      ...this.writeContent({ dates, nights, previousNights: latestNights.slice(DAYS_PER_WEEK) }),
      id: RECENT_REPORT_ID,
      weekStart: dates[0] ?? this.getToday(),
      weekEnd: dates.at(-1) ?? this.getToday(),
      createdAt: this.dependencies.clock.now(),
    };
  }

  private writeContent(input: Omit<ReportInput, 'goalMin'>): ReportContent {
    const { goalMin } = this.dependencies.settings.getSettings();
    return writeReport({ ...input, goalMin }, createPhoneFormatter(this.dependencies));
  }

  private getToday(): LocalDate {
    const { clock } = this.dependencies;
    return getZonedDate(clock.now(), clock.getTimeZone());
  }
}

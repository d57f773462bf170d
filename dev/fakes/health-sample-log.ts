import type { HealthSample } from '../../src/domain/sleep/health-samples';
import { DAY_MS } from '../../src/domain/time/duration';
import type { Interval, Timestamp } from '../../src/domain/time/timestamp';
import type { HealthChanges } from '../../src/platform/health-store';

/** The fake health store's samples of one type. An anchor is an index into `entries`. */
export class HealthSampleLog {
  private readonly entries: { sample: HealthSample; isDeletion: boolean }[] = [];
  private readonly samplesById = new Map<string, HealthSample>();
  /** Keeps a query's cost independent of the years of samples around it. */
  private readonly samplesByDay = new Map<number, HealthSample[]>();

  addSample(sample: HealthSample): void {
    this.entries.push({ sample, isDeletion: false });
    this.samplesById.set(sample.id, sample);
    for (const dayIndex of listDayIndexes(sample)) {
      const daySamples = this.samplesByDay.get(dayIndex) ?? [];
      daySamples.push(sample);
      this.samplesByDay.set(dayIndex, daySamples);
    }
  }

  /** Returns the samples that this log held. */
  deleteSamples(ids: readonly string[]): HealthSample[] {
    const samples = ids.flatMap((id) => this.samplesById.get(id) ?? []);
    for (const sample of samples) {
      this.samplesById.delete(sample.id);
      this.entries.push({ sample, isDeletion: true });
    }
    return samples;
  }

  listSamples(interval: Interval): HealthSample[] {
    const samples = listDayIndexes(interval).flatMap((day) => this.samplesByDay.get(day) ?? []);
    return [...new Set(samples)].filter(
      ({ id, startAt, endAt }) =>
        endAt >= interval.startAt && startAt <= interval.endAt && this.samplesById.has(id),
    );
  }

  listChanges(anchor: string | null, sinceAt: Timestamp, pageSize: number): HealthChanges {
    const samples: HealthSample[] = [];
    const deletedIds: string[] = [];
    const isPageFull = (): boolean => samples.length + deletedIds.length >= pageSize;
    let index = Number(anchor ?? 0);
    for (let entry = this.entries[index]; entry && !isPageFull(); entry = this.entries[++index]) {
      if (entry.sample.endAt <= sinceAt) continue;
      if (entry.isDeletion) deletedIds.push(entry.sample.id);
      else if (this.samplesById.has(entry.sample.id)) samples.push(entry.sample);
    }
    return { samples, deletedIds, anchor: String(index), hasMore: isPageFull() };
  }
}

function listDayIndexes({ startAt, endAt }: Interval): number[] {
  const firstIndex = Math.floor(startAt / DAY_MS);
  const dayCount = Math.max(1, Math.floor(endAt / DAY_MS) - firstIndex + 1);
  return Array.from({ length: dayCount }, (_, offset) => firstIndex + offset);
}

// Provides `localStorage` on an iPhone.
import 'expo-sqlite/localStorage/install';

import type { HealthEntry } from './health-journal';
import type { World } from './world';
import { MINUTE_MS } from '../../../src/domain/time/duration';
import type { Timestamp } from '../../../src/domain/time/timestamp';
import { MAX_CLOCK_STEP_MS } from '../../entry/run-clock';
import type { PlaybackPlan } from '../night/playback-plan';

const SNAPSHOT_KEY = 'sleep-home.simulator.snapshot';
const TIME_KEY = 'sleep-home.simulator.time';

/** What a reload must keep, because the app's database survives it. */
export interface Snapshot {
  world: World;
  healthEntries: readonly HealthEntry[];
  plan: PlaybackPlan | null;
}

export function loadSnapshot(): (Snapshot & { resumeAt: Timestamp }) | null {
  const json = localStorage.getItem(SNAPSHOT_KEY);
  const resumeAt = loadTime();
  return json === null || resumeAt === 0 ? null : { ...(JSON.parse(json) as Snapshot), resumeAt };
}

export function saveSnapshot({ world, healthEntries, plan }: Snapshot): void {
  localStorage.setItem(SNAPSHOT_KEY, JSON.stringify({ world, healthEntries, plan }));
}

/** Stores a time past the clock's next step, so that no row is ever newer than the stored time. */
export function saveTime(at: Timestamp): void {
  const resumeAt = Math.ceil((at + MAX_CLOCK_STEP_MS) / MINUTE_MS) * MINUTE_MS;
  if (resumeAt > loadTime()) localStorage.setItem(TIME_KEY, String(resumeAt));
}

export function deleteSnapshot(): void {
  localStorage.removeItem(SNAPSHOT_KEY);
  localStorage.removeItem(TIME_KEY);
}

function loadTime(): Timestamp {
  return Number(localStorage.getItem(TIME_KEY));
}

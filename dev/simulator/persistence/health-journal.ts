import type { FakeHealthStore, NewHealthSample } from '../../fakes/fake-health-store';
import { listHealthSamples } from '../../generators/generate-history';
import { generateNight, type NightOptions } from '../../generators/generate-night';

/** A whole generated night is recorded by its options, which are far smaller than its samples. */
export type HealthEntry = { night: NightOptions } | { samples: NewHealthSample[] };

/**
 * Records what the simulator adds to the health store. Adding the same entries to a new store gives
 * the same sample ids and anchors, which the app's database refers to.
 */
export class HealthJournal {
  entries: readonly HealthEntry[] = [];

  constructor(private readonly healthStore: FakeHealthStore) {}

  addEntry(entry: HealthEntry): void {
    this.entries = [...this.entries, entry];
    this.healthStore.addSamples(
      'night' in entry ? listHealthSamples(generateNight(entry.night)) : entry.samples,
    );
  }
}

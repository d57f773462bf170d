import type { StageModel } from '../../domain/staging/stage-model';
import type { Transaction } from '../database';
import { SINGLE_ROW_ID } from '../schema/single-row';
import { personalModelTable } from '../schema/staging';

export interface TrainingResult {
  /** Identifies the nights and features that were trained on. */
  fingerprint: string;
  usableNightCount: number;
  /** `null` when those nights did not suffice. */
  model: StageModel | null;
}

export async function findTrainingResult(transaction: Transaction): Promise<TrainingResult | null> {
  return (await transaction.select().from(personalModelTable).get()) ?? null;
}

export async function saveTrainingResult(
  transaction: Transaction,
  result: TrainingResult,
): Promise<void> {
  await transaction
    .insert(personalModelTable)
    .values({ id: SINGLE_ROW_ID, ...result })
    .onConflictDoUpdate({ target: personalModelTable.id, set: result });
}

import type { AutomationState } from '../../domain/automation/automation-state';
import type { Transaction } from '../database';
import { automationStateTable } from '../schema/recipes';
import { SINGLE_ROW_ID } from '../schema/single-row';

export async function findAutomationState(
  transaction: Transaction,
): Promise<AutomationState | null> {
  return (await transaction.select().from(automationStateTable).get())?.state ?? null;
}

export async function saveAutomationState(
  transaction: Transaction,
  state: AutomationState,
): Promise<void> {
  await transaction
    .insert(automationStateTable)
    .values({ id: SINGLE_ROW_ID, state })
    .onConflictDoUpdate({ target: automationStateTable.id, set: { state } });
}

import { actionLogTable } from '../../src/database/schema/recipes';
import type { Services } from '../../src/services/create-services';
import { generateActionLog } from '../generators/generate-action-log';
import { insertRows } from '../generators/insert-rows';
import { Random } from '../generators/random';
import {
  storeGeneratedNights,
  type StoreNightsOptions,
} from '../generators/store-generated-nights';

export const HISTORY_NIGHT_COUNT = 90;

/** Fills the dates that have no night yet, and returns the number of nights that it added. */
export async function loadHistory(
  services: Services,
  options: StoreNightsOptions = { nightCount: HISTORY_NIGHT_COUNT },
): Promise<number> {
  const nights = await storeGeneratedNights(services, options);
  const random = new Random(1);
  const entries = nights.flatMap((night) => generateActionLog(night, random));
  await services.database.write((transaction) => insertRows(transaction, actionLogTable, entries));
  await services.reportGenerator.generateDueReports();
  return nights.length;
}

import type { Transaction } from './database';

/**
 * Builds a query once for each database. Drizzle takes longer to build a small query than SQLite
 * takes to run it, which adds up for a query that runs on every delivery of a night.
 */
export function prepareQuery<Query>(
  buildQuery: (transaction: Transaction) => { prepare(): Query },
): (transaction: Transaction) => Query {
  const queries = new WeakMap<Transaction, Query>();
  return (transaction) => {
    const query = queries.get(transaction) ?? buildQuery(transaction).prepare();
    queries.set(transaction, query);
    return query;
  };
}

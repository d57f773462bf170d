import {
  keepPreviousData,
  QueryCache,
  QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import { useServices } from './use-services';
import type { Transaction } from '../database/database';
import type { ErrorReporter } from '../platform/error-reporter';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

interface DatabaseQuery<Data> {
  /** A unique name, followed by every value that `read` uses. */
  key: readonly unknown[];
  /** A write to any of them runs `read` again. */
  tables: readonly Table[];
  /** Must not resolve to `undefined`. */
  read: (transaction: Transaction) => Promise<Data>;
  /** Returns the previous key's data, instead of none, while a new key loads. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Data>({
  key,
  tables,
  read,
  keepsPreviousData = false,
}: DatabaseQuery<Data>): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(read),
    meta: { tableNames: tables.map((table) => getTableName(table)) },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
  });
}

export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  return new QueryClient({
    // By default, queries would pause while the phone is offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error) => errorReporter.reportError('query_failed', error),
    }),
  });
}

export async function invalidateTables(
  queryClient: QueryClient,
  tableNames: ReadonlySet<string>,
): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.tableNames.some((name) => tableNames.has(name)) ?? false,
  });
}

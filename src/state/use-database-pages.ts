import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import { useServices } from './use-services';
import type { Transaction } from '../database/database';

interface Page<Item, Cursor> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: Cursor | null;
}

interface PagedDatabaseQuery<Item, Cursor> {
  key: readonly unknown[];
  /** A write to any of them reads the loaded pages again. */
  tables: readonly Table[];
  /** `cursor` is `null` for the first page. */
  readPage: (transaction: Transaction, cursor: Cursor | null) => Promise<Page<Item, Cursor>>;
}

/** `useDatabaseQuery` for a list that loads as it scrolls. `data` holds the items of all pages. */
export function useDatabasePages<Item, Cursor>({
  key,
  tables,
  readPage,
}: PagedDatabaseQuery<Item, Cursor>): UseInfiniteQueryResult<Item[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) =>
      database.read((transaction) => readPage(transaction, pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    meta: { tableNames: tables.map((table) => getTableName(table)) },
    staleTime: Infinity,
  });
}

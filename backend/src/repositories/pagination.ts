import { idSchema, notesSchema, type Page, type PageQuery } from '@liftline/domain';
import type { Knex } from 'knex';
import { z } from 'zod';
import { prepareQuery } from '../db/preparedStatements';
import { createValidationError } from '../errors';

/** A total order for keyset pagination: by `sortExpression`, then by `idColumn`. */
export interface SortOrder<Row> {
  /** SQL written in this repository layer, never request input. */
  sortExpression: string;
  sortType: keyof typeof SORT_VALUE_SCHEMAS;
  /** Breaks ties. Omitted when `sortExpression` is unique, so that its index gives the order. */
  idColumn?: string;
  direction: 'asc' | 'desc';
  getSortValue: (row: Row) => string;
}

const UUID_LENGTH = 36;

const SORT_VALUE_SCHEMAS = {
  text: notesSchema,
  integer: z.string().regex(/^\d{1,9}$/),
  // PostgreSQL has no year 0.
  timestamp: z.iso.datetime().refine((timestamp) => !timestamp.startsWith('0000')),
};

function decodeCursor(cursor: string, sortType: keyof typeof SORT_VALUE_SCHEMAS): [string, string] {
  const text = Buffer.from(cursor, 'base64url').toString();
  const result = z
    .tuple([SORT_VALUE_SCHEMAS[sortType], idSchema])
    .safeParse([text.slice(UUID_LENGTH), text.slice(0, UUID_LENGTH)]);
  if (!result.success) {
    throw createValidationError({ cursor: 'cursor must be the nextCursor of an earlier page' });
  }
  return result.data;
}

/** `prepareQuery` states which queries can set `isPrepared`. */
export async function selectPage<Row extends { id: string }>(
  query: Knex.QueryBuilder,
  order: SortOrder<Row>,
  { cursor, limit }: PageQuery,
  { isPrepared } = { isPrepared: false },
): Promise<Page<Row>> {
  const { sortExpression, idColumn, direction } = order;
  const sortKeys = idColumn ? [sortExpression, idColumn] : [sortExpression];
  if (cursor) {
    const operator = direction === 'asc' ? '>' : '<';
    query.whereRaw(
      `(${sortKeys.join()}) ${operator} (${sortKeys.map(() => '?').join()})`,
      decodeCursor(cursor, order.sortType).slice(0, sortKeys.length),
    );
  }
  query.orderByRaw(sortKeys.map((sortKey) => `${sortKey} ${direction}`).join()).limit(limit + 1);
  const rows = (await (isPrepared ? prepareQuery(query) : query)) as Row[];

  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem
      ? Buffer.from(lastItem.id + order.getSortValue(lastItem)).toString('base64url')
      : null,
  };
}

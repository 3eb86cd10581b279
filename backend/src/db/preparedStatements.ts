import { hash } from 'node:crypto';
import type { Knex } from 'knex';

/**
 * Runs the finished `query` as a prepared statement, which a connection parses and plans once. For
 * frequent statements with few distinct texts, whose best plan does not depend on the values. The
 * query must name its result columns: a prepared `*` fails after a migration adds a column.
 *
 * Pass a unique `name` if the SQL text never varies, which saves compiling the query twice.
 */
export function prepareQuery<Query extends Knex.QueryBuilder>(
  query: Query,
  name = hash('sha1', query.toSQL().sql),
): Query {
  query.options({ name });
  return query;
}

/** Runs finished SQL as a prepared statement. Its rows keep the keys that the SQL gives them. */
export async function runPreparedSql<Row>(
  database: Knex,
  sql: string,
  bindings: readonly Knex.RawBinding[],
): Promise<Row[]> {
  const { rows } = await database
    .raw<{ rows: Row[] }>(sql, bindings)
    .options({ name: hash('sha1', sql) });
  return rows;
}

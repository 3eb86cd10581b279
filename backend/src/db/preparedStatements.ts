import { hash } from 'node:crypto';
import type { Knex } from 'knex';

/**
 * Runs the finished `query` as a named prepared statement, which a connection parses and plans once.
 * For frequent statements with few distinct texts, whose best plan does not depend on the values.
 * The query must name its result columns: a prepared `*` fails after a migration adds a column.
 */
export function prepareQuery<Query extends Knex.QueryBuilder | Knex.Raw>(query: Query): Query {
  query.options({ name: hash('sha1', query.toSQL().sql) });
  return query;
}

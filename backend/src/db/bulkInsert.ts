import type { Knex } from 'knex';

/**
 * Inserts `rows` with one array parameter per column, which is several times faster than one
 * parameter per value. Skips rows that violate a unique index, and returns the inserted count.
 */
export async function insertRows<Row extends object>(
  database: Knex,
  tableName: string,
  columnTypes: Record<keyof Row & string, string>,
  rows: Row[],
): Promise<number> {
  const columns = Object.keys(columnTypes) as (keyof Row & string)[];
  const parameters = columns.map((column) => `?::${columnTypes[column]}[]`);
  const columnValues = columns.map((column) => rows.map((row) => row[column]) as Knex.Value);
  const { rowCount } = await database.raw<{ rowCount: number }>(
    `insert into ?? (??) select * from unnest(${parameters.join(', ')}) on conflict do nothing`,
    [tableName, columns, ...columnValues],
  );
  return rowCount;
}

/** Updates the planner's statistics after a bulk insert, ahead of autovacuum. */
export async function analyzeTable(database: Knex, tableName: string): Promise<void> {
  await database.raw('analyze ??', [tableName]);
}

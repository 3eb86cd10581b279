import { camelCase, isPlainObject, mapKeys, memoize, range, snakeCase } from 'es-toolkit';
import knex, { type Knex, type KnexPool } from 'knex';
import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 3000;

const convertToSnakeCase = memoize(snakeCase);
const convertToCamelCase = memoize(camelCase);

/** Converts the keys of a row, or of each row of an array. Values of JSON columns are unchanged. */
function convertResultKeys(result: unknown): unknown {
  if (Array.isArray(result)) {
    return result.map(convertResultKeys);
  }
  return isPlainObject(result)
    ? mapKeys(result, (_value, key) => convertToCamelCase(String(key)))
    : result;
}

pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * Creates a connection pool whose rows have the API's form: camelCase keys, ISO 8601 timestamps
 * and numeric counts. The query builder takes camelCase identifiers; raw SQL uses snake_case.
 */
export function createConnectionPool(
  databaseUrl: string,
  connectionOptions: Knex.PgConnectionConfig = {},
  poolOptions: Knex.PoolConfig = {},
): Knex {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      ...connectionOptions,
    },
    pool: { min: 0, max: 10, ...poolOptions },
    // Well below the app's 15 s request timeout.
    acquireConnectionTimeout: 8000,
    wrapIdentifier: (identifier, quote) =>
      quote(identifier === '*' ? identifier : convertToSnakeCase(identifier)),
    postProcessResponse: convertResultKeys,
    // Knex warns about connection failures that it also throws; callers log those.
    log: { warn: () => undefined },
  });
}

/** A destroyed `database` has no pool. */
function findPool(database: Knex): KnexPool | undefined {
  return (database.client as { pool?: KnexPool }).pool;
}

/** Counts a transaction as one query. */
export function countPendingQueries(database: Knex): number {
  const pool = findPool(database);
  return pool ? pool.numUsed() + pool.numPendingAcquires() : 0;
}

/**
 * Resets the idle timeout of every free connection. The pool would otherwise shrink between bursts,
 * and each burst would wait for new connections and for their statements to be prepared again.
 */
export async function pingFreeConnections(database: Knex): Promise<void> {
  const freeCount = findPool(database)?.numFree() ?? 0;
  await Promise.all(range(freeCount).map(() => database.raw('select 1')));
}

import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
// SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57 operator intervention.
// 25006 is a write to a standby, as during a failover.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|25006|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOST|ENET|EAI_AGAIN)/;
// pg and Knex raise these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|not queryable|timeout expired|Timeout acquiring a connection/;

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraintName
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  // PostgreSQL refuses or ends a session with a FATAL error.
  if (error instanceof pg.DatabaseError && error.severity === 'FATAL') {
    return true;
  }
  const code = 'code' in error ? String(error.code) : '';
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
}

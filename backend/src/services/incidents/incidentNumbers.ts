import { memoize } from 'es-toolkit';
import type { Knex } from 'knex';
import { incrementIncidentCounter } from '../../repositories/incidents/incidentRows';

// The Swedish locale orders a date as YY-MM-DD.
const getDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      year: '2-digit',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Returns YYMMDD-NNNN for the date of `createdAt` in `timeZone`. NNNN grows past four digits. */
export async function allocateIncidentNumber(
  transaction: Knex.Transaction,
  createdAt: Date,
  timeZone: string,
): Promise<string> {
  const datePrefix = getDateFormat(timeZone).format(createdAt).replaceAll('-', '');
  const sequence = await incrementIncidentCounter(transaction, datePrefix);
  return `${datePrefix}-${String(sequence).padStart(4, '0')}`;
}

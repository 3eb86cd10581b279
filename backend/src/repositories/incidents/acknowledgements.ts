import type { AcknowledgementCause, PendingAcknowledgement } from '@liftline/domain';
import type { Knex } from 'knex';
import { prepareQuery } from '../../db/preparedStatements';

interface PendingAcknowledgementRow extends PendingAcknowledgement {
  incidentId: string;
  version: number;
}

/** An organization awaits one event per incident. A moved pin does not replace a graver cause. */
export function buildAcknowledgementUpsert(
  database: Knex,
  row: PendingAcknowledgementRow,
): Knex.QueryBuilder {
  const refreshedColumns = ['version', 'createdAt', 'lastAlertedAt'];
  return database('pendingAcknowledgements')
    .insert({ ...row, lastAlertedAt: row.createdAt })
    .onConflict(['incidentId', 'orgId'])
    .merge(row.cause === 'pin_moved' ? refreshedColumns : [...refreshedColumns, 'cause']);
}

/** Deletes the row unless its event is newer than `seenVersion`, and returns its cause. */
export async function deletePendingAcknowledgement(
  database: Knex,
  incidentId: string,
  orgId: string,
  seenVersion: number,
): Promise<AcknowledgementCause | undefined> {
  const [row] = await prepareQuery(
    database<PendingAcknowledgementRow>('pendingAcknowledgements')
      .where({ incidentId, orgId })
      .where('version', '<=', seenVersion)
      .delete()
      .returning('cause'),
    'deletePendingAcknowledgement',
  );
  return row?.cause;
}

export async function updateAcknowledgementCause(
  database: Knex,
  incidentId: string,
  orgId: string,
  cause: AcknowledgementCause,
): Promise<void> {
  await database('pendingAcknowledgements').where({ incidentId, orgId }).update({ cause });
}

/** The conditional UPDATE gives each due row to exactly one server process. */
export function claimDueAcknowledgements(
  database: Knex,
  { now, alertedBefore, createdAfter }: Record<'now' | 'alertedBefore' | 'createdAfter', Date>,
): Promise<PendingAcknowledgementRow[]> {
  return database('pendingAcknowledgements')
    .where('lastAlertedAt', '<=', alertedBefore)
    .where('createdAt', '>', createdAfter)
    .update({ lastAlertedAt: now })
    .returning<PendingAcknowledgementRow[]>('*');
}

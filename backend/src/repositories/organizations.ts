import type { Organization } from '@liftline/domain';
import type { Knex } from 'knex';
import { getOnlyRow } from './rows';

export async function insertOrganization(
  database: Knex,
  organization: Omit<Organization, 'id' | 'createdAt'>,
): Promise<Organization> {
  return getOnlyRow(
    await database<Organization>('organizations').insert(organization).returning('*'),
  );
}

export async function selectOrganization(database: Knex, orgId: string): Promise<Organization> {
  return getOnlyRow(await database<Organization>('organizations').where({ id: orgId }));
}

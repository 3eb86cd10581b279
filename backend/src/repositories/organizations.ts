import type { Organization, OrganizationUpdate } from '@liftline/domain';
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

export function findOrganization(database: Knex, orgId: string): Promise<Organization | undefined> {
  return database<Organization>('organizations').where({ id: orgId }).first();
}

export async function updateOrganizationRow(
  database: Knex,
  orgId: string,
  changes: OrganizationUpdate,
): Promise<void> {
  await database<Organization>('organizations').where({ id: orgId }).update(changes);
}

/** Every organization by name, with the ids of those that it is linked to in either direction. */
export function selectAllOrganizations(
  database: Knex,
): Promise<(Organization & { linkedOrgIds: string[] })[]> {
  return database('organizations')
    .select(
      '*',
      database.raw(`array(
        select transport_org_id from organization_links where requesting_org_id = organizations.id
        union all
        select requesting_org_id from organization_links where transport_org_id = organizations.id
      ) as linked_org_ids`),
    )
    .orderByRaw('lower(name), id');
}

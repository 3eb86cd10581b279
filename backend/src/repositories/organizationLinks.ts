import type { LinkedOrganization, Page, PageQuery, TransportCompany } from '@liftline/domain';
import type { Knex } from 'knex';
import { AIRCRAFT_IS_AVAILABLE } from './aircraft';
import { selectPage } from './pagination';

export interface OrganizationLink {
  requestingOrgId: string;
  transportOrgId: string;
}

const AVAILABLE_AIRCRAFT_COUNT = `(
  select json_build_object(
    'rotor', count(*) filter (where mode = 'rotor'),
    'fixed', count(*) filter (where mode = 'fixed'),
    'ground', count(*) filter (where mode = 'ground')
  )
  from aircraft
  where aircraft.org_id = organizations.id and ${AIRCRAFT_IS_AVAILABLE}
) as available_aircraft_count`;

export async function insertOrganizationLink(
  database: Knex,
  link: OrganizationLink,
): Promise<void> {
  await database('organizationLinks').insert(link).onConflict().ignore();
}

export async function deleteOrganizationLink(
  database: Knex,
  link: OrganizationLink,
): Promise<void> {
  await database('organizationLinks').where(link).delete();
}

export async function hasOrganizationLink(
  database: Knex,
  link: OrganizationLink,
): Promise<boolean> {
  return (await database<OrganizationLink>('organizationLinks').where(link).first()) !== undefined;
}

/** Links in both directions, ordered by name. */
export function selectLinkedOrganizations(
  database: Knex,
  orgId: string,
  pageQuery: PageQuery,
): Promise<Page<LinkedOrganization>> {
  const query = database('organizations')
    .select('id', 'name', 'kind', 'dispatchPhone')
    .whereRaw(
      `id in (
        select transport_org_id from organization_links where requesting_org_id = :orgId
        union all
        select requesting_org_id from organization_links where transport_org_id = :orgId
      )`,
      { orgId },
    );

  return selectPage<LinkedOrganization>(
    query,
    {
      sortExpression: 'name',
      sortType: 'text',
      idColumn: 'id',
      direction: 'asc',
      getSortValue: (organization) => organization.name,
    },
    pageQuery,
  );
}

/** Oldest link first. */
export function selectLinkedTransportCompanies(
  database: Knex,
  requestingOrgId: string,
  pageQuery: PageQuery,
): Promise<Page<TransportCompany>> {
  const query = database('organizationLinks')
    .join('organizations', 'organizations.id', 'transportOrgId')
    .where({ requestingOrgId })
    .select(
      'id',
      'name',
      'dispatchPhone',
      'organizationLinks.createdAt as linkedAt',
      database.raw(AVAILABLE_AIRCRAFT_COUNT),
    );

  return selectPage<TransportCompany & { linkedAt: string }>(
    query,
    {
      sortExpression: 'organization_links.created_at',
      sortType: 'timestamp',
      idColumn: 'organizations.id',
      direction: 'asc',
      getSortValue: (company) => company.linkedAt,
    },
    pageQuery,
  );
}

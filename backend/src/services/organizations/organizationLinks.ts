import type { LinkedOrganization, OrganizationKind, Page, PageQuery } from '@liftline/domain';
import type { Knex } from 'knex';
import { ApiError, createNotFoundError } from '../../errors';
import { publishNotification } from '../../repositories/notifications';
import {
  deleteOrganizationLink,
  insertOrganizationLink,
  selectLinkedOrganizations,
  type OrganizationLink,
} from '../../repositories/organizationLinks';
import { findOrganization } from '../../repositories/organizations';
import type { UserContext } from '../context';

async function requireOrganizationKind(
  database: Knex,
  orgId: string,
  expectedKinds: OrganizationKind[],
): Promise<void> {
  const organization = await findOrganization(database, orgId);
  if (!organization) {
    throw createNotFoundError('Organization', orgId);
  }
  if (!expectedKinds.includes(organization.kind)) {
    throw new ApiError(
      'VALIDATION_FAILED',
      `Organization ${orgId} has kind ${organization.kind}, expected ${expectedKinds.join(' or ')}`,
    );
  }
}

async function changeLink(
  database: Knex,
  link: OrganizationLink,
  writeLink: (transaction: Knex, link: OrganizationLink) => Promise<void>,
): Promise<void> {
  await requireOrganizationKind(database, link.requestingOrgId, ['agency', 'hospital']);
  await requireOrganizationKind(database, link.transportOrgId, ['transport_company']);
  await database.transaction(async (transaction) => {
    await writeLink(transaction, link);
    for (const orgId of [link.requestingOrgId, link.transportOrgId]) {
      await publishNotification(transaction, { kind: 'organizationChanged', orgId });
    }
  });
}

export function linkOrganizations(database: Knex, link: OrganizationLink): Promise<void> {
  return changeLink(database, link, insertOrganizationLink);
}

/** Stops new requests. Existing incidents stay open to both organizations. */
export function unlinkOrganizations(database: Knex, link: OrganizationLink): Promise<void> {
  return changeLink(database, link, deleteOrganizationLink);
}

export function listLinkedOrganizations(
  { database, actor }: UserContext,
  pageQuery: PageQuery,
): Promise<Page<LinkedOrganization>> {
  return selectLinkedOrganizations(database, actor.orgId, pageQuery);
}

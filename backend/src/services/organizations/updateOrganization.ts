import type { Organization, OrganizationUpdate } from '@liftline/domain';
import { publishNotification } from '../../repositories/notifications';
import { selectOrganization, updateOrganizationRow } from '../../repositories/organizations';
import type { UserContext } from '../context';

export function updateOrganization(
  { database, actor: { orgId } }: UserContext,
  update: OrganizationUpdate,
): Promise<Organization> {
  return database.transaction(async (transaction) => {
    if (Object.keys(update).length > 0) {
      await updateOrganizationRow(transaction, orgId, update);
      await publishNotification(transaction, { kind: 'organizationChanged', orgId });
    }
    return selectOrganization(transaction, orgId);
  });
}

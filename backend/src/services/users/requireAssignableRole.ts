import { ROLES_BY_ORGANIZATION_KIND, type OrganizationKind, type Role } from '@liftline/domain';
import { createValidationError } from '../../errors';

export function requireAssignableRole(orgKind: OrganizationKind, role: Role): void {
  if (!ROLES_BY_ORGANIZATION_KIND[orgKind].includes(role)) {
    throw createValidationError({ role: 'Choose a role that your organization uses' });
  }
}

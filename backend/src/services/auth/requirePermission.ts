import { hasPermission, type Action, type Principal } from '@liftline/domain';
import { ApiError } from '../../errors';

export function requirePermission(principal: Principal, action: Action): void {
  if (!hasPermission(principal, action)) {
    throw new ApiError(
      'FORBIDDEN',
      `Role ${principal.role} in an organization of kind ${principal.orgKind} lacks permission ${action}`,
    );
  }
}

import type { OrganizationKind } from './schemas/organization';
import { ROLES, type Role } from './schemas/user';

/** The attributes of a user that decide what they may do. */
export interface Principal {
  role: Role;
  orgKind: OrganizationKind;
}

interface Permission {
  roles: readonly Role[];
  /** Restricts the action to members of this kind of organization. */
  orgKind?: OrganizationKind;
}

export const ROLES_BY_ORGANIZATION_KIND: Record<OrganizationKind, readonly Role[]> = {
  agency: ['dispatcher', 'ems', 'admin'],
  hospital: ['dispatcher', 'ems', 'admin'],
  transport_company: ['comm_specialist', 'admin'],
};

const PERMISSIONS = {
  sendMessage: { roles: ROLES },
  createSceneCall: { roles: ['dispatcher', 'ems'] },
  createTransfer: { roles: ['dispatcher'] },
  cancelIncident: { roles: ['dispatcher', 'ems'] },
  updateIncidentDetails: { roles: ['dispatcher', 'ems', 'comm_specialist'] },
  acknowledgeIncident: { roles: ['dispatcher', 'ems', 'comm_specialist'] },
  acceptIncident: { roles: ['comm_specialist'] },
  declineIncident: { roles: ['comm_specialist'] },
  advanceIncident: { roles: ['comm_specialist'] },
  reassignIncident: { roles: ['comm_specialist'] },
  abortIncident: { roles: ['comm_specialist'] },
  reportPosition: { roles: ['comm_specialist'] },
  readAircraft: { roles: ['comm_specialist', 'admin'], orgKind: 'transport_company' },
  setAircraftService: { roles: ['comm_specialist', 'admin'], orgKind: 'transport_company' },
  manageAircraft: { roles: ['admin'], orgKind: 'transport_company' },
  manageUsers: { roles: ['admin'] },
  managePlaces: { roles: ['admin'] },
  manageOrganization: { roles: ['admin'] },
} satisfies Record<string, Permission>;

export type Action = keyof typeof PERMISSIONS;

export function hasPermission(principal: Principal, action: Action): boolean {
  const { roles, orgKind }: Permission = PERMISSIONS[action];
  return roles.includes(principal.role) && (orgKind === undefined || orgKind === principal.orgKind);
}

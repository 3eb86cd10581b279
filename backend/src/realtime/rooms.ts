export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getOrganizationRoom(orgId: string): string {
  return `org:${orgId}`;
}

export function getIncidentRoom(incidentId: string): string {
  return `incident:${incidentId}`;
}

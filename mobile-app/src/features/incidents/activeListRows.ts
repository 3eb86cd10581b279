import { isTurnedDown, type Incident } from '@liftline/domain';
import { findPendingAcknowledgement } from './findAcknowledgement';

const SECTION_TITLES = ['Pending', 'Needs attention', 'In progress'] as const;
type SectionTitle = (typeof SECTION_TITLES)[number];

export type ActiveListRow = Incident | { id: string; sectionTitle: SectionTitle };

function getSectionTitle(incident: Incident, orgId: string): SectionTitle {
  const isRequester = incident.requestingOrgId === orgId;
  if (incident.status === 'requested' && !isRequester) {
    return 'Pending';
  }
  return findPendingAcknowledgement(incident, orgId) || (isTurnedDown(incident) && isRequester)
    ? 'Needs attention'
    : 'In progress';
}

/** Groups incidents into sections. Pending requests are oldest first, and all others newest first. */
export function buildActiveListRows(incidents: Incident[], orgId: string): ActiveListRow[] {
  const newestFirst = [...incidents].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );

  return SECTION_TITLES.flatMap((sectionTitle): ActiveListRow[] => {
    const sectionIncidents = newestFirst.filter(
      (incident) => getSectionTitle(incident, orgId) === sectionTitle,
    );
    const isOnlySection =
      sectionTitle === 'In progress' && sectionIncidents.length === incidents.length;
    if (sectionIncidents.length === 0 || isOnlySection) {
      return sectionIncidents;
    }
    return [
      { id: sectionTitle, sectionTitle },
      ...(sectionTitle === 'Pending' ? sectionIncidents.reverse() : sectionIncidents),
    ];
  });
}

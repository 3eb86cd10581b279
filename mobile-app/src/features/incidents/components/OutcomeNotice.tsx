import { getCompanyTurndown, type Incident } from '@liftline/domain';
import { Notice } from '@/components/feedback/Notice';
import { CATEGORY_LABELS } from '@/utils/labels';

/** Says why the company declined or aborted, or that the incident is read-only. */
export function OutcomeNotice({ incident }: { incident: Incident }) {
  const turndown = getCompanyTurndown(incident);
  if (turndown) {
    return (
      <Notice
        tone="danger"
        title={`${incident.abort ? 'Aborted' : 'Declined'} by ${incident.transportOrg.name}`}
        message={`${CATEGORY_LABELS[turndown.category]}: ${turndown.reason}`}
      />
    );
  }
  return incident.closedAt ? (
    <Notice tone="neutral" icon="lock-closed" message="This incident is closed and read-only." />
  ) : null;
}

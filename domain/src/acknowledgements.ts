import type { AcknowledgementCause, IncidentEvent } from './schemas/incident';

export const ALERT_REPEAT_INTERVAL_MS = 30_000;
export const ALERT_REPEAT_DURATION_MS = 20 * 60_000;

/** Returns the cause if the other organization must acknowledge `event`. */
export function getAcknowledgementCause({
  kind,
  status,
  eventData,
}: Pick<IncidentEvent, 'kind' | 'status' | 'eventData'>): AcknowledgementCause | undefined {
  if (kind === 'aborted') {
    return 'aborted';
  }
  if (kind === 'details_updated' && eventData.changedFields?.includes('pin')) {
    return 'pin_moved';
  }
  if (
    kind === 'status' &&
    (status === 'requested' || status === 'declined' || status === 'cancelled')
  ) {
    return status;
  }
  return undefined;
}

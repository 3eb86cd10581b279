import {
  getAcknowledgementCause,
  type Incident,
  type PendingAcknowledgement,
} from '@liftline/domain';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useClock } from '@/hooks/useClock';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/providers/userScope';
import { formatClockTime, getElapsedSeconds } from '@/utils/formatTime';
import { formatPhone } from '@/utils/phone';
import { findAcknowledgement } from '../findAcknowledgement';
import { useAcknowledgement } from '../hooks/useIncidentActions';
import { findPendingAcknowledgement } from '../incidentCache';
import { ACKNOWLEDGEMENT_LABELS, getOtherOrganization } from '../incidentText';
import { ActionFailure } from './ActionFailure';

interface PendingNoticeProps {
  incident: Incident;
  pending: PendingAcknowledgement;
}

const CALL_PROMPT_SECONDS = 60;

function AcknowledgeNotice({ incident, pending }: PendingNoticeProps) {
  const acknowledgement = useAcknowledgement(incident.id);
  const canAcknowledge = usePermission('acknowledgeIncident');
  const sender = getOtherOrganization(incident, pending.orgId);
  const acknowledgeEvent = () => acknowledgement.mutate(incident.version);

  return (
    <>
      <Notice
        tone="warning"
        icon="notifications"
        title={`${ACKNOWLEDGEMENT_LABELS[pending.cause]} at ${formatClockTime(pending.createdAt)}`}
        message={`${sender.name} is waiting to know that your team has seen this.`}
      >
        {canAcknowledge && (
          <Button
            isCompact
            icon="checkmark"
            label="Acknowledge"
            isLoading={acknowledgement.isPending}
            onPress={acknowledgeEvent}
          />
        )}
      </Notice>
      <ActionFailure incident={incident} error={acknowledgement.error} onRetry={acknowledgeEvent} />
    </>
  );
}

function NotSeenNotice({ incident, pending }: PendingNoticeProps) {
  const callPhone = useCallPhone();
  const { name, dispatchPhone } = getOtherOrganization(incident, useSession().orgId);
  const isOverdue = useClock(
    (now) => getElapsedSeconds(pending.createdAt, now) >= CALL_PROMPT_SECONDS,
  );

  return (
    <Notice
      tone={isOverdue ? 'danger' : 'warning'}
      icon="eye-off"
      title="Not seen yet"
      message={`Nobody at ${name} has opened the ${ACKNOWLEDGEMENT_LABELS[pending.cause].toLowerCase()}.`}
    >
      {isOverdue && (
        <Button
          variant="danger"
          icon="call"
          label={`Call ${formatPhone(dispatchPhone)}`}
          onPress={() => callPhone(dispatchPhone)}
        />
      )}
    </Notice>
  );
}

/** Shows what each organization has yet to see, and when the other one saw the latest event. */
export function AcknowledgementNotices({ incident }: { incident: Incident }) {
  const { orgId } = useSession();
  const otherOrganization = getOtherOrganization(incident, orgId);
  const ownPending = findPendingAcknowledgement(incident, orgId);
  const otherPending = findPendingAcknowledgement(incident, otherOrganization.id);
  const latestEvent = incident.events.findLast(
    (event) => event.kind === 'status' || getAcknowledgementCause(event),
  );
  const acknowledgement =
    latestEvent?.byOrgId === orgId && findAcknowledgement(incident, latestEvent);

  return (
    <>
      {ownPending && <AcknowledgeNotice incident={incident} pending={ownPending} />}
      {otherPending && <NotSeenNotice incident={incident} pending={otherPending} />}
      {acknowledgement && (
        <Notice
          tone="success"
          icon="eye"
          message={`Seen ${formatClockTime(acknowledgement.at)} by ${otherOrganization.name}`}
        />
      )}
    </>
  );
}

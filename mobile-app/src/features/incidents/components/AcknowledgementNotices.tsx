import {
  getAcknowledgementCause,
  type Incident,
  type PendingAcknowledgement,
} from '@liftline/domain';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useClock } from '@/hooks/useClock';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/providers/userScope';
import { formatClockTime } from '@/utils/formatTime';
import { formatPhone } from '@/utils/phone';
import { findAcknowledgement, findPendingAcknowledgement } from '../findAcknowledgement';
import { useAcknowledgement } from '../hooks/useIncidentActions';
import { ACKNOWLEDGEMENT_LABELS, getOtherOrganization } from '../incidentText';
import { ActionFailure } from './ActionFailure';

interface PendingNoticeProps {
  incident: Incident;
  pending: PendingAcknowledgement;
}

interface WaitingNoticeProps {
  title: string;
  message: string;
  icon: IconName;
  /** From this time on, the notice turns red and offers a call to `phone`. */
  overdueAt: number;
  phone: string;
}

const UNSEEN_TIMEOUT_MS = 60_000;
const UNANSWERED_TIMEOUT_MS = 180_000;

function AcknowledgeNotice({ incident, pending }: PendingNoticeProps) {
  const acknowledgement = useAcknowledgement();
  const canAcknowledge = usePermission('acknowledgeIncident');
  const sender = getOtherOrganization(incident, pending.orgId);
  const acknowledgeEvent = () => acknowledgement.mutate(incident);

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

function WaitingNotice({ overdueAt, phone, ...noticeProps }: WaitingNoticeProps) {
  const callPhone = useCallPhone();
  const isOverdue = useClock((now) => now >= overdueAt);
  return (
    <Notice tone={isOverdue ? 'danger' : 'warning'} {...noticeProps}>
      {isOverdue && (
        <Button
          variant="danger"
          icon="call"
          label={`Call ${formatPhone(phone)}`}
          onPress={() => callPhone(phone)}
        />
      )}
    </Notice>
  );
}

/** A seen request is not an accepted one, so it never gets the color of success. */
function SeenNotice({ incident, seenAt }: { incident: Incident; seenAt: string }) {
  const { name, dispatchPhone } = getOtherOrganization(incident, useSession().orgId);
  const message = `Seen ${formatClockTime(seenAt)} by ${name}`;
  const awaitsAnswer = !usePermission('acceptIncident') && incident.status === 'requested';
  return awaitsAnswer ? (
    <WaitingNotice
      icon="eye"
      title="Not accepted yet"
      message={message}
      overdueAt={Date.parse(incident.createdAt) + UNANSWERED_TIMEOUT_MS}
      phone={dispatchPhone}
    />
  ) : (
    <Notice tone="success" icon="eye" message={message} />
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
      {otherPending && (
        <WaitingNotice
          icon="eye-off"
          title="Not seen yet"
          message={`Nobody at ${otherOrganization.name} has opened the ${ACKNOWLEDGEMENT_LABELS[otherPending.cause].toLowerCase()}.`}
          overdueAt={Date.parse(otherPending.createdAt) + UNSEEN_TIMEOUT_MS}
          phone={otherOrganization.dispatchPhone}
        />
      )}
      {acknowledgement && <SeenNotice incident={incident} seenAt={acknowledgement.at} />}
    </>
  );
}

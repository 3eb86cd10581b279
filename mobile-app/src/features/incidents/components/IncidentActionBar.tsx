import {
  canActOnIncident,
  canRepeatRequest,
  getNextStatus,
  getStatusLabel,
  type Incident,
  type StatusChange,
} from '@liftline/domain';
import { StyleSheet } from 'react-native';
import { isUnconfirmed } from '@/api/ApiError';
import type { Confirmation } from '@/components/feedback/ConfirmDialog';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { useUnreadCount } from '@/features/messages/hooks/useThreads';
import { useDraftActions } from '@/features/request/hooks/useDraftActions';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useAppNavigation } from '@/navigation/routes';
import { useConfirmation } from '@/providers/DialogHost';
import { useSession } from '@/providers/userScope';
import { useIncidentChange } from '../hooks/useIncidentActions';
import { useOpenIncident } from '../hooks/useOpenIncident';
import { getOtherOrganization } from '../incidentText';
import { ActionFailure } from './ActionFailure';
import type { SheetAction } from './IncidentActionSheet';

interface IncidentActionBarProps {
  incident: Incident;
  onOpenSheet: (action: SheetAction) => void;
}

export function IncidentActionBar({ incident, onOpenSheet }: IncidentActionBarProps) {
  const session = useSession();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const callPhone = useCallPhone();
  const openIncident = useOpenIncident();
  const { requestAgain } = useDraftActions();
  const statusChange = useIncidentChange(
    incident,
    (change: { body: StatusChange; version: number }) => ({ kind: 'status', ...change }),
  );
  const unreadCount = useUnreadCount({ incidentId: incident.id });

  const { id: incidentId, number, nextIncidentId } = incident;
  const otherOrganization = getOtherOrganization(incident, session.orgId);
  const nextStatus = getNextStatus(incident.status);
  const canAnswer = canActOnIncident(session, incident, 'acceptIncident');
  const canAdvance =
    canActOnIncident(session, incident, 'advanceIncident') &&
    nextStatus !== undefined &&
    nextStatus !== 'accepted';
  const canRequestAgain = canRepeatRequest(session, incident);
  const canOpenNext = nextIncidentId !== null && incident.requestingOrgId === session.orgId;
  const canCancel = canActOnIncident(session, incident, 'cancelIncident');
  const hasMainAction = canAnswer || canAdvance || canRequestAgain || canOpenNext;
  const rowButtonProps = {
    grow: canCancel ? ('byLabel' as const) : true,
    isCompact: hasMainAction,
  };
  const rejectedChange =
    statusChange.isError && !isUnconfirmed(statusChange.error) && statusChange.variables;

  async function confirmStatusChange(
    change: StatusChange,
    confirmation: Omit<Confirmation, 'message'>,
  ) {
    if (
      await requestConfirmation({
        ...confirmation,
        message: `${otherOrganization.name} is alerted at once. This can’t be undone.`,
      })
    ) {
      // `incident` is the version from before the dialog covered the screen.
      statusChange.mutate({ body: change, version: incident.version });
    }
  }

  function formatAdvanceLabel(status: StatusChange['status']) {
    return `Mark ${getStatusLabel(status, incident.mode).toLowerCase()}`;
  }

  function cancelIncident() {
    void confirmStatusChange(
      { status: 'cancelled' },
      {
        title: `Cancel ${number}?`,
        confirmLabel: 'Cancel request',
        cancelLabel: 'Keep request',
        isDestructive: true,
      },
    );
  }

  return (
    <>
      {rejectedChange && (
        <ActionFailure
          incident={incident}
          error={statusChange.error}
          onRetry={() => statusChange.mutate(rejectedChange)}
        />
      )}
      <Row>
        {canCancel && (
          <Button
            {...rowButtonProps}
            variant="dangerOutline"
            label="Cancel"
            isLoading={statusChange.isPending}
            onPress={cancelIncident}
          />
        )}
        <Button
          {...rowButtonProps}
          variant="outline"
          icon="call"
          label="Call"
          onPress={() => callPhone(otherOrganization.dispatchPhone)}
        />
        <Button
          {...rowButtonProps}
          variant={hasMainAction ? 'outline' : 'primary'}
          icon="chatbubbles"
          label="Messages"
          onPress={() =>
            navigation.navigate('IncidentMessages', { incidentId, thread: 'transport' })
          }
        />
        <CountBadge count={unreadCount} style={styles.badge} />
      </Row>

      {canAnswer && (
        <Row>
          <Button
            grow
            variant="dangerOutline"
            label="Decline"
            onPress={() => onOpenSheet('declineIncident')}
          />
          <Button grow label="Accept" onPress={() => onOpenSheet('acceptIncident')} />
        </Row>
      )}
      {canAdvance && (
        <Button
          label={formatAdvanceLabel(nextStatus)}
          isLoading={statusChange.isPending}
          onPress={() =>
            void confirmStatusChange(
              { status: nextStatus },
              {
                title: `${formatAdvanceLabel(nextStatus)}?`,
                confirmLabel: 'Confirm',
              },
            )
          }
        />
      )}
      {canRequestAgain && (
        <Button
          variant="danger"
          icon="refresh"
          label="Request again"
          onPress={() => void requestAgain(incident)}
        />
      )}
      {canOpenNext && (
        <Button label="Open the new request" onPress={() => openIncident(nextIncidentId)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -6, right: -4 } });

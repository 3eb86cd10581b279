import {
  canActOnIncident,
  canRepeatRequest,
  formatTypeAndMode,
  isFinalStatus,
  isTurnedDown,
  type Incident,
} from '@liftline/domain';
import { memo } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ClockText } from '@/components/ui/ClockText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { useDraftActions } from '@/features/request/hooks/useDraftActions';
import { useSession } from '@/providers/userScope';
import { createThemedStyles, SPACING } from '@/theme';
import { joinParts } from '@/utils/formatText';
import { formatDateTime, formatStopwatch } from '@/utils/formatTime';
import { useOpenIncident } from '../hooks/useOpenIncident';
import { useUnconfirmedChange } from '../hooks/useUnconfirmedChange';
import {
  ACKNOWLEDGEMENT_LABELS,
  formatEta,
  formatIncidentDuration,
  formatIncidentLocation,
  formatTurnedDownHeadline,
  getStatusPill,
} from '../incidentText';
import type { SheetAction } from './IncidentActionSheet';
import { MissionProgress } from './MissionProgress';
import { TurndownNotices } from './TurndownNotices';
import { findPendingAcknowledgement } from '../findAcknowledgement';

interface IncidentCardProps {
  incident: Incident;
  /** Given on the Active list, whose cards have buttons for what the user must do next. */
  onAnswer?: (incident: Incident, action: SheetAction) => void;
}

function formatHighlight(incident: Incident, now: number): string {
  if (incident.closedAt) {
    return formatDateTime(incident.closedAt, now);
  }
  if (incident.status === 'requested') {
    return findPendingAcknowledgement(incident, incident.transportOrgId)
      ? 'Not seen yet'
      : 'Seen by comm center';
  }
  return joinParts(incident.aircraft?.tailNumber, formatEta(incident, now));
}

export const IncidentCard = memo(function IncidentCard({ incident, onAnswer }: IncidentCardProps) {
  const styles = useStyles();
  const session = useSession();
  const openIncident = useOpenIncident();
  const unconfirmedChange = useUnconfirmedChange(incident);
  const { requestAgain } = useDraftActions();

  const isRequester = incident.requestingOrgId === session.orgId;
  const isOpen = !isFinalStatus(incident.status);
  const awaitedEvent = findPendingAcknowledgement(incident, session.orgId);
  const isPendingRequest = !isRequester && incident.status === 'requested';
  const needsNewTransport =
    isRequester && isTurnedDown(incident) && (isOpen || onAnswer !== undefined);
  const attentionTone = needsNewTransport
    ? 'danger'
    : isPendingRequest || awaitedEvent
      ? 'warning'
      : undefined;

  return (
    <Card outlineColor={attentionTone && `${attentionTone}Solid`}>
      <Touchable onPress={() => openIncident(incident.id)} style={styles.summary}>
        <Row gap="md">
          <IconTile icon={incident.mode} tone={attentionTone} />
          <Column grow gap="none">
            <Row wrap gap="xs" justify="space-between">
              <AppText variant="cardTitle">{incident.number}</AppText>
              <Pill {...getStatusPill(incident)} />
            </Row>
            <AppText variant="secondary">{formatTypeAndMode(incident)}</AppText>
          </Column>
        </Row>
        {isOpen && !isPendingRequest && !incident.abort && <MissionProgress incident={incident} />}
        {unconfirmedChange && (
          <Notice tone="danger" message={`${unconfirmedChange.label} not confirmed`} />
        )}
        {needsNewTransport && <Notice tone="danger" message={formatTurnedDownHeadline(incident)} />}
        {awaitedEvent && !needsNewTransport && !isPendingRequest && (
          <Notice
            tone="warning"
            icon="notifications"
            message={`${ACKNOWLEDGEMENT_LABELS[awaitedEvent.cause]} not acknowledged yet`}
          />
        )}

        <Row>
          <Icon
            name={incident.type === 'scene' ? 'location-outline' : 'business-outline'}
            size={18}
          />
          <AppText grow numberOfLines={2}>
            {formatIncidentLocation(incident)}
          </AppText>
          {isPendingRequest && (
            <ClockText
              variant="bodyStrong"
              color="warningText"
              formatText={(now) => formatStopwatch(incident.createdAt, now)}
            />
          )}
        </Row>
        {isPendingRequest ? (
          <>
            <Row>
              <Icon name="people-outline" size={18} />
              <AppText grow numberOfLines={2}>
                {joinParts(incident.stakeholder.agency, incident.stakeholder.unitId)}
              </AppText>
            </Row>
            <TurndownNotices turndowns={incident.turndowns} isReasonHidden />
          </>
        ) : (
          <Row wrap justify="space-between" style={styles.footer}>
            <Row>
              <Icon name="time-outline" size={18} />
              <ClockText formatText={(now) => formatIncidentDuration(incident, now)} />
            </Row>
            <ClockText
              variant={isOpen ? 'bodyStrong' : 'secondary'}
              color={isOpen ? 'primary' : undefined}
              formatText={(now) => formatHighlight(incident, now)}
            />
          </Row>
        )}
      </Touchable>

      {onAnswer && canActOnIncident(session, incident, 'acceptIncident') && (
        <Row>
          <Button
            grow
            isCompact
            variant="outline"
            label="Decline"
            onPress={() => onAnswer(incident, 'declineIncident')}
          />
          <Button
            grow
            isCompact
            label="Accept"
            onPress={() => onAnswer(incident, 'acceptIncident')}
          />
        </Row>
      )}
      {onAnswer && canRepeatRequest(session, incident) && (
        <Button
          isCompact
          variant="danger"
          icon="refresh"
          label="Request again"
          onPress={() => void requestAgain(incident)}
        />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: SPACING.md },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));

import {
  formatTypeAndMode,
  getIncidentStateLabel,
  getVehicleLabel,
  listAircraftOffers,
  MODE_LABELS,
  type Incident,
} from '@liftline/domain';
import { Notice } from '@/components/feedback/Notice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Sheet } from '@/components/layout/Sheet';
import { AppText } from '@/components/ui/AppText';
import { joinParts } from '@/utils/formatText';
import { useAssignmentForm } from '../hooks/useAssignmentForm';
import { useFleet } from '../hooks/useFleet';
import { useNearbyIncident } from '../hooks/useNearbyIncident';
import { formatIncidentLocation, formatPatientSummary } from '../incidentText';
import { AircraftChoice } from './AircraftChoice';
import { AssignmentFooter } from './AssignmentFooter';
import { TurndownNotices } from './TurndownNotices';

interface AssignmentSheetProps {
  incident: Incident;
  onClose: () => void;
}

export function AssignmentSheet({ incident, onClose }: AssignmentSheetProps) {
  const fleetQuery = useFleet();
  const nearbyIncident = useNearbyIncident(incident, incident.id);
  const offers = listAircraftOffers(fleetQuery.data ?? [], incident);
  const hasOffers = offers.length > 0;
  const form = useAssignmentForm(incident, offers, onClose);
  const verb = incident.status === 'requested' ? 'Accept' : 'Update';
  const vehicleName =
    `${MODE_LABELS[incident.mode]} ${getVehicleLabel(incident.mode)}`.toLowerCase();

  return (
    <Sheet
      title={`${verb} ${incident.number}`}
      subtitle={joinParts(formatTypeAndMode(incident), formatIncidentLocation(incident))}
      onClose={onClose}
      footer={hasOffers && <AssignmentFooter incident={incident} verb={verb} form={form} />}
    >
      <AppText variant="bodyStrong" numberOfLines={3}>
        {formatPatientSummary(incident.scene)}
      </AppText>
      <TurndownNotices turndowns={incident.turndowns} />
      {incident.status === 'requested' && nearbyIncident && (
        <Notice
          tone="warning"
          message={`${nearbyIncident.number} (${getIncidentStateLabel(nearbyIncident)}) is at this location. Check that this is another patient.`}
        />
      )}
      {!fleetQuery.data && <QueryFallback query={fleetQuery} />}
      {fleetQuery.data && !hasOffers && (
        <Notice
          tone="warning"
          title={`No ${vehicleName} available`}
          message="Return one to service, or decline so that the requester can ask another operator."
        />
      )}
      {hasOffers && (
        <AircraftChoice
          mode={incident.mode}
          offers={offers}
          selectedOffer={form.selectedOffer}
          onSelect={form.selectOffer}
        />
      )}
    </Sheet>
  );
}

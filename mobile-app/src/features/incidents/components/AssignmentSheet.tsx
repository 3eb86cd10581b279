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
import { useFleet } from '../hooks/useFleet';
import { useNearbyIncident } from '../hooks/useNearbyIncident';
import { formatIncidentLocation, formatPatientSummary } from '../incidentText';
import { AssignmentForm } from './AssignmentForm';
import { TurndownNotices } from './TurndownNotices';

interface AssignmentSheetProps {
  incident: Incident;
  onClose: () => void;
}

export function AssignmentSheet({ incident, onClose }: AssignmentSheetProps) {
  const fleetQuery = useFleet();
  const nearbyIncident = useNearbyIncident(incident, incident.id);
  const offers = fleetQuery.data && listAircraftOffers(fleetQuery.data, incident);
  const vehicleName =
    `${MODE_LABELS[incident.mode]} ${getVehicleLabel(incident.mode)}`.toLowerCase();

  return (
    <Sheet
      title={`${incident.status === 'requested' ? 'Accept' : 'Update'} ${incident.number}`}
      subtitle={joinParts(formatTypeAndMode(incident), formatIncidentLocation(incident))}
      onClose={onClose}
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
      {!offers && <QueryFallback query={fleetQuery} />}
      {offers?.length === 0 && (
        <Notice
          tone="warning"
          title={`No ${vehicleName} available`}
          message="Return one to service, or decline so that the requester can ask another operator."
        />
      )}
      {offers && offers.length > 0 && (
        <AssignmentForm incident={incident} offers={offers} onAssigned={onClose} />
      )}
    </Sheet>
  );
}

import {
  canActOnIncident,
  getVehicleLabel,
  type Incident,
  type IncidentAction,
} from '@liftline/domain';
import { ListRow } from '@/components/composite/ListRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { useAppNavigation } from '@/navigation/routes';
import { useSession } from '@/providers/userScope';
import type { SheetAction } from './IncidentActionSheet';
import { PositionTools } from './PositionTools';

interface MissionToolsProps {
  incident: Incident;
  onOpenSheet: (action: SheetAction) => void;
}

/** The less frequent actions that the user may take on an open incident. */
export function MissionTools({ incident, onOpenSheet }: MissionToolsProps) {
  const session = useSession();
  const navigation = useAppNavigation();
  const isAllowed = (action: IncidentAction) => canActOnIncident(session, incident, action);
  const vehicleName = getVehicleLabel(incident.mode).toLowerCase();

  if (!isAllowed('updateIncidentDetails') && !isAllowed('reportPosition')) {
    return null;
  }
  return (
    <Card isList>
      {isAllowed('reassignIncident') && (
        <ListRow
          leading={<IconTile icon="time" />}
          title={`Change ETA or ${vehicleName}`}
          onPress={() => onOpenSheet('reassignIncident')}
        />
      )}
      {isAllowed('updateIncidentDetails') && (
        <ListRow
          leading={<IconTile icon="create" />}
          title="Update details"
          subtitle="Location, patient, hazards or contact"
          onPress={() => navigation.navigate('UpdateDetails', { incidentId: incident.id })}
        />
      )}
      {/* The key ends position sharing when the aircraft is swapped. */}
      {isAllowed('reportPosition') && incident.aircraft && (
        <PositionTools key={incident.aircraft.id} aircraft={incident.aircraft} />
      )}
      {isAllowed('abortIncident') && (
        <ListRow
          leading={<IconTile icon="warning" tone="danger" />}
          title="Abort mission"
          subtitle={`Alerts the requester, frees the ${vehicleName}`}
          onPress={() => onOpenSheet('abortIncident')}
        />
      )}
    </Card>
  );
}

import {
  formatDecimalDegrees,
  formatDegreesMinutes,
  getCompassPoint,
  getDistanceMeters,
  getVehicleLabel,
  isStatusBefore,
  type AircraftPosition,
  type Incident,
} from '@liftline/domain';
import { useState } from 'react';
import type { MapMarker } from '@/adapters/types';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { ClockText } from '@/components/ui/ClockText';
import { IconButton } from '@/components/ui/IconButton';
import { useClock } from '@/hooks/useClock';
import { useCopyText } from '@/hooks/useCopyText';
import { useAdapters } from '@/providers/appScope';
import { formatTravelDistance, joinParts } from '@/utils/formatText';
import { formatElapsedTime, getElapsedSeconds } from '@/utils/formatTime';

interface IncidentMapProps {
  incident: Incident;
  isInteractive: boolean;
  isSatellite?: boolean;
}

const STALE_POSITION_SECONDS = 120;

function listMarkers({ lat, lng, mode, aircraft, receivingHospital }: Incident): MapMarker[] {
  const markers: MapMarker[] = [{ kind: 'pin', coordinates: { lat, lng }, label: 'Pickup' }];
  if (receivingHospital) {
    markers.push({
      kind: 'hospital',
      coordinates: receivingHospital,
      label: receivingHospital.name,
    });
  }
  if (aircraft?.position) {
    markers.push({ kind: mode, coordinates: aircraft.position, label: aircraft.tailNumber });
  }
  return markers;
}

export function IncidentMap({ incident, isInteractive, isSatellite }: IncidentMapProps) {
  const { MapView } = useAdapters();
  const markers = listMarkers(incident);
  const currentFocus = markers.map((marker) => marker.coordinates);
  // A position report must not take the camera from a user who is moving the map.
  const [initialFocus] = useState(currentFocus);

  const position = incident.aircraft?.position;
  const destination = isStatusBefore(incident.status, 'patient_loaded')
    ? incident
    : incident.receivingHospital;

  return (
    <MapView
      focus={isInteractive ? initialFocus : currentFocus}
      markers={markers}
      route={position && destination ? [position, destination] : undefined}
      isInteractive={isInteractive}
      isSatellite={isSatellite}
    />
  );
}

function PositionText({ incident, position }: { incident: Incident; position: AircraftPosition }) {
  const isStale = useClock(
    (now) => getElapsedSeconds(position.reportedAt, now) >= STALE_POSITION_SECONDS,
  );
  const distance = formatTravelDistance(getDistanceMeters(incident, position), incident.mode);
  const offset = `${getVehicleLabel(incident.mode)} ${distance} ${getCompassPoint(incident, position)}`;

  return (
    <ClockText
      variant="label"
      color={isStale ? 'warningText' : 'primary'}
      formatText={(now) =>
        joinParts(
          offset,
          `${isStale ? 'stale, ' : ''}reported ${formatElapsedTime(position.reportedAt, now)} ago`,
        )
      }
    />
  );
}

/** The pickup's coordinates, and the aircraft's distance from them. */
export function IncidentMapCaption({ incident }: { incident: Incident }) {
  const copyText = useCopyText();
  const position = incident.aircraft?.position;
  const coordinates = formatDegreesMinutes(incident);

  return (
    <Row gap="xs">
      <Column grow gap="none">
        <AppText selectable variant="cardTitle">
          {coordinates}
        </AppText>
        <AppText selectable variant="secondary">
          {formatDecimalDegrees(incident)}
        </AppText>
        {position && <PositionText incident={incident} position={position} />}
      </Column>
      <IconButton
        icon="copy-outline"
        label="Copy coordinates"
        onPress={() => copyText(coordinates, 'Coordinates copied')}
      />
    </Row>
  );
}

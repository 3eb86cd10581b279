import { useState } from 'react';
import { ConnectionPill } from '@/components/feedback/ConnectionPill';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MapFrame } from '@/features/location/components/MapFrame';
import type { ScreenProps } from '@/navigation/routes';
import { joinParts } from '@/utils/formatText';
import { IncidentMap, IncidentMapCaption } from '../components/IncidentMap';
import { useIncident } from '../hooks/useIncident';
import { formatIncidentLocation, getStatusPill } from '../incidentText';

export function IncidentMapScreen({ navigation, route }: ScreenProps<'IncidentMap'>) {
  const incidentQuery = useIncident(route.params.incidentId);
  const [isSatellite, setIsSatellite] = useState(false);

  const incident = incidentQuery.data;
  if (!incident) {
    return <LoadingScreen title="Map" query={incidentQuery} />;
  }
  const { label, tone } = getStatusPill(incident);
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={incident.number}
          subtitle={joinParts(label, formatIncidentLocation(incident))}
          isDanger={tone === 'danger'}
          trailing={<ConnectionPill />}
          onBack={() => navigation.goBack()}
        />
      }
      footer={<IncidentMapCaption incident={incident} />}
    >
      <MapFrame
        map={<IncidentMap incident={incident} isInteractive isSatellite={isSatellite} />}
        isSatellite={isSatellite}
        onSatelliteChange={setIsSatellite}
      />
    </Screen>
  );
}

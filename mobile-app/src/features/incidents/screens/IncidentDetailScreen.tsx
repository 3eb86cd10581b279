import { useState } from 'react';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/providers/userScope';
import { AcknowledgementNotices } from '../components/AcknowledgementNotices';
import { HazardsNotice } from '../components/HazardsNotice';
import { IncidentActionBar } from '../components/IncidentActionBar';
import { IncidentActionSheet, type SheetAction } from '../components/IncidentActionSheet';
import { IncidentHeader } from '../components/IncidentHeader';
import { IncidentMapCard } from '../components/IncidentMapCard';
import { MissionTools } from '../components/MissionTools';
import { OutcomeNotice } from '../components/OutcomeNotice';
import { RequestSummary } from '../components/RequestSummary';
import { Timeline } from '../components/Timeline';
import { TurndownNotices } from '../components/TurndownNotices';
import { UnconfirmedChangeNotice } from '../components/UnconfirmedChangeNotice';
import { useAcknowledgementOnOpen } from '../hooks/useAcknowledgementOnOpen';
import { useIncident } from '../hooks/useIncident';
import { useIncidentRoom } from '../hooks/useIncidentRoom';

export function IncidentDetailScreen({ navigation, route }: ScreenProps<'IncidentDetail'>) {
  const { incidentId, tappedAt } = route.params;
  const { orgId } = useSession();
  const incidentQuery = useIncident(incidentId);
  const [sheetAction, setSheetAction] = useState<SheetAction>();
  useIncidentRoom(incidentId);
  useAcknowledgementOnOpen(incidentId, tappedAt);

  const incident = incidentQuery.data;
  if (!incident) {
    return <LoadingScreen title="Incident" query={incidentQuery} />;
  }

  const isCompany = incident.transportOrgId === orgId;
  const turndowns = <TurndownNotices key="turndowns" turndowns={incident.turndowns} />;
  const map = <IncidentMapCard key="map" incident={incident} />;
  const hazards = <HazardsNotice key="hazards" hazards={incident.scene.hazards} />;
  const timeline = <Timeline key="timeline" incident={incident} />;
  const tools = <MissionTools key="tools" incident={incident} onOpenSheet={setSheetAction} />;
  const summary = <RequestSummary key="summary" details={incident} />;

  // The company needs earlier turndowns first. At the top of a requester's screen, they could be
  // mistaken for the state of this request.
  const requesterSections = [map, hazards, timeline, tools, summary, turndowns];
  const companySections =
    incident.status === 'requested'
      ? [turndowns, map, hazards, summary, tools, timeline]
      : [turndowns, map, hazards, tools, timeline, summary];

  return (
    <Screen
      header={<IncidentHeader incident={incident} onBack={() => navigation.goBack()} />}
      footer={
        <>
          {!sheetAction && <UnconfirmedChangeNotice incident={incident} />}
          <IncidentActionBar incident={incident} onOpenSheet={setSheetAction} />
        </>
      }
    >
      <OutcomeNotice incident={incident} />
      <AcknowledgementNotices incident={incident} />
      {isCompany ? companySections : requesterSections}
      {sheetAction && (
        <IncidentActionSheet
          incident={incident}
          action={sheetAction}
          onClose={() => setSheetAction(undefined)}
        />
      )}
    </Screen>
  );
}

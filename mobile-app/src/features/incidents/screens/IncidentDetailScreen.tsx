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

  // The company needs earlier turndowns first. At the top of a requester's screen, they could be
  // mistaken for the state of this request.
  const isCompany = incident.transportOrgId === orgId;
  const isAwaitingAnswer = isCompany && incident.status === 'requested';
  const turndownNotices = <TurndownNotices turndowns={incident.turndowns} />;

  return (
    <Screen
      header={<IncidentHeader incident={incident} onBack={() => navigation.goBack()} />}
      footer={<IncidentActionBar incident={incident} onOpenSheet={setSheetAction} />}
    >
      <OutcomeNotice incident={incident} />
      <AcknowledgementNotices incident={incident} />
      {isCompany && turndownNotices}
      <IncidentMapCard incident={incident} />
      <HazardsNotice hazards={incident.scene.hazards} />
      {isAwaitingAnswer && <RequestSummary details={incident} />}
      <Timeline incident={incident} />
      <MissionTools incident={incident} onOpenSheet={setSheetAction} />
      {!isAwaitingAnswer && <RequestSummary details={incident} />}
      {!isCompany && turndownNotices}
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

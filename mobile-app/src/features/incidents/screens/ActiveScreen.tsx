import type { Incident, Role } from '@liftline/domain';
import { useCallback, useState } from 'react';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { AlertPermissionNotice } from '@/features/alerts/components/AlertPermissionNotice';
import { useNotificationPermission } from '@/features/alerts/hooks/useNotificationPermission';
import { useSilencedAlertTypes } from '@/features/alerts/hooks/useSilencedAlertTypes';
import { NewRequestBar } from '@/features/request/components/NewRequestBar';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/providers/userScope';
import { buildActiveListRows } from '../activeListRows';
import { ActiveHeader } from '../components/ActiveHeader';
import { IncidentActionSheet, type SheetAction } from '../components/IncidentActionSheet';
import { IncidentCard } from '../components/IncidentCard';
import { useIncident } from '../hooks/useIncident';
import { useAcknowledgement } from '../hooks/useIncidentActions';
import { useActiveIncidents } from '../hooks/useIncidentLists';
import { useUnseenDeclines } from '../hooks/useUnseenDeclines';

interface Answer {
  incidentId: string;
  action: SheetAction;
}

const EMPTY_MESSAGES: Record<Role, string> = {
  dispatcher: 'Tap New Request for a scene call or a transfer.',
  ems: 'Tap New Request to call a transport to your scene.',
  comm_specialist: 'Keep this screen open. New requests appear here with an urgent tone.',
  admin: 'Your organization’s open incidents appear here.',
};

function AnswerSheet({ incidentId, action, onClose }: Answer & { onClose: () => void }) {
  const { data: incident } = useIncident(incidentId);
  return incident && <IncidentActionSheet incident={incident} action={action} onClose={onClose} />;
}

export function ActiveScreen() {
  const { orgId, role } = useSession();
  const canRequest = usePermission('createSceneCall');
  const { permission = 'granted' } = useNotificationPermission();
  const silencedTypes = useSilencedAlertTypes();
  const areAlertsAudible = permission === 'granted' && silencedTypes.length === 0;
  const [answer, setAnswer] = useState<Answer>();
  const { mutate: acknowledgeIncident } = useAcknowledgement();
  const unseenDeclines = useUnseenDeclines();
  const rowsQuery = useActiveIncidents(
    useCallback(
      (incidents: Incident[]) =>
        buildActiveListRows(
          [
            ...incidents.filter(({ id }) => !unseenDeclines.some((decline) => decline.id === id)),
            ...unseenDeclines,
          ],
          orgId,
        ),
      [unseenDeclines, orgId],
    ),
  );
  const startAnswer = useCallback(
    (incident: Incident, action: SheetAction) => {
      acknowledgeIncident(incident);
      setAnswer({ incidentId: incident.id, action });
    },
    [acknowledgeIncident],
  );

  return (
    <Screen header={<ActiveHeader />} isScrollable={false}>
      <QueryList
        query={rowsQuery}
        header={areAlertsAudible ? undefined : <AlertPermissionNotice />}
        empty={{ icon: 'rotor', title: 'No active incidents', message: EMPTY_MESSAGES[role] }}
        renderItem={(row) =>
          'sectionTitle' in row ? (
            <SectionLabel>{row.sectionTitle}</SectionLabel>
          ) : (
            <IncidentCard incident={row} onAnswer={startAnswer} />
          )
        }
      />
      {canRequest && <NewRequestBar />}
      {answer && <AnswerSheet {...answer} onClose={() => setAnswer(undefined)} />}
    </Screen>
  );
}

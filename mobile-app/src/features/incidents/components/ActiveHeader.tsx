import { isMissionInProgress, type Incident } from '@liftline/domain';
import { HeaderStats } from '@/components/composite/HeaderStats';
import { ConnectionPill } from '@/components/feedback/ConnectionPill';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AdministrationStats } from '@/features/admin/components/AdministrationStats';
import { useRecentRequestValues } from '@/features/request/hooks/useRecentRequestValues';
import { usePermission } from '@/hooks/usePermission';
import { useAppNavigation } from '@/navigation/routes';
import { useSession } from '@/providers/userScope';
import { joinParts } from '@/utils/formatText';
import { ROLE_LABELS } from '@/utils/labels';
import { useFleet } from '../hooks/useFleet';
import { useActiveIncidents } from '../hooks/useIncidentLists';

function countIncidents(incidents: Incident[]) {
  return {
    pendingCount: incidents.filter(({ status }) => status === 'requested').length,
    inProgressCount: incidents.filter(isMissionInProgress).length,
  };
}

function CommCenterStats() {
  const navigation = useAppNavigation();
  const { data: counts } = useActiveIncidents(countIncidents);
  const { data: fleet } = useFleet();
  return (
    <HeaderStats
      stats={[
        { label: 'Pending', value: counts?.pendingCount },
        { label: 'In progress', value: counts?.inProgressCount },
        {
          label: 'Aircraft ready',
          value: fleet && `${fleet.filter(({ available }) => available).length} of ${fleet.length}`,
          onPress: () => navigation.navigate('Fleet'),
        },
      ]}
    />
  );
}

export function ActiveHeader() {
  const { organization, role } = useSession();
  const isCommCenter = usePermission('acceptIncident');
  const isAdministrator = usePermission('manageUsers');
  const { prefill } = useRecentRequestValues();

  return (
    <ScreenHeader
      title="Active"
      subtitle={joinParts(
        organization.name,
        isCommCenter ? 'Comm center' : prefill?.unitId || ROLE_LABELS[role],
      )}
      trailing={<ConnectionPill />}
    >
      {isCommCenter && <CommCenterStats />}
      {isAdministrator && <AdministrationStats />}
    </ScreenHeader>
  );
}

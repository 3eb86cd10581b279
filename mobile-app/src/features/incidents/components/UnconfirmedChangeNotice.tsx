import type { Incident } from '@liftline/domain';
import { isUnconfirmed } from '@/api/ApiError';
import { NotConfirmedNotice } from '@/components/feedback/NotConfirmedNotice';
import { Spinner } from '@/components/feedback/Spinner';
import { useSession } from '@/providers/userScope';
import type { UnconfirmedChange } from '@/store/unconfirmedChangeStore';
import { useIncidentChange } from '../hooks/useIncidentActions';
import { useUnconfirmedChange } from '../hooks/useUnconfirmedChange';
import { getOtherOrganization } from '../incidentText';
import { ActionFailure } from './ActionFailure';

/** Outlasts the sheet or screen that sent the change, and a restart. */
export function UnconfirmedChangeNotice({ incident }: { incident: Incident }) {
  const { orgId } = useSession();
  const change = useUnconfirmedChange(incident);
  const retry = useIncidentChange(incident, (command: UnconfirmedChange['command']) => command);

  if (retry.isPending) {
    return <Spinner />;
  }
  if (change) {
    return (
      <NotConfirmedNotice
        subject={`your ${change.label.toLowerCase()}`}
        recipient={getOtherOrganization(incident, orgId)}
        onRetry={() => retry.mutate(change.command)}
        onDismiss={change.dismiss}
      />
    );
  }
  const isRejected =
    retry.isError && !isUnconfirmed(retry.error) && retry.variables.version === incident.version;
  return (
    isRejected && (
      <ActionFailure
        incident={incident}
        error={retry.error}
        onRetry={() => retry.mutate(retry.variables)}
      />
    )
  );
}

import type { Incident } from '@liftline/domain';
import { hasErrorCode, isUnconfirmed } from '@/api/ApiError';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { NotConfirmedNotice } from '@/components/feedback/NotConfirmedNotice';
import { useSession } from '@/providers/userScope';
import { getOtherOrganization } from '../incidentText';

interface ActionFailureProps {
  incident: Incident;
  error: Error | null;
  onRetry: () => void;
}

export function ActionFailure({ incident, error, onRetry }: ActionFailureProps) {
  const { orgId } = useSession();
  if (isUnconfirmed(error)) {
    return (
      <NotConfirmedNotice recipient={getOtherOrganization(incident, orgId)} onRetry={onRetry} />
    );
  }
  // A conflict is shown as a toast, because the reload usually removes the control that caused it.
  return hasErrorCode(error, 'STATUS_CONFLICT') ? null : (
    <ErrorNotice error={error} onRetry={onRetry} />
  );
}

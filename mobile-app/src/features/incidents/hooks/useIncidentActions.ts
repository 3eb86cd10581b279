import type {
  Assignment,
  CategorizedReason,
  Incident,
  IncidentUpdate,
  StatusChange,
} from '@liftline/domain';
import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/ApiError';
import { queryKeys } from '@/api/queryKeys';
import { useToast } from '@/providers/ToastHost';
import { useApi, useSession, useUserScope } from '@/providers/userScope';
import { getErrorText } from '@/utils/errorText';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';
import { storeIncident } from '../incidentCache';

/** Nothing is shown optimistically: the screen changes only with the server's incident. */
function useIncidentMutation<Input>(
  sendChange: (input: Input) => Promise<Incident>,
  onSuccess?: () => void,
) {
  const { queryClient } = useUserScope();
  const { orgId } = useSession();
  const showToast = useToast();

  return useMutation({
    mutationFn: sendChange,
    onSuccess: (incident) => {
      playSuccessHaptic();
      storeIncident(queryClient, orgId, incident);
      onSuccess?.();
    },
    onError: (error) => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.incidents.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.fleet });
      if (hasErrorCode(error, 'STATUS_CONFLICT')) {
        showToast(getErrorText(error), 'warning');
      } else {
        playErrorHaptic();
      }
    },
  });
}

export function useStatusChange(incidentId: string) {
  const { incidents } = useApi();
  return useIncidentMutation((change: StatusChange) => incidents.changeStatus(incidentId, change));
}

/** Accepts a requested incident, or reassigns an accepted one. */
export function useAssignment({ id, status }: Incident, onSuccess: () => void) {
  const { incidents } = useApi();
  return useIncidentMutation(
    (assignment: Assignment) =>
      status === 'requested'
        ? incidents.changeStatus(id, { status: 'accepted', ...assignment })
        : incidents.reassignIncident(id, assignment),
    onSuccess,
  );
}

/** Declines a requested incident, or aborts an accepted one. */
export function useTurndown({ id, status }: Incident, onSuccess: () => void) {
  const { incidents } = useApi();
  return useIncidentMutation(
    ({ category, reason }: CategorizedReason) =>
      status === 'requested'
        ? incidents.changeStatus(id, {
            status: 'declined',
            declineCategory: category,
            declineReason: reason,
          })
        : incidents.abortIncident(id, { category, reason }),
    onSuccess,
  );
}

export function useDetailsUpdate(incidentId: string) {
  const { incidents } = useApi();
  return useIncidentMutation((update: IncidentUpdate) =>
    incidents.updateDetails(incidentId, update),
  );
}

export function useAcknowledgement(incidentId: string) {
  const { incidents } = useApi();
  return useIncidentMutation((seenVersion: number) =>
    incidents.acknowledgeIncident(incidentId, seenVersion),
  );
}

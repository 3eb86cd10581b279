import type {
  Assignment,
  CategorizedReason,
  Incident,
  IncidentUpdate,
  StatusChange,
} from '@liftline/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { hasErrorCode } from '@/api/ApiError';
import { queryKeys } from '@/api/queryKeys';
import { useToast } from '@/providers/ToastHost';
import { useApi, useSession, useUserScope } from '@/providers/userScope';
import { getErrorText } from '@/utils/errorText';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';
import { storeIncident } from '../incidentCache';

/** Nothing is shown optimistically: the screen changes only with the server's incident. */
function useIncidentMutation<Input>(
  incidentId: string,
  sendChange: (input: Input) => Promise<Incident>,
  onSuccess?: () => void,
) {
  const { queryClient } = useUserScope();
  const { orgId } = useSession();
  const showToast = useToast();
  const getCachedIncident = () =>
    queryClient.getQueryData<Incident>(queryKeys.incidents.detail(incidentId));

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: sendChange,
    onMutate: getCachedIncident,
    onSuccess: (incident) => {
      playSuccessHaptic();
      storeIncident(queryClient, orgId, incident);
      onSuccess?.();
    },
    onError: (error, _input, previousIncident) => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.incidents.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.fleet });
      if (hasErrorCode(error, 'STATUS_CONFLICT')) {
        showToast(getErrorText(error), 'warning');
      } else if (
        !isMountedRef.current &&
        previousIncident &&
        previousIncident.version === getCachedIncident()?.version
      ) {
        // The screen or sheet that would show the failure was closed during the call.
        showToast(`Not confirmed: your change to ${previousIncident.number}`, 'danger');
      } else {
        playErrorHaptic();
      }
    },
  });
}

export function useStatusChange(incidentId: string) {
  const { incidents } = useApi();
  return useIncidentMutation(incidentId, (change: StatusChange) =>
    incidents.changeStatus(incidentId, change),
  );
}

/** Accepts a requested incident, or reassigns an accepted one. */
export function useAssignment({ id, status }: Incident, onSuccess: () => void) {
  const { incidents } = useApi();
  return useIncidentMutation(
    id,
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
    id,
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
  return useIncidentMutation(incidentId, (update: IncidentUpdate) =>
    incidents.updateDetails(incidentId, update),
  );
}

export function useAcknowledgement(incidentId: string) {
  const { incidents } = useApi();
  return useIncidentMutation(incidentId, (seenVersion: number) =>
    incidents.acknowledgeIncident(incidentId, seenVersion),
  );
}

import type { AircraftInput } from '@liftline/domain';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';
import { useAdminMutation } from './useAdminMutation';

const queryKey = queryKeys.fleet;

/** Adds an aircraft if `aircraftId` is undefined. */
export function useAircraftSave(aircraftId: string | undefined) {
  const { aircraft } = useApi();
  return useAdminMutation({
    sendChange: (input: AircraftInput) =>
      aircraftId ? aircraft.updateAircraft(aircraftId, input) : aircraft.addAircraft(input),
    queryKey,
    successMessage: 'Fleet updated',
  });
}

export function useServiceChange(aircraftId: string, onSuccess: () => void) {
  const { aircraft } = useApi();
  return useAdminMutation({
    sendChange: (inService: boolean) => aircraft.updateAircraft(aircraftId, { inService }),
    queryKey,
    onSuccess,
  });
}

export function useAircraftRemoval(onSuccess: () => void) {
  return useAdminMutation({
    sendChange: useApi().aircraft.removeAircraft,
    queryKey,
    successMessage: 'Removed from the fleet',
    onSuccess,
  });
}

export function useTrackerKeyIssue() {
  return useAdminMutation({ sendChange: useApi().aircraft.issueTrackerKey, queryKey });
}

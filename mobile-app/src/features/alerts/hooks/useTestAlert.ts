import { useMutation } from '@tanstack/react-query';
import { usePermission } from '@/hooks/usePermission';
import { useApi } from '@/providers/userScope';

/** Sends the type of alert that matters most to the user's role. */
export function useTestAlert() {
  const api = useApi();
  const type = usePermission('acceptIncident') ? 'new_request' : 'status_change';
  return useMutation({ mutationFn: () => api.account.sendTestAlert(type) });
}

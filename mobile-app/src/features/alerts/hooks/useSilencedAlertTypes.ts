import type { AlertType } from '@liftline/domain';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { usePermission } from '@/hooks/usePermission';
import { useAdapters } from '@/providers/appScope';

/** Returns the alert types that the user's role receives and the phone's settings silence. */
export function useSilencedAlertTypes(): AlertType[] {
  const { notifications } = useAdapters();
  const receivesRequests = usePermission('acceptIncident');
  const { data: silencedTypes = [] } = useQuery({
    queryKey: queryKeys.silencedAlertTypes,
    queryFn: () => notifications.listSilencedAlertTypes(),
    networkMode: 'always',
  });
  return silencedTypes.filter((type) => type !== 'new_request' || receivesRequests);
}

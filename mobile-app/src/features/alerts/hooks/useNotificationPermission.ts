import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useAdapters } from '@/providers/appScope';
import { useApi } from '@/providers/userScope';

/** The permission is read again whenever the app returns to the foreground, as from Settings. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  });

  async function requestPermission() {
    queryClient.setQueryData(
      queryKeys.notificationPermission,
      await notifications.requestPermission(),
    );
  }

  return { permission, requestPermission, openSettings: () => notifications.openSettings() };
}

/** A phone without a push service has no token to register, and gets alerts over the socket only. */
export function usePushRegistration(): void {
  const { notifications, createPushGateway } = useAdapters();
  const api = useApi();
  useQuery({
    queryKey: queryKeys.pushRegistration,
    enabled: useNotificationPermission().permission === 'granted',
    queryFn: async () => {
      const pushToken = await notifications.getPushToken();
      await createPushGateway(api).register(pushToken);
      return pushToken;
    },
  });
}

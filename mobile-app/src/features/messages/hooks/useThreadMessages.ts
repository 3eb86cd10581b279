import type { ThreadReference } from '@liftline/domain';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@/api/queryKeys';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useUserScope } from '@/providers/userScope';
import { createThreadQueryOptions } from '../messageCache';

/** Loads a thread, newest first, and marks it read while its newest message is on the screen. */
export function useThreadMessages({ incidentId, thread }: ThreadReference, isAtNewest: boolean) {
  const { api, queryClient } = useUserScope();
  const isNewestVisible = useIsFocused() && isAtNewest;
  const isLive = useConnectionStatus() === 'live';

  const messagesQuery = useInfiniteQuery(createThreadQueryOptions(api, { incidentId, thread }));
  const { mutate: saveReadPosition } = useMutation({
    mutationFn: api.messages.saveReadPosition,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.messages.threads }),
  });

  // `isLive` changes on every return to the foreground, which runs the effect again.
  const messageId = messagesQuery.data?.[0]?.id;
  useEffect(() => {
    if (messageId && isNewestVisible && isLive && focusManager.isFocused()) {
      saveReadPosition({ incidentId, thread, messageId });
    }
  }, [incidentId, thread, messageId, isNewestVisible, isLive, saveReadPosition]);

  return messagesQuery;
}

import { useEffect, useEffectEvent, useState } from 'react';
import { hasErrorCode, type ApiError } from '@/api/ApiError';
import { useIsOnline } from '@/hooks/useConnection';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useUserScope } from '@/providers/userScope';
import type { QueuedMessage } from '@/store/messageQueueStore';
import { createThreadQueryOptions, storeMessage } from '../messageCache';
import { useMessageQueue, useQueuedMessages } from './useMessageQueue';

const RETRY_DELAY_MS = 3000;

function isRejection(error: unknown): error is ApiError {
  return hasErrorCode(
    error,
    'VALIDATION_FAILED',
    'FORBIDDEN',
    'NOT_FOUND',
    'INCIDENT_CLOSED',
    'PAYLOAD_TOO_LARGE',
  );
}

/**
 * Receives messages, and sends the queue one message at a time. A message that gets no answer is
 * retried with the same `clientId` and holds back the later ones, which keeps their order.
 */
export function useMessageDelivery(): void {
  const { api, queryClient } = useUserScope();
  const { removeMessage, setRejection } = useMessageQueue();
  const nextMessage = useQueuedMessages().find((message) => !message.rejectionCode);
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);

  useSocketEvent('message:new', (message) => {
    storeMessage(queryClient, message);
    // Loads a thread that was never opened, so that it is readable if the connection is lost.
    void queryClient.prefetchInfiniteQuery({
      ...createThreadQueryOptions(api, message),
      staleTime: Infinity,
    });
  });

  /** Resolves to false if the message must be retried. */
  const sendMessage = useEffectEvent(
    async ({ incidentId, thread, body, clientId }: QueuedMessage) => {
      try {
        storeMessage(
          queryClient,
          await api.messages.sendMessage({ incidentId, thread, body, clientId }),
        );
        removeMessage(clientId);
      } catch (error) {
        if (!isRejection(error)) {
          return false;
        }
        setRejection(clientId, error.code);
      }
      return true;
    },
  );

  useEffect(() => {
    if (!nextMessage || !isOnline) {
      return;
    }
    const retryTimer = sendMessage(nextMessage).then((isSettled) =>
      isSettled ? undefined : setTimeout(() => setRetryCount(retryCount + 1), RETRY_DELAY_MS),
    );
    return () => void retryTimer.then(clearTimeout);
  }, [nextMessage, isOnline, retryCount]);
}

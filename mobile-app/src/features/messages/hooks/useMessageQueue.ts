import type { ThreadReference } from '@liftline/domain';
import { useStore } from 'zustand';
import type { ApiErrorCode } from '@/api/ApiError';
import { useAdapters } from '@/providers/appScope';
import { useUserScope } from '@/providers/userScope';
import type { QueuedMessage } from '@/store/messageQueueStore';

export function useQueuedMessages(): QueuedMessage[] {
  return useStore(useUserScope().messageQueueStore, (state) => state.queue);
}

export function useMessageQueue() {
  const { messageQueueStore } = useUserScope();
  const { generateId } = useAdapters();

  function updateQueue(update: (queue: QueuedMessage[]) => QueuedMessage[]) {
    messageQueueStore.setState(({ queue }) => ({ queue: update(queue) }));
  }

  return {
    enqueueMessage: ({ incidentId, thread }: ThreadReference, body: string) =>
      updateQueue((queue) => [
        ...queue,
        { incidentId, thread, body, clientId: generateId(), queuedAt: new Date().toISOString() },
      ]),
    removeMessage: (clientId: string) =>
      updateQueue((queue) => queue.filter((message) => message.clientId !== clientId)),
    /** An undefined `rejectionCode` makes a failed message pending again. */
    setRejection: (clientId: string, rejectionCode: ApiErrorCode | undefined) =>
      updateQueue((queue) =>
        queue.map((message) =>
          message.clientId === clientId ? { ...message, rejectionCode } : message,
        ),
      ),
  };
}

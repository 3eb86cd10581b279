import type { MessageInput } from '@liftline/domain';
import type { ApiErrorCode } from '@/api/ApiError';
import { openPersistedStore, type UserStorage } from './userStorage';

export interface QueuedMessage extends MessageInput {
  queuedAt: string;
  /** Set when the server rejected the message. It stays in the queue, and is skipped. */
  rejectionCode?: ApiErrorCode;
}

interface MessageQueueState {
  /** In sending order. */
  queue: QueuedMessage[];
  /** Text that is typed but not yet queued, by thread. */
  composerTexts: Record<string, string | undefined>;
}

export function openMessageQueueStore(storage: UserStorage) {
  return openPersistedStore<MessageQueueState>(storage, 'messageQueue', {
    queue: [],
    composerTexts: {},
  });
}

import type {
  Message,
  MessageInput,
  Page,
  ReadPosition,
  ThreadReference,
  ThreadSummary,
} from '@liftline/domain';
import type { HttpClient } from '../httpClient';

export function createMessageService(http: HttpClient) {
  return {
    listMessages: (thread: ThreadReference, cursor?: string) =>
      http.get<Page<Message>>('/messages', { ...thread, cursor }),
    sendMessage: (input: MessageInput) => http.post<Message>('/messages', input),
    listThreads: (cursor?: string) => http.get<Page<ThreadSummary>>('/message-threads', { cursor }),
    saveReadPosition: (position: ReadPosition) => http.put('/message-threads/read', position),
  };
}

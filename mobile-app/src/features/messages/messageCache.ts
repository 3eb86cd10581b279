import type { Message, ThreadReference } from '@liftline/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { UserApi } from '@/api/createUserApi';
import { createPagedQueryOptions, flattenPages, type PagedData } from '@/api/pagedQuery';
import { restartQueries } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';

export function isSameThread(first: ThreadReference, second: ThreadReference): boolean {
  return first.incidentId === second.incidentId && first.thread === second.thread;
}

export function createThreadQueryOptions(api: UserApi, { incidentId, thread }: ThreadReference) {
  return createPagedQueryOptions(queryKeys.messages.thread({ incidentId, thread }), (cursor) =>
    api.messages.listMessages({ incidentId, thread }, cursor),
  );
}

function insertMessage(data: PagedData<Message>, message: Message): PagedData<Message> {
  const [firstPage, ...olderPages] = data.pages;
  if (!firstPage || flattenPages(data).some(({ id }) => id === message.id)) {
    return data;
  }
  const items = [message, ...firstPage.items].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return { ...data, pages: [{ ...firstPage, items }, ...olderPages] };
}

/** Adds a message from an event or a response to its thread, once. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = queryKeys.messages.thread(message);
  queryClient.setQueryData<PagedData<Message>>(
    queryKey,
    (data) => data && insertMessage(data, message),
  );
  // The result of a fetch in progress may predate the message, and would replace it.
  if (queryClient.isFetching({ queryKey })) {
    void restartQueries(queryClient, queryKey);
  }
  void restartQueries(queryClient, queryKeys.messages.threads);
}

import type { ThreadReference } from '@liftline/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { createPagedQueryOptions } from '@/api/pagedQuery';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';

/** Message events and reconnections invalidate the list, so mounting a screen does not refetch it. */
export function useThreads() {
  return useInfiniteQuery({
    ...createPagedQueryOptions(queryKeys.messages.threads, useApi().messages.listThreads),
    refetchOnMount: false,
  });
}

/** Counts unread messages in all threads, in one incident's, or in one thread. */
export function useUnreadCount({ incidentId, thread }: Partial<ThreadReference> = {}): number {
  return (useThreads().data ?? [])
    .filter(
      (summary) =>
        (!incidentId || summary.incidentId === incidentId) &&
        (!thread || summary.thread === thread),
    )
    .reduce((total, summary) => total + summary.unreadCount, 0);
}

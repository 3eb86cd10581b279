import { Notice } from '@/components/feedback/Notice';
import type { QueryState } from '@/components/feedback/QueryFallback';
import { Spinner } from '@/components/feedback/Spinner';

interface SearchStatusProps {
  query: QueryState & { isFetching: boolean };
  hasResults: boolean;
  /** What the user can do without a search result. */
  alternative: string;
}

export function SearchStatus({ query, hasResults, alternative }: SearchStatusProps) {
  if (query.isPaused) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        message={`Search needs a connection. ${alternative}`}
      />
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="warning"
        message={`Search failed. ${alternative}`}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  }
  if (hasResults) {
    return null;
  }
  return query.isFetching ? (
    <Spinner />
  ) : (
    <Notice tone="neutral" icon="search" message={`Nothing found. ${alternative}`} />
  );
}

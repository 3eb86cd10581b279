import { getErrorText } from '@/utils/errorText';
import { EmptyView } from './EmptyView';
import { SkeletonCards } from './SkeletonCards';

export interface QueryState {
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Stands in for the data of a query that has none: offline, failed or loading. */
export function QueryFallback({ query }: { query: QueryState }) {
  if (query.isPaused) {
    return (
      <EmptyView
        icon="cloud-offline"
        tone="warning"
        title="You’re offline"
        message="This loads as soon as you’re connected again."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyView
        icon="alert-circle"
        tone="danger"
        title="Couldn’t load this"
        message={getErrorText(query.error)}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  }
  return <SkeletonCards />;
}

import { isUnconfirmed } from '@/api/ApiError';
import { getErrorText } from '@/utils/errorText';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
  /** Offered when trying again can help. */
  onRetry: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={getErrorText(error)}
      action={isUnconfirmed(error) ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}

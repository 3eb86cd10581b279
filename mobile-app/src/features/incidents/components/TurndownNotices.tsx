import type { Turndown } from '@liftline/domain';
import { Notice } from '@/components/feedback/Notice';
import { formatTurndown } from '../incidentText';

interface TurndownNoticesProps {
  turndowns: Turndown[];
  isReasonHidden?: boolean;
}

export function TurndownNotices({ turndowns, isReasonHidden }: TurndownNoticesProps) {
  return turndowns.map((turndown, index) => (
    <Notice
      key={index}
      tone="danger"
      icon={turndown.category === 'weather' ? 'thunderstorm' : 'close-circle'}
      message={
        isReasonHidden
          ? formatTurndown(turndown)
          : `${formatTurndown(turndown)}: ${turndown.reason}`
      }
    />
  ));
}

import type { OrganizationContact } from '@liftline/domain';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { useCallPhone } from '@/hooks/useCallPhone';
import { Notice } from './Notice';

interface NotConfirmedNoticeProps {
  /** The organization that may not have received the action. */
  recipient: OrganizationContact | undefined;
  subject?: string;
  onRetry: () => void;
  onDismiss?: () => void;
}

export function NotConfirmedNotice({
  recipient,
  subject = 'this',
  onRetry,
  onDismiss,
}: NotConfirmedNoticeProps) {
  const callPhone = useCallPhone();
  return (
    <Notice
      tone="danger"
      title="Not confirmed"
      message={`${recipient?.name ?? 'The comm center'} may not have received ${subject}. Retrying is safe.`}
      action={onDismiss && { label: 'Dismiss', onPress: onDismiss }}
    >
      <Row>
        <Button grow isCompact variant="danger" icon="refresh" label="Retry" onPress={onRetry} />
        {recipient && (
          <Button
            grow
            isCompact
            variant="outline"
            icon="call"
            label="Call"
            onPress={() => callPhone(recipient.dispatchPhone)}
          />
        )}
      </Row>
    </Notice>
  );
}

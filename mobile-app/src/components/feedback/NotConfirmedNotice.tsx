import type { OrganizationContact } from '@liftline/domain';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { useCallPhone } from '@/hooks/useCallPhone';
import { Notice } from './Notice';

interface NotConfirmedNoticeProps {
  /** The organization that may not have received the action. */
  recipient: OrganizationContact | undefined;
  onRetry: () => void;
}

export function NotConfirmedNotice({ recipient, onRetry }: NotConfirmedNoticeProps) {
  const callPhone = useCallPhone();
  return (
    <Notice
      tone="danger"
      title="Not confirmed"
      message={`${recipient?.name ?? 'The comm center'} may not have received this. Retrying is safe.`}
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

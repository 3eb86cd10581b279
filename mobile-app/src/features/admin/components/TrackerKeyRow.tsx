import type { Aircraft } from '@liftline/domain';
import { ListRow } from '@/components/composite/ListRow';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Spinner';
import { Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { useCopyText } from '@/hooks/useCopyText';
import { useAppScope } from '@/providers/appScope';
import { useConfirmation } from '@/providers/DialogHost';
import { useTrackerKeyIssue } from '../hooks/useAircraftChanges';

export function TrackerKeyRow({ aircraft }: { aircraft: Aircraft }) {
  const { apiUrl } = useAppScope();
  const keyIssue = useTrackerKeyIssue();
  const requestConfirmation = useConfirmation();
  const copyText = useCopyText();

  async function issueKey() {
    const isConfirmed =
      !aircraft.hasTrackerKey ||
      (await requestConfirmation({
        title: 'Replace the tracker key?',
        message: 'The current key stops working at once.',
        confirmLabel: 'Replace key',
        isDestructive: true,
      }));
    if (isConfirmed) {
      keyIssue.mutate(aircraft.id);
    }
  }

  if (keyIssue.data) {
    const { key } = keyIssue.data;
    return (
      <Notice
        tone="primary"
        icon="key"
        title="Tracker key"
        message="It is shown only once. Give the tracker this key and its address."
      >
        <AppText selectable variant="bodyStrong" color="primaryText">
          {key}
        </AppText>
        <Row wrap>
          <Button grow isCompact label="Copy key" onPress={() => copyText(key, 'Key copied')} />
          <Button
            grow
            isCompact
            variant="outline"
            label="Copy address"
            onPress={() => copyText(`${apiUrl}/aircraft/${aircraft.id}/position`, 'Address copied')}
          />
        </Row>
      </Notice>
    );
  }
  return (
    <>
      <ListRow
        leading={<IconTile icon="key" />}
        title={aircraft.hasTrackerKey ? 'Replace tracker key' : 'Create tracker key'}
        subtitle="Lets a tracker report the position"
        trailing={keyIssue.isPending ? <Spinner /> : undefined}
        onPress={() => void issueKey()}
      />
      <ErrorNotice error={keyIssue.error} onRetry={() => keyIssue.mutate(aircraft.id)} />
    </>
  );
}

import { ALERT_TONES, ALERT_TYPES, type AlertType } from '@liftline/domain';
import { ListRow } from '@/components/composite/ListRow';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Spinner } from '@/components/feedback/Spinner';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { useAdapters } from '@/providers/appScope';
import type { Tone } from '@/theme';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useSilencedAlertTypes } from '../hooks/useSilencedAlertTypes';
import { useTestAlert } from '../hooks/useTestAlert';

const ALERT_APPEARANCES: Record<AlertType, { icon: IconName; tone: Tone; soundName: string }> = {
  new_request: { icon: 'alert-circle', tone: 'danger', soundName: 'Urgent' },
  status_change: { icon: 'pulse-outline', tone: 'primary', soundName: 'Chime' },
  message: { icon: 'chatbubble', tone: 'success', soundName: 'Soft' },
};

export function AlertTonesCard() {
  const { playTone } = useAdapters();
  const { permission } = useNotificationPermission();
  const silencedTypes = useSilencedAlertTypes();
  const testAlert = useTestAlert();
  const grantedText =
    silencedTypes.length > 0 ? 'Notifications are partly silenced' : 'Notifications are on';

  return (
    <>
      <Card isList>
        {ALERT_TYPES.map((type) => {
          const { icon, tone, soundName } = ALERT_APPEARANCES[type];
          const { label } = ALERT_TONES[type];
          return (
            <ListRow
              key={type}
              leading={<IconTile icon={icon} tone={tone} />}
              title={label}
              subtitle={soundName}
              trailing={
                <IconButton
                  icon="play-circle"
                  iconSize={32}
                  label={`Play ${label} tone`}
                  onPress={() => void playTone(type)}
                />
              }
            />
          );
        })}
        <ListRow
          leading={
            <IconTile
              icon={permission === 'granted' ? 'notifications' : 'notifications-off'}
              tone="neutral"
            />
          }
          title="Send a test alert"
          subtitle={permission === 'granted' ? grantedText : 'Notifications are off'}
          trailing={testAlert.isPending ? <Spinner /> : undefined}
          onPress={() => testAlert.mutate()}
        />
      </Card>
      <ErrorNotice error={testAlert.error} onRetry={() => testAlert.mutate()} />
    </>
  );
}

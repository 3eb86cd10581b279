import { ALERT_TONES } from '@liftline/domain';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { usePermission } from '@/hooks/usePermission';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useSilencedAlertTypes } from '../hooks/useSilencedAlertTypes';

/** Explains alerts before the system asks for permission, and warns when they are off or silenced. */
export function AlertPermissionNotice() {
  const { permission, requestPermission, openSettings } = useNotificationPermission();
  const silencedTypes = useSilencedAlertTypes();
  const receivesRequests = usePermission('acceptIncident');

  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message="Notifications are off. You will miss alerts."
        action={{ label: 'Open settings', onPress: () => void openSettings() }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        tone="primary"
        icon="notifications"
        title="Don’t miss an update"
        message={
          receivesRequests
            ? 'Liftline sounds an urgent tone for every new request, and tells you when a crew cancels or writes.'
            : 'Liftline tells you when a transport is accepted, delayed or turned back, and when someone writes.'
        }
      >
        <Button isCompact label="Turn on alerts" onPress={() => void requestPermission()} />
      </Notice>
    );
  }
  if (silencedTypes.length > 0) {
    const labels = silencedTypes.map((type) => `“${ALERT_TONES[type].label}”`);
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title="Some alerts are silenced"
        message={`You won’t hear ${labels.join(' or ')} alerts. Turn their sound on under Notifications.`}
      >
        <Button
          isCompact
          variant="outline"
          label="Open settings"
          onPress={() => void openSettings()}
        />
      </Notice>
    );
  }
  return null;
}

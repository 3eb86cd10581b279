import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { usePermission } from '@/hooks/usePermission';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Explains alerts before the system asks for permission, and warns when it is denied. */
export function AlertPermissionNotice() {
  const { permission, requestPermission, openSettings } = useNotificationPermission();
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
  return null;
}

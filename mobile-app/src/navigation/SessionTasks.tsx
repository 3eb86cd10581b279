import { useKeepAwake } from 'expo-keep-awake';
import { useAlertDelivery } from '@/features/alerts/hooks/useAlertDelivery';
import { usePushRegistration } from '@/features/alerts/hooks/useNotificationPermission';
import { useSessionRenewal } from '@/features/auth/hooks/useSessionRenewal';
import { useIncidentEvents } from '@/features/incidents/hooks/useIncidentEvents';
import { useSettledChangeRemoval } from '@/features/incidents/hooks/useSettledChangeRemoval';
import { useMessageDelivery } from '@/features/messages/hooks/useMessageDelivery';
import { useLockedDraftResolution } from '@/features/request/hooks/useLockedDraftResolution';
import { usePermission } from '@/hooks/usePermission';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The work that goes on whichever screen is open. Home renders it, and is always mounted. */
export function SessionTasks() {
  useSessionRenewal();
  useIncidentEvents();
  useSettledChangeRemoval();
  useMessageDelivery();
  useLockedDraftResolution();
  useAlertDelivery();
  usePushRegistration();

  // Alerts arrive over the socket only while the app runs, so a comm center's screen stays on.
  return usePermission('acceptIncident') ? <KeepAwake /> : null;
}

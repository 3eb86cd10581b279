import { canActOnIncident, type Incident } from '@liftline/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '@/providers/ToastHost';
import { useSession } from '@/providers/userScope';
import { getErrorCodeText } from '@/utils/errorText';
import { AssignmentSheet } from './AssignmentSheet';
import { TurndownSheet } from './TurndownSheet';

export type SheetAction =
  'acceptIncident' | 'reassignIncident' | 'declineIncident' | 'abortIncident';

interface IncidentActionSheetProps {
  incident: Incident;
  action: SheetAction;
  onClose: () => void;
}

/** Shows the sheet for `action`, and closes it when the incident no longer allows the action. */
export function IncidentActionSheet({ incident, action, onClose }: IncidentActionSheetProps) {
  const session = useSession();
  const showToast = useToast();
  const [initialAircraftId] = useState(incident.aircraftId);
  const hasAssignmentChanged =
    action === 'reassignIncident' && incident.aircraftId !== initialAircraftId;
  const isAllowed = canActOnIncident(session, incident, action) && !hasAssignmentChanged;

  const closeOutdatedSheet = useEffectEvent(() => {
    if (incident.events.at(-1)?.byUserId !== session.user.id) {
      showToast(getErrorCodeText('STATUS_CONFLICT'), 'warning');
    }
    onClose();
  });

  useEffect(() => {
    if (!isAllowed) {
      closeOutdatedSheet();
    }
  }, [isAllowed]);

  if (!isAllowed) {
    return null;
  }
  const ActionSheet =
    action === 'acceptIncident' || action === 'reassignIncident' ? AssignmentSheet : TurndownSheet;
  return <ActionSheet incident={incident} onClose={onClose} />;
}

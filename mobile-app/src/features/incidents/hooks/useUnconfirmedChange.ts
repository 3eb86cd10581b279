import {
  isActionAllowedInState,
  isTransitionAllowed,
  type Incident,
  type IncidentStatus,
} from '@liftline/domain';
import { useIsMutating } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { queryKeys } from '@/api/queryKeys';
import type { IncidentCommand } from '@/api/services/incidentService';
import { useSession, useUserScope } from '@/providers/userScope';
import type { UnconfirmedChange } from '@/store/unconfirmedChangeStore';

const ACTIONS_BY_KIND = {
  aborted: 'abortIncident',
  reassigned: 'reassignIncident',
  details_updated: 'updateIncidentDetails',
} as const;

const CHANGE_LABELS: Partial<Record<IncidentCommand['kind'] | IncidentStatus, string>> = {
  accepted: 'Acceptance',
  declined: 'Decline',
  cancelled: 'Cancellation',
  aborted: 'Abort',
  reassigned: 'New assignment',
  details_updated: 'Update',
};

/** False once the timeline shows that the change arrived, or the incident no longer allows it. */
function isOutstanding(
  { command, eventCount }: UnconfirmedChange,
  incident: Incident,
  userId: string,
): boolean {
  if (command.kind === 'status') {
    return isTransitionAllowed(incident, command.body.status);
  }
  const hasArrived = incident.events
    .slice(eventCount)
    .some(({ kind, byUserId }) => kind === command.kind && byUserId === userId);
  return !hasArrived && isActionAllowedInState(incident, ACTIONS_BY_KIND[command.kind]);
}

/** Returns the user's latest change of `incident` whose outcome is unknown, unless one is being sent. */
export function useUnconfirmedChange(incident: Incident) {
  const { unconfirmedChangeStore } = useUserScope();
  const userId = useSession().user.id;
  const isSending = useIsMutating({ mutationKey: queryKeys.incidents.detail(incident.id) }) > 0;
  const change = useStore(unconfirmedChangeStore, ({ changes }) =>
    changes.findLast(
      (candidate) =>
        candidate.incidentId === incident.id && isOutstanding(candidate, incident, userId),
    ),
  );

  if (!change || isSending) {
    return undefined;
  }
  const { command } = change;
  return {
    command,
    label:
      CHANGE_LABELS[command.kind === 'status' ? command.body.status : command.kind] ??
      'Status change',
    dismiss: () =>
      void unconfirmedChangeStore.setState(({ changes }) => ({
        changes: changes.filter((candidate) => candidate !== change),
      })),
  };
}

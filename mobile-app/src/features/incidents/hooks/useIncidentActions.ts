import type { Incident } from '@liftline/domain';
import { useMutation } from '@tanstack/react-query';
import { hasErrorCode, isUnconfirmed } from '@/api/ApiError';
import { queryKeys } from '@/api/queryKeys';
import type { IncidentChange, IncidentCommand } from '@/api/services/incidentService';
import { useToast } from '@/providers/ToastHost';
import { useSession, useUserScope } from '@/providers/userScope';
import type { UnconfirmedChange } from '@/store/unconfirmedChangeStore';
import { getErrorText } from '@/utils/errorText';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';
import { storeIncident } from '../incidentCache';

/** `version` defaults to that of the incident on the screen when the change is sent. */
type BuildChange<Input> = (input: Input) => IncidentChange & { version?: number };

/** Nothing is shown optimistically: the screen changes only with the server's incident. */
export function useIncidentChange<Input>(
  incident: Incident,
  buildChange: BuildChange<Input>,
  onSuccess?: () => void,
) {
  const { api, queryClient, unconfirmedChangeStore } = useUserScope();
  const { orgId } = useSession();
  const showToast = useToast();
  const incidentId = incident.id;

  /** A new command replaces the incident's unconfirmed command of the same kind. */
  function replaceUnconfirmedChange(
    { kind }: IncidentCommand,
    ...replacement: UnconfirmedChange[]
  ) {
    unconfirmedChangeStore.setState(({ changes }) => ({
      changes: [
        ...changes.filter(
          (change) => change.incidentId !== incidentId || change.command.kind !== kind,
        ),
        ...replacement,
      ],
    }));
  }

  async function sendChange(input: Input): Promise<Incident> {
    const command = { version: incident.version, ...buildChange(input) };
    replaceUnconfirmedChange(command, { incidentId, command, eventCount: incident.events.length });
    try {
      const changedIncident = await api.incidents.sendCommand(incidentId, command);
      replaceUnconfirmedChange(command);
      return changedIncident;
    } catch (error) {
      if (!isUnconfirmed(error)) {
        replaceUnconfirmedChange(command);
      }
      throw error;
    }
  }

  return useMutation({
    mutationKey: queryKeys.incidents.detail(incidentId),
    mutationFn: sendChange,
    onSuccess: (changedIncident) => {
      playSuccessHaptic();
      storeIncident(queryClient, orgId, changedIncident);
      onSuccess?.();
    },
    onError: (error) => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.incidents.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.fleet });
      if (hasErrorCode(error, 'STATUS_CONFLICT')) {
        showToast(getErrorText(error), 'warning');
      } else {
        playErrorHaptic();
      }
    },
  });
}

export function useAcknowledgement() {
  const { api, queryClient } = useUserScope();
  const { orgId } = useSession();
  return useMutation({
    mutationFn: (seenIncident: Incident) =>
      api.incidents.acknowledgeIncident(seenIncident.id, seenIncident.version),
    onSuccess: (incident) => storeIncident(queryClient, orgId, incident),
  });
}

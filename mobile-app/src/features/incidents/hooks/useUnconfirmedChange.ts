import type { Incident } from '@liftline/domain';
import { useIsMutating } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { queryKeys } from '@/api/queryKeys';
import { useSession, useUserScope } from '@/providers/userScope';
import { getCommandLabel, isOutstanding } from '../unconfirmedChanges';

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
    label: getCommandLabel(command),
    dismiss: () =>
      void unconfirmedChangeStore.setState(({ changes }) => ({
        changes: changes.filter((candidate) => candidate !== change),
      })),
  };
}

import type { Incident } from '@liftline/domain';
import { queryKeys } from '@/api/queryKeys';
import { getOtherOrganization } from '@/features/incidents/incidentText';
import { filterOutstandingChanges, getCommandLabel } from '@/features/incidents/unconfirmedChanges';
import { hasDraftContent } from '@/features/request/hooks/useDraftActions';
import { useConfirmation } from '@/providers/DialogHost';
import { useSession, useUserScope } from '@/providers/userScope';
import { formatCount } from '@/utils/formatText';

export function useSignOut(): () => Promise<void> {
  const { api, queryClient, draftStore, messageQueueStore, unconfirmedChangeStore, endSession } =
    useUserScope();
  const { user, orgId } = useSession();
  const requestConfirmation = useConfirmation();

  function listUnconfirmedChangeWarnings(): string[] {
    const { changes } = unconfirmedChangeStore.getState();
    const activeIncidents = queryClient.getQueryData<Incident[]>(queryKeys.incidents.active);
    // Without the Active list, no change is known to be settled.
    const outstandingChanges = activeIncidents
      ? filterOutstandingChanges(changes, activeIncidents, user.id)
      : changes;

    return outstandingChanges.map(({ incidentId, command }) => {
      const incident = activeIncidents?.find(({ id }) => id === incidentId);
      const changeName = getCommandLabel(command).toLowerCase();
      return incident
        ? `Your ${changeName} for ${incident.number} is not confirmed. Call ${getOtherOrganization(incident, orgId).name}, who may not have received it.`
        : `Your ${changeName} is not confirmed. Call to check that it arrived.`;
    });
  }

  function listConsequences(): string[] {
    const { draft } = draftStore.getState();
    const unsentCount = messageQueueStore.getState().queue.length;
    const consequences = listUnconfirmedChangeWarnings();
    if (draft?.isLocked) {
      consequences.push(
        'Your last request is not confirmed, and may have reached the comm center. Call them before anyone sends it again.',
      );
    } else if (draft && hasDraftContent(draft)) {
      consequences.push('Your draft request will be deleted.');
    }
    if (unsentCount > 0) {
      consequences.push(`${formatCount(unsentCount, 'unsent message')} will be deleted.`);
    }
    return [...consequences, 'This phone will stop getting your alerts.'];
  }

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: listConsequences().join('\n\n'),
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
    if (isConfirmed) {
      // Sign-out must work offline. The server then keeps a session whose token no longer exists.
      api.account.revokeSession().catch(() => undefined);
      await endSession('signed_out');
    }
  };
}

import { useEffect, useEffectEvent } from 'react';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useUserScope } from '@/providers/userScope';
import { updateDraft } from '@/store/draftStore';
import { useDraftCompletion } from './useDraftCompletion';
import { SEND_REQUEST_MUTATION } from './useSendRequest';

/** Finds out what became of an unconfirmed request, after a restart or reconnection. It never sends. */
export function useLockedDraftResolution(): void {
  const { api, draftStore, queryClient } = useUserScope();
  const { completeDraft } = useDraftCompletion();
  const isLive = useConnectionStatus() === 'live';

  useSocketEvent('incident:created', completeDraft);

  const resolveLockedDraft = useEffectEvent(async () => {
    const { draft } = draftStore.getState();
    // A delayed send can arrive after its draft was unlocked.
    if (!draft?.isLocked && !draft?.wasUnlocked) {
      return;
    }
    const wasSending = queryClient.isMutating(SEND_REQUEST_MUTATION) > 0;
    const {
      items: [incident],
    } = await api.incidents.listIncidents({ clientId: draft.clientId });
    if (incident) {
      completeDraft(incident);
    } else if (!wasSending && draftStore.getState().draft === draft) {
      // A send in progress, or a retry that began meanwhile, could still arrive.
      updateDraft(draftStore, draft.clientId, { isLocked: false, wasUnlocked: true });
    }
  });

  useEffect(() => {
    if (isLive) {
      // After a failure the draft stays locked, with Retry, until the next reconnection.
      resolveLockedDraft().catch(() => undefined);
    }
  }, [isLive]);
}

import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/ApiError';
import { useToast } from '@/providers/ToastHost';
import { useUserScope } from '@/providers/userScope';
import { updateDraft, type Draft } from '@/store/draftStore';
import { playErrorHaptic } from '@/utils/haptics';
import { buildRequestBody } from '../requestBody';
import { useDraftCompletion } from './useDraftCompletion';

export const SEND_REQUEST_MUTATION = { mutationKey: ['sendRequest'] };

/** True when `error`, the answer to sending `draft`, shows that no incident has its clientId. */
function isKnownUnsent(draft: Draft, error: unknown): boolean {
  // These precede the server's clientId lookup, so they say nothing about an earlier send.
  const isRefusedEarly = hasErrorCode(error, 'FORBIDDEN', 'RATE_LIMITED', 'PAYLOAD_TOO_LARGE');
  return isRefusedEarly
    ? !draft.isLocked
    : hasErrorCode(error, 'VALIDATION_FAILED', 'STATUS_CONFLICT');
}

export function useSendRequest() {
  const { api, draftStore } = useUserScope();
  const { completeDraft, replaceDraft } = useDraftCompletion();
  const showToast = useToast();

  async function openTeammateRequest(previousIncidentId: string) {
    const { nextIncidentId } = await api.incidents.readIncident(previousIncidentId);
    replaceDraft(await api.incidents.readIncident(nextIncidentId ?? previousIncidentId));
    showToast('This was already requested again', 'warning');
  }

  async function sendDraft(draft: Draft) {
    // The lock is on disk before the request leaves, so a restart knows that it may exist.
    // A full disk must not block the request; the lock then holds in memory only.
    await Promise.allSettled([draftStore.setState({ draft: { ...draft, isLocked: true } })]);
    try {
      completeDraft(await api.incidents.createIncident(buildRequestBody(draft)));
    } catch (error) {
      if (draft.payload.previousIncident && hasErrorCode(error, 'DUPLICATE_RECORD')) {
        await openTeammateRequest(draft.payload.previousIncident.id);
        return;
      }
      if (isKnownUnsent(draft, error)) {
        updateDraft(draftStore, draft.clientId, { isLocked: false });
      }
      throw error;
    }
  }

  return useMutation({ ...SEND_REQUEST_MUTATION, mutationFn: sendDraft, onError: playErrorHaptic });
}

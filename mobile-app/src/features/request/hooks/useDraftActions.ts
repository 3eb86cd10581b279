import { listCarriedTurndowns, type Incident } from '@liftline/domain';
import { useStore } from 'zustand';
import { wasPatientLoaded } from '@/features/incidents/incidentText';
import { useAppNavigation } from '@/navigation/routes';
import { useAdapters } from '@/providers/appScope';
import { useConfirmation } from '@/providers/DialogHost';
import { useUserScope } from '@/providers/userScope';
import type { Draft, RequestStep, RequestValues } from '@/store/draftStore';
import { convertIncidentToValues } from '../requestValues';

/** False for a draft that never got past step 1, which is not worth resuming or warning about. */
export function hasDraftContent({ step, payload }: Draft): boolean {
  return step > 1 || Boolean(payload.pin ?? payload.sendingHospital ?? payload.receivingHospital);
}

export function useDraft(): Draft | null {
  return useStore(useUserScope().draftStore, (state) => state.draft);
}

export function useDraftActions() {
  const { draftStore } = useUserScope();
  const { generateId } = useAdapters();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();

  /** Resolves to false if the user keeps the draft. */
  async function discardDraft(confirmLabel = 'Discard draft'): Promise<boolean> {
    const { draft } = draftStore.getState();
    const isConfirmed =
      !draft ||
      !hasDraftContent(draft) ||
      (await requestConfirmation({
        title: draft.isLocked ? 'This request may exist' : 'Discard your draft?',
        message: draft.isLocked
          ? 'Your last request is not confirmed, and may have reached the comm center. Call them first: a new request could launch a second aircraft.'
          : 'You have a request that hasn’t been sent. What you entered in it will be deleted.',
        confirmLabel,
        cancelLabel: 'Keep it',
        isDestructive: true,
      }));
    if (isConfirmed) {
      draftStore.setState({ draft: null });
    }
    return isConfirmed;
  }

  async function startDraft(payload: RequestValues, step: RequestStep = 1): Promise<void> {
    if (await discardDraft('Discard and start new')) {
      const now = new Date().toISOString();
      draftStore.setState({
        draft: {
          clientId: generateId(),
          step,
          payload,
          createdAt: now,
          savedAt: now,
          isLocked: false,
          wasUnlocked: false,
        },
      });
      navigation.navigate('NewRequest', undefined, { pop: true });
    }
  }

  async function requestAgain(
    incident: Incident,
    values = convertIncidentToValues(incident),
  ): Promise<void> {
    if (draftStore.getState().draft?.payload.previousIncident?.id === incident.id) {
      navigation.navigate('NewRequest', undefined, { pop: true });
      return;
    }
    const previousIncident = {
      id: incident.id,
      turndowns: listCarriedTurndowns(incident),
      wasPatientLoaded: wasPatientLoaded(incident),
    };
    await startDraft({ ...values, transportOrgId: '', previousIncident }, 4);
  }

  return { discardDraft, startDraft, requestAgain };
}

import type { Incident } from '@liftline/domain';
import { CommonActions } from '@react-navigation/native';
import { storeIncident } from '@/features/incidents/incidentCache';
import { useAppNavigation } from '@/navigation/routes';
import { useConfirmation } from '@/providers/DialogHost';
import { useSession, useUserScope } from '@/providers/userScope';
import type { RequestValues } from '@/store/draftStore';
import { playSuccessHaptic } from '@/utils/haptics';
import { buildIncidentUpdate, buildRequestDetails } from '../requestBody';
import { detailsSchema } from '../detailsSchema';

export function useDraftCompletion() {
  const { draftStore, queryClient } = useUserScope();
  const { orgId, user } = useSession();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();

  /** Deletes the draft, and opens `incident` in place of the request screen. */
  function replaceDraft(incident: Incident) {
    storeIncident(queryClient, orgId, incident);
    navigation.push('IncidentDetail', { incidentId: incident.id });
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'NewRequest');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    draftStore.setState({ draft: null });
  }

  /** An earlier send can arrive late, after its draft was unlocked and edited. */
  async function offerLostEdits(incident: Incident, values: RequestValues) {
    const isSameType = values.type === incident.type;
    const isSameTransport =
      isSameType &&
      values.mode === incident.mode &&
      values.transportOrgId === incident.transportOrgId;
    if (
      isSameTransport &&
      detailsSchema.safeParse(values).success &&
      !buildIncidentUpdate(incident, buildRequestDetails(values))
    ) {
      return;
    }
    const advice = isSameTransport ? '' : ' To change the type, mode or company, cancel it first.';
    const wantsUpdate = await requestConfirmation({
      title: 'Your earlier version was received',
      message: `${incident.transportOrg.name} has ${incident.number} without your later changes.${advice}`,
      confirmLabel: 'Update details',
      cancelLabel: 'Keep as received',
    });
    if (wantsUpdate) {
      navigation.navigate('UpdateDetails', {
        incidentId: incident.id,
        editedValues: isSameType ? values : undefined,
      });
    }
  }

  /** Has no effect unless `incident` was created from the current draft, so it is safe to repeat. */
  function completeDraft(incident: Incident) {
    const { draft } = draftStore.getState();
    if (draft?.clientId !== incident.clientId || incident.createdBy !== user.id) {
      return;
    }
    playSuccessHaptic();
    replaceDraft(incident);
    if (draft.wasUnlocked) {
      void offerLostEdits(incident, draft.payload);
    }
  }

  return { completeDraft, replaceDraft };
}

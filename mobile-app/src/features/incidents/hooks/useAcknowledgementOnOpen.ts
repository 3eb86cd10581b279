import { useEffect, useEffectEvent } from 'react';
import { usePermission } from '@/hooks/usePermission';
import { useAppNavigation } from '@/navigation/routes';
import { useSession } from '@/providers/userScope';
import { useIncidentFetch } from './useIncident';
import { useAcknowledgement } from './useIncidentActions';
import { findPendingAcknowledgement } from '../findAcknowledgement';

// An incident that loads later than this after the tap may appear with nobody looking.
const MAX_LOAD_TIME_MS = 15_000;

/** Acknowledges what the incident awaited when the user's tap opened it, and nothing later. */
export function useAcknowledgementOnOpen(incidentId: string, tappedAt: number | undefined): void {
  const navigation = useAppNavigation();
  const { orgId } = useSession();
  const canAcknowledge = usePermission('acknowledgeIncident');
  // The screen's own query is cancelled by the reconnection that follows a tap on an alert.
  const fetchIncident = useIncidentFetch(incidentId);
  const acknowledgement = useAcknowledgement();

  const acknowledgeTap = useEffectEvent(async (tapTime: number) => {
    // If the incident does not load, the screen's Acknowledge button remains.
    const incident = await fetchIncident().catch(() => undefined);
    const isSeen = navigation.isFocused() && Date.now() - tapTime <= MAX_LOAD_TIME_MS;
    if (incident && isSeen && canAcknowledge && findPendingAcknowledgement(incident, orgId)) {
      acknowledgement.mutate(incident);
    }
  });

  useEffect(() => {
    if (tappedAt !== undefined) {
      void acknowledgeTap(tappedAt);
    }
  }, [tappedAt]);
}

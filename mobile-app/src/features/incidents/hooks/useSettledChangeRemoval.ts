import { useEffect } from 'react';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useSession, useUserScope } from '@/providers/userScope';
import { filterOutstandingChanges } from '../unconfirmedChanges';
import { useActiveIncidents } from './useIncidentLists';

/** Removes each unconfirmed change that has arrived, or that its incident no longer allows. */
export function useSettledChangeRemoval(): void {
  const { unconfirmedChangeStore } = useUserScope();
  const userId = useSession().user.id;
  const isLive = useConnectionStatus() === 'live';
  const { data: activeIncidents } = useActiveIncidents((incidents) => incidents);

  useEffect(() => {
    // A list restored from storage may lack an incident that is still open.
    if (!isLive || !activeIncidents) {
      return;
    }
    const { changes } = unconfirmedChangeStore.getState();
    const outstandingChanges = filterOutstandingChanges(changes, activeIncidents, userId);
    if (outstandingChanges.length < changes.length) {
      unconfirmedChangeStore.setState({ changes: outstandingChanges });
    }
  }, [isLive, activeIncidents, unconfirmedChangeStore, userId]);
}

import type { Alert } from '@liftline/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { queryKeys } from '@/api/queryKeys';
import { useOpenIncident } from '@/features/incidents/hooks/useOpenIncident';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useAppNavigation, type SignedInRoutes } from '@/navigation/routes';
import { useAdapters } from '@/providers/appScope';
import { useToast } from '@/providers/ToastHost';
import { useMissedAlerts } from './useMissedAlerts';

/** Presents the alerts that arrive over the socket, and opens the one that the user taps. */
export function useAlertDelivery(): void {
  const { notifications, playTone, crashReporter } = useAdapters();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const openIncident = useOpenIncident();
  const showToast = useToast();

  function isThreadOpen({ incidentId, thread }: Alert): boolean {
    const route = navigation.getState().routes.at(-1);
    if (route?.name !== 'IncidentMessages') {
      return false;
    }
    const params = route.params as SignedInRoutes['IncidentMessages'];
    return params.incidentId === incidentId && params.thread === thread;
  }

  async function presentAlert(alert: Alert) {
    if ((await notifications.getPermission()) === 'granted') {
      await notifications.presentAlert(alert);
    } else {
      showToast(alert.title, 'warning');
      await playTone(alert.type);
    }
  }

  function raiseAlert(alert: Alert) {
    presentAlert(alert).catch((error: Error) => crashReporter.recordError(error));
    // A channel can be silenced from the notification shade, while the app stays in the foreground.
    void queryClient.invalidateQueries({ queryKey: queryKeys.silencedAlertTypes });
  }

  useMissedAlerts(raiseAlert);
  useSocketEvent('alert:new', (alert) => {
    if (AppState.currentState === 'background' || !isThreadOpen(alert)) {
      raiseAlert(alert);
    }
  });

  const openAlert = useEffectEvent((alert: Alert) => {
    const { incidentId, thread } = alert;
    if (!incidentId || isThreadOpen(alert)) {
      return;
    }
    if (thread) {
      navigation.push('IncidentMessages', { incidentId, thread });
    } else {
      openIncident(incidentId);
    }
  });

  useEffect(() => {
    let removeListener: (() => void) | undefined;
    // The navigator sets its initial state after this effect, which would undo a cold-start tap.
    const subscriptionTimer = setTimeout(() => {
      removeListener = notifications.addTapListener((alert) => openAlert(alert));
    }, 0);
    return () => {
      clearTimeout(subscriptionTimer);
      removeListener?.();
    };
  }, [notifications]);
}

import { CommonActions } from '@react-navigation/native';
import { useAppNavigation, type SignedInRoutes } from '@/navigation/routes';

/** Returns the function that opens an incident in response to the user's tap. */
export function useOpenIncident(): (incidentId: string) => void {
  const navigation = useAppNavigation();
  return (incidentId) => {
    const params = { incidentId, tappedAt: Date.now() };
    const route = navigation.getState().routes.at(-1);
    if (
      route?.name === 'IncidentDetail' &&
      (route.params as SignedInRoutes['IncidentDetail']).incidentId === incidentId
    ) {
      navigation.dispatch({ ...CommonActions.setParams(params), source: route.key });
    } else {
      navigation.push('IncidentDetail', params);
    }
  };
}

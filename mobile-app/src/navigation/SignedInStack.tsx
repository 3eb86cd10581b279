import { hasPermission } from '@liftline/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AircraftFormScreen } from '@/features/admin/screens/AircraftFormScreen';
import { FleetScreen } from '@/features/admin/screens/FleetScreen';
import { OrganizationScreen } from '@/features/admin/screens/OrganizationScreen';
import { PlaceFormScreen } from '@/features/admin/screens/PlaceFormScreen';
import { PlaceImportScreen } from '@/features/admin/screens/PlaceImportScreen';
import { PlacesScreen } from '@/features/admin/screens/PlacesScreen';
import { UsersScreen } from '@/features/admin/screens/UsersScreen';
import { IncidentDetailScreen } from '@/features/incidents/screens/IncidentDetailScreen';
import { IncidentMapScreen } from '@/features/incidents/screens/IncidentMapScreen';
import { IncidentMessagesScreen } from '@/features/messages/screens/IncidentMessagesScreen';
import { NewRequestScreen } from '@/features/request/screens/NewRequestScreen';
import { UpdateDetailsScreen } from '@/features/request/screens/UpdateDetailsScreen';
import { useSession } from '@/providers/userScope';
import { HomeTabs } from './HomeTabs';
import type { SignedInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedInRoutes>();

/** A screen exists only for a role that may use it, so a role change also closes it. */
export function SignedInStack() {
  const session = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
      <Stack.Screen name="IncidentMap" component={IncidentMapScreen} />
      <Stack.Screen name="IncidentMessages" component={IncidentMessagesScreen} />
      {hasPermission(session, 'createSceneCall') && (
        <Stack.Screen
          name="NewRequest"
          component={NewRequestScreen}
          options={{ gestureEnabled: false }}
        />
      )}
      {hasPermission(session, 'updateIncidentDetails') && (
        <Stack.Screen name="UpdateDetails" component={UpdateDetailsScreen} />
      )}
      {hasPermission(session, 'readAircraft') && (
        <Stack.Screen name="Fleet" component={FleetScreen} />
      )}
      {hasPermission(session, 'manageAircraft') && (
        <Stack.Screen name="AircraftForm" component={AircraftFormScreen} />
      )}
      {hasPermission(session, 'manageUsers') && (
        <Stack.Screen name="Users" component={UsersScreen} />
      )}
      {hasPermission(session, 'managePlaces') && (
        <>
          <Stack.Screen name="Places" component={PlacesScreen} />
          <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
          <Stack.Screen name="PlaceImport" component={PlaceImportScreen} />
        </>
      )}
      {hasPermission(session, 'manageOrganization') && (
        <Stack.Screen name="Organization" component={OrganizationScreen} />
      )}
    </Stack.Navigator>
  );
}

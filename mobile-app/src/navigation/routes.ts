import type { Aircraft, Place, PlaceKind, ThreadReference } from '@liftline/domain';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RequestValues } from '@/store/draftStore';

export type SignedOutRoutes = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  SetPassword: { email: string; isReset?: boolean };
};

export type SignedInRoutes = {
  Home: undefined;
  NewRequest: undefined;
  /** `tappedAt` is set when the user opened the incident by a tap, which acknowledges it. */
  IncidentDetail: { incidentId: string; tappedAt?: number };
  IncidentMap: { incidentId: string };
  UpdateDetails: { incidentId: string; editedValues?: RequestValues };
  IncidentMessages: ThreadReference;
  Fleet: undefined;
  AircraftForm: { aircraft?: Aircraft };
  Users: undefined;
  Places: undefined;
  PlaceForm: { kind: PlaceKind; place?: Place };
  PlaceImport: { kind: PlaceKind };
  Organization: undefined;
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;
export type ScreenProps<Name extends keyof SignedInRoutes> = NativeStackScreenProps<
  SignedInRoutes,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<SignedInRoutes>>();
}

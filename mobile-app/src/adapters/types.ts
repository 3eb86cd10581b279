import type {
  Alert,
  AlertType,
  ClientToServerEvents,
  Coordinates,
  PushToken,
  ServerToClientEvents,
  TransportMode,
} from '@liftline/domain';
import type { ComponentType } from 'react';
import type { Socket } from 'socket.io-client';
import type { UserApi } from '@/api/createUserApi';

type Unsubscribe = () => void;

export interface MapMarker {
  kind: 'pin' | 'hospital' | TransportMode;
  coordinates: Coordinates;
  label: string;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

export interface MapProps {
  /** The camera frames these points, and moves when their values change. */
  focus: Coordinates[];
  /** At most one marker of each kind. */
  markers: MapMarker[];
  route?: Coordinates[];
  isSatellite?: boolean;
  isInteractive?: boolean;
  onLongPress?: (coordinates: Coordinates) => void;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DevicePosition extends Coordinates {
  accuracyMeters: number | null;
}

export interface LocationAdapter {
  /** Asks the user if necessary, and resolves to whether location is permitted. */
  requestPermission(): Promise<boolean>;
  /** May never settle; callers apply a timeout. */
  getCurrentPosition(): Promise<DevicePosition>;
  watchPosition(listener: (position: DevicePosition) => void): Promise<Unsubscribe>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Lists the types whose Android channel the user has blocked or muted. iOS has no channels. */
  listSilencedAlertTypes(): Promise<AlertType[]>;
  openSettings(): Promise<void>;
  /** Rejects if the build or the phone has no push service. */
  getPushToken(): Promise<PushToken>;
  /** Raises a local notification with the tone of the alert's type. */
  presentAlert(alert: Alert): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  addTapListener(listener: (alert: Alert) => void): Unsubscribe;
  /** Dismisses the presented notifications and invalidates the push token. */
  clearDevice(): Promise<void>;
}

export interface PushGateway {
  register(token: PushToken): Promise<void>;
}

export interface CrashReporter {
  /** Never throws. */
  recordError(error: Error): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<ArrayBuffer>;
}

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** Everything that the app needs from the phone. An entry point hands these to `App`. */
export interface Adapters {
  MapView: ComponentType<MapProps>;
  secureStorage: SecureStorage;
  location: LocationAdapter;
  notifications: NotificationAdapter;
  crashReporter: CrashReporter;
  createPushGateway: (api: UserApi) => PushGateway;
  /** Returns a socket that is not yet connected. */
  createSocket: (apiUrl: string, getToken: () => string) => AppSocket;
  playTone: (type: AlertType) => Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  generateId: () => string;
}

import { playTone } from './audio';
import { createCrashReporter } from './crashReporter';
import { pickFile } from './filePicker';
import { GoogleMapView } from './GoogleMapView';
import { generateId } from './ids';
import { deviceLocation } from './location';
import { createNotificationAdapter } from './notifications';
import { createServerPushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { createSocket } from './socket';
import type { Adapters } from './types';

export function createNativeAdapters(): Adapters {
  return {
    MapView: GoogleMapView,
    secureStorage,
    location: deviceLocation,
    notifications: createNotificationAdapter(),
    crashReporter: createCrashReporter(),
    createPushGateway: createServerPushGateway,
    createSocket,
    playTone,
    pickFile,
    generateId,
  };
}

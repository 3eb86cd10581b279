import * as Location from 'expo-location';
import type { DevicePosition, LocationAdapter } from './types';

function convertPosition({ coords }: Location.LocationObject): DevicePosition {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

export const deviceLocation: LocationAdapter = {
  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  async getCurrentPosition() {
    return convertPosition(
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    );
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      // iOS ignores timeInterval and reports about once a second, so callers throttle.
      { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 0 },
      (location) => listener(convertPosition(location)),
    );
    return () => subscription.remove();
  },
};

import * as Location from 'expo-location';
import { deviceLocation } from '@/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const locationMock = jest.mocked(Location);
const LOCATION_OBJECT = { coords: { latitude: 39.4, longitude: -105.7, accuracy: 12 } };
const EXPECTED_POSITION = { lat: 39.4, lng: -105.7, accuracyMeters: 12 };

it.each([true, false])('reports the foreground permission granted: %s', async (granted) => {
  locationMock.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await deviceLocation.requestPermission()).toBe(granted);
});

it('returns the current position with its accuracy', async () => {
  locationMock.getCurrentPositionAsync.mockResolvedValue(LOCATION_OBJECT);

  expect(await deviceLocation.getCurrentPosition()).toEqual(EXPECTED_POSITION);
});

it('passes watched positions to the listener', async () => {
  const listener = jest.fn();
  await deviceLocation.watchPosition(listener);
  const [, reportLocation] = locationMock.watchPositionAsync.mock.lastCall;

  reportLocation(LOCATION_OBJECT);

  expect(listener).toHaveBeenCalledWith(EXPECTED_POSITION);
});

it('removes the native subscription when watching stops', async () => {
  const subscription = { remove: jest.fn() };
  locationMock.watchPositionAsync.mockResolvedValue(subscription);
  const stopWatching = await deviceLocation.watchPosition(jest.fn());

  stopWatching();

  expect(subscription.remove).toHaveBeenCalled();
});

import Constants from 'expo-constants';
import { createNativeAdapters } from '@/adapters/createNativeAdapters';
import { App } from '@/App';
import { FakePushGateway } from './FakePushGateway';

// The dev server runs on the machine that serves the bundle.
const devHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const apiUrl = `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT}`;

const adapters = { ...createNativeAdapters(), createPushGateway: () => new FakePushGateway() };

export function PhoneApp() {
  return <App apiUrl={apiUrl} adapters={adapters} />;
}

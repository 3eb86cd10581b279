import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Liftline',
  slug: 'liftline',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  extra: { apiUrl: process.env.API_URL as string | undefined },
};

export default config;

// Lets Expo's config loader import the app's TypeScript config.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import appConfig from '../../mobile-app/app.config';

const config: ExpoConfig = { ...appConfig, platforms: ['ios', 'android', 'web'] };

export default config;

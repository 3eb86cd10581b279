// Lets Expo's config loader import the app's TypeScript config.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { createBaseConfig } from '../../mobile-app/app.config';

export default function createDevelopmentConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return {
    ...createBaseConfig({
      projectRoot,
      assetDirectory: '../../mobile-app/assets',
      appIdSuffix: '.dev',
    }),
    name: 'Liftline Dev',
    platforms: ['ios', 'android', 'web'],
  };
}

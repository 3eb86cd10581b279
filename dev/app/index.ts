import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import type * as PhoneEntry from './src/PhoneApp';
import type * as PreviewEntry from './src/PreviewApp';

/* eslint-disable @typescript-eslint/no-require-imports -- Importing the native adapters throws in a browser. */
registerRootComponent(
  Platform.OS === 'web'
    ? (require('./src/PreviewApp') as typeof PreviewEntry).PreviewApp
    : (require('./src/PhoneApp') as typeof PhoneEntry).PhoneApp,
);

import type { CrashReporter } from './types';

export function createCrashReporter(): CrashReporter {
  // The import throws in a build without Firebase files, which excludes the native modules.
  const crashlyticsModule = import('@react-native-firebase/crashlytics').catch(() => undefined);
  return {
    recordError(error) {
      crashlyticsModule
        .then((module) => module?.recordError(module.getCrashlytics(), error))
        .catch(() => undefined);
    },
  };
}

import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from './types';

const DISABLED_REPORTER: CrashReporter = { recordError: () => undefined };

/** Keeps the error's name and stack frames. Its message can quote what a user typed. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(error.message, '');
  return redactedError;
}

function startCrashlytics(): CrashReporter {
  const { getCrashlytics, recordError } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- See createCrashReporter.
    require('@react-native-firebase/crashlytics') as typeof Crashlytics;

  // getCrashlytics installs the global handler that reports uncaught errors.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return {
    recordError(error) {
      try {
        recordError(crashlytics, redactError(error));
      } catch {
        // A failed report must not affect the app.
      }
    },
  };
}

export function createCrashReporter(): CrashReporter {
  // A build without Firebase files lacks the native module, and loading the package then throws.
  // Metro reports that as a fatal error when the load is lazy, even inside a try block.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return DISABLED_REPORTER;
  }
  try {
    return startCrashlytics();
  } catch {
    return DISABLED_REPORTER;
  }
}

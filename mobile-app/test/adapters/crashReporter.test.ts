import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { createCrashReporter } from '@/adapters/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

function throwFirebaseError() {
  throw new Error('No Firebase App has been created');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
});

it('reports an error’s name and stack without its message', () => {
  createCrashReporter().recordError(new TypeError('Cannot parse "chest pain"'));

  const [, { message, stack }] = jest.mocked(recordError).mock.lastCall;
  expect(message).toBe('TypeError');
  expect(stack).toContain('crashReporter.test.ts');
  expect(stack).not.toContain('chest pain');
});

it('does not start Crashlytics in a build without its native module', () => {
  jest.mocked(TurboModuleRegistry.get).mockReturnValue(null);

  createCrashReporter().recordError(new Error('Render failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it.each([
  ['getCrashlytics', getCrashlytics],
  ['recordError', recordError],
])('fails silently when %s throws', (_name, firebaseFunction) => {
  jest.mocked(firebaseFunction).mockImplementationOnce(throwFirebaseError);

  expect(() => createCrashReporter().recordError(new Error('Render failed'))).not.toThrow();
  expect(firebaseFunction).toHaveBeenCalled();
});

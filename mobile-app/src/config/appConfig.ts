import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version;

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('API_URL was not set in the build environment');
  }
  return apiUrl;
}

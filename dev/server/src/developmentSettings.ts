import { readServerSettings, type ServerSettings } from '@liftline/backend/config/settings';
import { getDevelopmentDatabaseUrl } from '@liftline/backend/test/support/temporaryDatabase';

export function readDevelopmentSettings(overrides: NodeJS.ProcessEnv = {}): ServerSettings {
  return readServerSettings({
    JWT_SECRET: 'development-only-secret-of-32-characters',
    TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    ...overrides,
  });
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { StartupError } from '@liftline/backend/errors';
import { startApiServer } from '@liftline/backend/server';
import { runOnMaintenanceDatabase } from '@liftline/backend/test/support/temporaryDatabase';
import pg from 'pg';
import { allowBrowserPreview } from './allowBrowserPreview';
import { consoleMailer } from './consoleMailer';
import { readDevelopmentSettings } from './developmentSettings';
import { FakePushGateway } from './FakePushGateway';
import { SEED_ORGANIZATIONS, SEED_PASSWORD } from './seed/organizations';
import { seedDatabase } from './seed/seedDatabase';

const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runOnMaintenanceDatabase(async (database) => {
    if (!(await database('pgDatabase').where({ datname: databaseName }).first())) {
      await database.raw(
        `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
      );
    }
  });
}

function printAddressesAndLogins(apiPort: number): void {
  console.log(
    `\nAPI              http://localhost:${apiPort}\nBrowser preview  http://localhost:${EXPO_PORT}`,
  );
  console.log(`\nTest logins, all with the password ${SEED_PASSWORD}:`);
  for (const { name, users } of Object.values(SEED_ORGANIZATIONS)) {
    for (const { email, role } of users) {
      console.log(`  ${email.padEnd(34)}${role.padEnd(17)}${name}`);
    }
  }
  console.log();
}

function startExpo(apiPort: number) {
  const appDirectory = new URL('../../app/', import.meta.url);
  const expoCliPath = createRequire(appDirectory).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCliPath, 'start', '--port', EXPO_PORT], {
    cwd: appDirectory,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
}

try {
  const settings = readDevelopmentSettings();
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await seedDatabase(settings);
  const server = await startApiServer({
    settings,
    mailer: consoleMailer,
    createPushGateway: (dependencies) => new FakePushGateway(dependencies),
  });
  allowBrowserPreview(server);
  printAddressesAndLogins(server.port);

  const expo = startExpo(server.port);
  process.on('SIGINT', () => expo.kill());
  process.on('SIGTERM', () => expo.kill());
  await once(expo, 'exit');
  await server.stop();
  process.exitCode = expo.exitCode ?? 0;
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

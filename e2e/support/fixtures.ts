import type { Email } from '@liftline/backend/gateways/mailer';
import { startApiServer } from '@liftline/backend/server';
import { createTemporaryDatabase } from '@liftline/backend/test/support/temporaryDatabase';
import { allowBrowserPreview } from '@liftline/dev-server/allowBrowserPreview';
import { signInSeedUser, type CallApi } from '@liftline/dev-server/apiClient';
import { readDevelopmentSettings } from '@liftline/dev-server/developmentSettings';
import { FakePushGateway } from '@liftline/dev-server/FakePushGateway';
import type { AlertType } from '@liftline/domain';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { signIn } from './appActions';

export const EMAILS = {
  dispatcher: 'dispatcher@southpark.example',
  ems: 'ems@southpark.example',
  agencyAdmin: 'admin@southpark.example',
  hospitalDispatcher: 'dispatcher@valleygeneral.example',
  specialist: 'comm@summitair.example',
  companyAdmin: 'admin@summitair.example',
  secondSpecialist: 'comm@pikespeak.example',
  newDispatcher: 'dispatcher@blueriver.example',
  newAdmin: 'admin@blueriver.example',
};

export interface TestServer {
  port: number;
  sentEmails: Email[];
  /** Returns an API client for a seeded user. */
  signInUser: (email: string) => Promise<CallApi>;
}

interface PhoneOptions {
  notificationPermission?: 'granted' | 'denied' | 'undetermined';
  silencedAlertTypes?: AlertType[];
  isLocationPermitted?: boolean;
}

interface Fixtures {
  server: TestServer;
  /** Opens a fresh install of the app, and signs in if `email` is given. */
  openPhone: (email?: string, options?: PhoneOptions) => Promise<Page>;
}

/** Every test gets the real server on its own copy of the seeded database. */
export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const database = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
    const sentEmails: Email[] = [];
    const apiServer = await startApiServer({
      settings: readDevelopmentSettings({ DATABASE_URL: database.url, PORT: '0' }),
      mailer: { send: (email) => Promise.resolve(void sentEmails.push(email)) },
      createPushGateway: (dependencies) => new FakePushGateway(dependencies),
    });
    allowBrowserPreview(apiServer);
    const { port } = apiServer;
    await provide({
      port,
      sentEmails,
      signInUser: (email) => signInSeedUser(`http://127.0.0.1:${port}`, email),
    });
    await apiServer.stop();
    await database.drop();
  },

  openPhone: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(
      async (
        email,
        {
          notificationPermission = 'granted',
          silencedAlertTypes = [],
          isLocationPermitted = true,
        } = {},
      ) => {
        const origin = String(process.env.PREVIEW_URL);
        const context = await browser.newContext({
          reducedMotion: 'reduce',
          geolocation: { latitude: 39.2247, longitude: -106.002, accuracy: 8 },
          permissions: isLocationPermitted
            ? ['geolocation', 'clipboard-read', 'clipboard-write']
            : [],
          storageState: {
            cookies: [],
            origins: [
              {
                origin,
                localStorage: [
                  { name: 'preview:notificationPermission', value: notificationPermission },
                  { name: 'preview:silencedAlertTypes', value: silencedAlertTypes.join(',') },
                ],
              },
            ],
          },
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => uncaughtErrors.push(error));
        await page.goto(`${origin}/?apiPort=${server.port}`);
        if (email) {
          await signIn(page, email);
        }
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

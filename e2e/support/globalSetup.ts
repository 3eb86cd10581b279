import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase } from '@liftline/backend/test/support/temporaryDatabase';
import { readDevelopmentSettings } from '@liftline/dev-server/developmentSettings';
import { seedDatabase } from '@liftline/dev-server/seed/seedDatabase';
import express from 'express';

/** Serves the exported preview, and seeds the database that each test copies. */
export default async function setUpRun() {
  const template = await createTemporaryDatabase();
  await seedDatabase(readDevelopmentSettings({ DATABASE_URL: template.url }));
  process.env.TEMPLATE_DATABASE_NAME = template.name;

  const previewDirectory = fileURLToPath(new URL('../../dev/app/dist', import.meta.url));
  const previewServer = express().use(express.static(previewDirectory)).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await template.drop();
  };
}

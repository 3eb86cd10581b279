import type { TestProject } from 'vitest/node';
import { openDatabase } from '../../src/db/openDatabase';
import { createTemporaryDatabase } from './temporaryDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Builds the bundle that builtServer.ts runs. Migrates one database, which each test file copies. */
export async function setup(project: TestProject) {
  await import('../../build');
  const template = await createTemporaryDatabase();
  const database = await openDatabase(template.url);
  await database.destroy();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}

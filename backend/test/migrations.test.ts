import { expect, it, onTestFinished } from 'vitest';
import { MIGRATIONS } from '../src/db/migrations';
import { openDatabase } from '../src/db/openDatabase';
import { createTemporaryDatabase } from './support/temporaryDatabase';

it('applies each migration once when three processes start on an empty database', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);

  const pools = await Promise.all([1, 2, 3].map(() => openDatabase(emptyDatabase.url)));
  onTestFinished(() => Promise.all(pools.map((pool) => pool.destroy())));

  const appliedNames = await pools[0]('knexMigrations').orderBy('id').pluck('name');
  expect(appliedNames).toEqual(MIGRATIONS.map(({ name }) => name));
});

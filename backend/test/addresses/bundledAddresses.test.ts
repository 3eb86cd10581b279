import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/db/openDatabase';
import { createTemporaryDatabase } from '../support/temporaryDatabase';

it('loads each town once when two processes start on an empty database', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);

  const pools = await Promise.all([1, 2].map(() => openDatabase(emptyDatabase.url)));
  onTestFinished(() => Promise.all(pools.map((pool) => pool.destroy())));

  expect(await pools[0]('towns').where({ town: 'Fairplay', state: 'CO' })).toHaveLength(1);
});

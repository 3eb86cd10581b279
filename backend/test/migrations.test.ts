import { expect, it, onTestFinished } from 'vitest';
import { createConnectionPool } from '../src/db/connection';
import { migrateDatabase } from '../src/db/migrate';
import { MIGRATIONS } from '../src/db/migrations';
import { openDatabase } from '../src/db/openDatabase';
import { selectThreads } from '../src/repositories/messageThreads';
import { createTemporaryDatabase } from './support/temporaryDatabase';

it('applies each migration once when three processes start on an empty database', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);

  const pools = await Promise.all([1, 2, 3].map(() => openDatabase(emptyDatabase.url)));
  onTestFinished(() => Promise.all(pools.map((pool) => pool.destroy())));

  const appliedNames = await pools[0]('knexMigrations').orderBy('id').pluck('name');
  expect(appliedNames).toEqual(MIGRATIONS.map(({ name }) => name));
});

// One incident with two messages in each of its threads.
const THREADS_OF_MIGRATION_005 = `
  insert into organizations (name, kind, base_lat, base_lng, dispatch_phone)
  values ('South Park Fire', 'agency', 39.2, -106, '7195550100');

  insert into users (org_id, name, email, role)
  select id, 'Dana Ruiz', 'dana@example.org', 'dispatcher' from organizations;

  insert into incidents (
    number, client_id, requesting_org_id, transport_org_id, created_by, type, mode, lat, lng,
    address, stakeholder, scene, contact, created_at, updated_at
  )
  select '270107-0001', 'request', org_id, org_id, id, 'scene', 'rotor', 39.2, -106,
    'Fairplay', '{}', '{}', '{}', now(), now()
  from users;

  insert into messages (
    incident_id, thread, thread_key, sequence, org_id, org_name, sender_id, sender_name, body,
    client_id, sent_at
  )
  select id, thread, thread_key, sequence, requesting_org_id, 'South Park Fire', created_by,
    'Dana Ruiz', thread || sequence, thread || sequence, sent_at
  from incidents, generate_series(1, 2) as sequence, lateral (values
    ('team', requesting_org_id::text, now()),
    ('transport', 'transport', now() - interval '1 minute')
  ) as threads (thread, thread_key, sent_at);

  insert into message_threads (org_id, incident_id, thread, last_message_id, last_sent_at)
  select org_id, incident_id, thread, id, sent_at from messages where sequence = 2`;

it('keeps the threads that were stored under migration 005', async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  onTestFinished(temporaryDatabase.drop);
  const database = createConnectionPool(temporaryDatabase.url);
  onTestFinished(() => database.destroy());
  await migrateDatabase(database, MIGRATIONS.slice(0, 5));
  await database.raw(THREADS_OF_MIGRATION_005);
  const reader = await database('users').first('id as userId', 'orgId');

  await migrateDatabase(database);

  expect((await selectThreads(database, reader, { limit: 50 })).items).toMatchObject([
    { incidentNumber: '270107-0001', thread: 'team', lastMessage: { body: 'team2' } },
    { incidentNumber: '270107-0001', thread: 'transport', lastMessage: { body: 'transport2' } },
  ]);
});

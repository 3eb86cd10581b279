import { getRounds, hashSync } from 'bcryptjs';
import { range } from 'es-toolkit';
import { Piscina } from 'piscina';
import { expect, it, vi } from 'vitest';
import {
  hashPassword,
  MAX_QUEUED_TASK_COUNT,
  verifyPassword,
} from '../../src/gateways/passwordPool';

it('hashes at cost 12', async () => {
  expect(getRounds(await hashPassword('ten letters'))).toBe(12);
});

it('compares against a full cost 12 hash when there is no stored hash', async () => {
  const runTask = vi.spyOn(Piscina.prototype, 'run');

  await verifyPassword('ten letters', null);

  expect(runTask.mock.lastCall[0].passwordHash).toMatch(/^\$2b\$12\$[./A-Za-z0-9]{53}$/);
});

it('refuses a password that matches only in its first 72 bytes', async () => {
  const password = 'x'.repeat(72);

  expect(await verifyPassword(`${password}y`, hashSync(password, 4))).toBe(false);
});

it('refuses the tasks that exceed the queue and completes the others', async () => {
  const passwordHash = hashSync('ten letters', 4);

  const results = await Promise.allSettled(
    range(MAX_QUEUED_TASK_COUNT + 10).map(() => verifyPassword('ten letters', passwordHash)),
  );

  expect(results[MAX_QUEUED_TASK_COUNT - 1].value).toBe(true);
  expect(results.at(-1).reason.code).toBe('SERVICE_UNAVAILABLE');
});

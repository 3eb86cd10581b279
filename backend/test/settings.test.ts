import { expect, it } from 'vitest';
import { readSettings } from '../src/config/settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://liftline@127.0.0.1/liftline',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Liftline <liftline@example.org>',
};

it('applies the documented defaults', () => {
  expect(readSettings({ ...ENVIRONMENT, PORT: '' })).toMatchObject({
    PORT: 3000,
    TIME_ZONE: 'UTC',
    TRUST_PROXY: 0,
    LOG_LEVEL: 'info',
  });
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://127.0.0.1/liftline'],
  ['JWT_SECRET', 'x'.repeat(31)],
  ['SMTP_URL', undefined],
  ['MAIL_FROM', 'Liftline'],
  ['PORT', 'http'],
  ['TIME_ZONE', 'Mountain'],
  ['TRUST_PROXY', 'yes'],
])('names %s when it is %s', (name, value) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});

import { describe, expect, it } from 'vitest';
import {
  organizationSettingsSchema,
  organizationUpdateSchema,
  setPasswordSchema,
  userUpdateSchema,
} from '../src';

function parseSetPassword(overrides) {
  return setPasswordSchema.safeParse({
    email: 'dana@example.org',
    code: 'AB01-CD23-EF45',
    password: 'ten letters',
    ...overrides,
  });
}

describe('verification code', () => {
  it.each([
    'AB01-CD23-EF45',
    ' ab01 cd23 ef45\n',
    'AB01–CD23—EF45',
    'ABOI-CD23-EF45',
    'abolcd23ef45',
  ])('normalizes %j', (code) => {
    expect(parseSetPassword({ code }).data.code).toBe('AB01CD23EF45');
  });

  it.each(['', 'AB01-CD23-EF4', 'AB01-CD23-EF456'])('rejects %j', (code) => {
    expect(parseSetPassword({ code }).error.issues).toMatchObject([
      { path: ['code'], message: 'Enter the 12-character code from your email' },
    ]);
  });
});

describe('new password', () => {
  it.each([
    ['9 characters', false, 'x'.repeat(9)],
    ['10 characters', true, 'x'.repeat(10)],
    ['5 characters of 2 UTF-16 units each', false, '🚁'.repeat(5)],
    ['72 bytes', true, 'é'.repeat(36)],
    ['73 bytes', false, `${'é'.repeat(36)}x`],
  ])('with %s is valid: %s', (_description, expected, password) => {
    expect(parseSetPassword({ password }).success).toBe(expected);
  });

  it('keeps surrounding spaces', () => {
    expect(parseSetPassword({ password: ' ten letters ' }).data.password).toBe(' ten letters ');
  });
});

it('drops email and orgId from a user update', () => {
  const update = userUpdateSchema.parse({ active: false, email: 'a@example.org', orgId: 'other' });

  expect(update).toEqual({ active: false });
});

it('requires all four organization settings', () => {
  const { issues } = organizationSettingsSchema.safeParse({}).error;

  expect(issues.map(({ path }) => path[0])).toEqual([
    'name',
    'baseLat',
    'baseLng',
    'dispatchPhone',
  ]);
});

it('drops kind from an organization update', () => {
  expect(organizationUpdateSchema.parse({ name: ' Summit Air ', kind: 'agency' })).toEqual({
    name: 'Summit Air',
  });
});

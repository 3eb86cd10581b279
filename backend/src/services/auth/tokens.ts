import { createSecretKey } from 'node:crypto';
import type { TokenClaims } from '@liftline/domain';
import { memoize } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import { ApiError } from '../../errors';
import { SESSION_LIFETIME_DAYS } from '../../repositories/sessions';

// jsonwebtoken verifies about 30 times faster with a KeyObject than with a string.
const getSecretKey = memoize((secret: string) => createSecretKey(secret, 'utf8'));

export function signToken(secret: string, claims: Omit<TokenClaims, 'iat' | 'exp'>): string {
  return jwt.sign(claims, getSecretKey(secret), {
    algorithm: 'HS256',
    expiresIn: `${SESSION_LIFETIME_DAYS}d`,
  });
}

export function verifyToken(secret: string, token: string): TokenClaims {
  try {
    return jwt.verify(token, getSecretKey(secret), { algorithms: ['HS256'] }) as TokenClaims;
  } catch {
    throw new ApiError('UNAUTHENTICATED', 'The bearer token is missing, invalid or expired');
  }
}

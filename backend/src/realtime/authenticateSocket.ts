import type { ErrorCode } from '@liftline/domain';
import type { ExtendedError } from 'socket.io';
import { ApiError } from '../errors';
import { authenticateToken } from '../services/auth/authenticateToken';
import type { ServiceContext } from '../services/context';
import type { ClientSocket } from './socketTypes';

/** A refused client receives `connect_error`, whose message is an API error code. */
export async function authenticateSocket(
  context: ServiceContext,
  socket: ClientSocket,
  next: (error?: ExtendedError) => void,
): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  try {
    const { actor } = await authenticateToken(context, typeof token === 'string' ? token : '');
    socket.data.actor = actor;
    next();
  } catch (error) {
    const code: ErrorCode = error instanceof ApiError ? error.code : 'SERVICE_UNAVAILABLE';
    next(new Error(code));
  }
}

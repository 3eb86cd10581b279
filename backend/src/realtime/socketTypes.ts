import type { ClientToServerEvents, ServerToClientEvents } from '@liftline/domain';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Actor } from '../repositories/sessions';

// A client can send any arguments, so handlers receive them as unknown and validate them.
type UntrustedClientEvents = Record<keyof ClientToServerEvents, (...args: unknown[]) => void>;

interface SocketData {
  actor: Actor;
}

export type SocketServer = Server<
  UntrustedClientEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
export type ClientSocket = Socket<
  UntrustedClientEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;

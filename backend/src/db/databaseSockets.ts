import { Socket } from 'node:net';

// Ends a single connection that lost its peer. It exceeds the pool's 30 s idle timeout and the
// duration of any statement of an API call.
const INACTIVITY_TIMEOUT_MS = 60_000;

/**
 * The TCP sockets of a server process to PostgreSQL. Destroying a socket is the only safe way to
 * abandon a query: pg's `query_timeout` returns the connection to the pool in mid-transaction.
 */
export interface DatabaseSockets {
  createSocket: () => Socket;
  /** Fails every query in progress. The pool and the listener then open new connections. */
  destroySockets: () => void;
}

export function trackDatabaseSockets(inactivityTimeoutMs = INACTIVITY_TIMEOUT_MS): DatabaseSockets {
  const sockets = new Set<Socket>();
  return {
    createSocket() {
      const socket = new Socket();
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
      return socket.setTimeout(inactivityTimeoutMs, () => socket.destroy());
    },
    destroySockets() {
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

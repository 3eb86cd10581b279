import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { describeError } from '../config/logger';
import type { ServiceContext } from '../services/context';
import { authenticateSocket } from './authenticateSocket';
import { handleConnection } from './handleConnection';
import { startNotificationListener } from './notificationListener';
import { relayNotification } from './relayNotification';
import { recheckSessions } from './socketSessions';
import type { SocketServer } from './socketTypes';

export async function startRealtime(httpServer: HttpServer, context: ServiceContext) {
  const { database, logger, settings } = context;
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
    // A client notices a silently dropped link after pingInterval + pingTimeout.
    pingInterval: 10_000,
    pingTimeout: 8000,
  });

  function logRecheckFailure(error: unknown) {
    logger.error('Socket session recheck failed', describeError(error));
  }

  async function resynchronizeSockets() {
    await recheckSessions(database, [...io.sockets.sockets.values()]);
    io.emit('sync:required');
  }

  io.use((socket, next) => void authenticateSocket(context, socket, next));
  io.on('connection', (socket) => {
    handleConnection(context, socket);
    // A revocation that was relayed during the handshake found this socket in no room.
    recheckSessions(database, [socket]).catch(logRecheckFailure);
  });

  const stopListener = await startNotificationListener({
    databaseUrl: settings.DATABASE_URL,
    onNotification: (notification) => {
      relayNotification(context, io, notification).catch((error: unknown) => {
        logger.error('Notification relay failed', {
          kind: notification.kind,
          ...describeError(error),
        });
      });
    },
    onReconnect: () => void resynchronizeSockets().catch(logRecheckFailure),
    onError: (error) =>
      logger.warn('Notification listener lost its connection', describeError(error)),
  });

  return {
    /** Disconnects every socket and closes `httpServer`, waiting for calls in progress. */
    async close() {
      await io.close();
      await stopListener();
    },
  };
}

import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { describeError } from '../config/logger';
import type { ServiceContext } from '../services/context';
import { authenticateSocket } from './authenticateSocket';
import { handleConnection } from './handleConnection';
import { startNotificationListener } from './notificationListener';
import { relayNotification } from './relayNotification';
import type { SocketServer } from './socketTypes';

export async function startRealtime(httpServer: HttpServer, context: ServiceContext) {
  const { logger, settings } = context;
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
    // A client notices a silently dropped link after pingInterval + pingTimeout.
    pingInterval: 10_000,
    pingTimeout: 8000,
  });
  io.use((socket, next) => void authenticateSocket(context, socket, next));
  io.on('connection', (socket) => handleConnection(context, socket));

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
    onReconnect: () => io.emit('sync:required'),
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

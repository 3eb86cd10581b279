import type { Server as HttpServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { ErrorCode } from '@liftline/domain';
import { Server } from 'socket.io';
import { describeError } from '../config/logger';
import type { DatabaseSockets } from '../db/databaseSockets';
import type { ServiceContext } from '../services/context';
import { authenticateSocket } from './authenticateSocket';
import { handleConnection } from './handleConnection';
import { startListenerOutage } from './listenerOutage';
import { createNotificationHandler } from './notificationHandler';
import { startNotificationListener } from './notificationListener';
import { createRefetchQueue } from './refetchQueue';
import { reloadSessions } from './socketSessions';
import type { ClientSocket, SocketServer } from './socketTypes';

// Several heartbeat intervals of the listener.
const OUTAGE_DETECTION_DELAY_MS = 1000;

export async function startRealtime(
  httpServer: HttpServer,
  context: ServiceContext,
  databaseSockets: DatabaseSockets,
) {
  const { database, logger, settings } = context;
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
    // A client notices a silently dropped link after pingInterval + pingTimeout.
    pingInterval: 10_000,
    pingTimeout: 8000,
  });
  const notificationHandler = createNotificationHandler(context, io);
  const waitForRefetchPermit = createRefetchQueue(database);
  // Defined while the listener is down.
  let endOutage: (() => void) | undefined;
  let outageCount = 0;

  function handleListenerDisconnect(error: unknown) {
    if (!endOutage) {
      endOutage = startListenerOutage(io);
      outageCount += 1;
      logger.warn('Notification listener lost its connection', describeError(error));
    }
  }

  async function handleListenerReconnect() {
    await reloadSessions(database, [...io.sockets.sockets.values()]);
    endOutage?.();
    endOutage = undefined;
    io.emit('sync:required');
    logger.info('Notification listener reconnected');
  }

  /** A revocation that was relayed during the handshake found `socket` in no room. */
  async function recheckNewSocket(socket: ClientSocket) {
    const previousOutageCount = outageCount;
    try {
      await reloadSessions(database, [socket]);
    } catch (error) {
      logger.error('Socket session recheck failed', describeError(error));
      await setTimeout(OUTAGE_DETECTION_DELAY_MS);
      // An unverified socket stays only through an outage, whose end rechecks every socket.
      if (outageCount === previousOutageCount) {
        socket.conn.close();
      }
    }
  }

  // Socket.IO's advice for saving memory: discard each connection's first HTTP request.
  io.engine.on('connection', (connection: { request: unknown }) => {
    connection.request = null;
  });
  io.use((socket, next) => void authenticateSocket(context, socket, next));
  io.use((_socket, next) =>
    next(endOutage ? new Error('SERVICE_UNAVAILABLE' satisfies ErrorCode) : undefined),
  );
  io.on('connection', (socket) => {
    handleConnection(context, socket, waitForRefetchPermit);
    void recheckNewSocket(socket);
  });

  const stopListener = await startNotificationListener({
    databaseUrl: settings.DATABASE_URL,
    databaseSockets,
    onNotification: (payload) => void notificationHandler.handlePayload(payload),
    onDisconnect: handleListenerDisconnect,
    onReconnect: handleListenerReconnect,
  });

  return {
    /** Also ends the relay. The listener's heartbeat continues for the calls in progress. */
    closeSockets() {
      notificationHandler.stopRelay();
      io.engine.close();
    },
    async stopListener() {
      endOutage?.();
      await stopListener();
    },
  };
}

import type { Server } from 'node:http';
import { once } from 'es-toolkit';
import { createApp } from './app';
import { createLogger } from './config/logger';
import type { ServerSettings } from './config/settings';
import { CONNECTION_TIMEOUT_MS } from './db/connection';
import { trackDatabaseSockets } from './db/databaseSockets';
import { openServerDatabase } from './db/openDatabase';
import type { Mailer } from './gateways/mailer';
import type { PushGateway, PushGatewayDependencies } from './gateways/pushGateway';
import { startJobs } from './jobs/startJobs';
import { trackBackgroundWork } from './lifecycle/backgroundWork';
import { createHttpServer } from './lifecycle/createHttpServer';
import { listenOnPort, trackHttpConnections } from './lifecycle/httpConnections';
import { startRealtime } from './realtime/startRealtime';
import type { ServiceContext } from './services/context';

export interface ApiServerOptions {
  settings: ServerSettings;
  mailer: Mailer;
  createPushGateway: (dependencies: PushGatewayDependencies) => PushGateway;
}

export interface ApiServer {
  httpServer: Server;
  port: number;
  /** Closes the sockets, and waits for the calls, alerts and emails in progress. */
  stop: () => Promise<void>;
}

export async function startApiServer({
  settings,
  mailer,
  createPushGateway,
}: ApiServerOptions): Promise<ApiServer> {
  const logger = createLogger(settings.LOG_LEVEL);
  const databaseSockets = trackDatabaseSockets();
  const database = await openServerDatabase(settings.DATABASE_URL, databaseSockets);
  const { trackGateway, waitUntilIdle } = trackBackgroundWork(database);
  const context: ServiceContext = {
    settings,
    logger,
    database,
    mailer: trackGateway(mailer),
    pushGateway: trackGateway(createPushGateway({ database, settings })),
  };

  const httpServer = createHttpServer(createApp(context));
  const stopHttpServer = trackHttpConnections(httpServer);
  const realtime = await startRealtime(httpServer, context, databaseSockets);
  const stopJobs = startJobs(context);

  const stop = once(async () => {
    logger.info('Server is stopping');
    await stopJobs();
    realtime.closeSockets();
    await stopHttpServer();
    await waitUntilIdle();
    // An unresponsive database never confirms that a connection has ended.
    const timeoutTimer = setTimeout(databaseSockets.destroySockets, CONNECTION_TIMEOUT_MS);
    await Promise.all([realtime.stopListener(), database.destroy()]);
    clearTimeout(timeoutTimer);
  });

  try {
    const port = await listenOnPort(httpServer, settings.PORT);
    logger.info('Server is listening', { port });
    return { httpServer, port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

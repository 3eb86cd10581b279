import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { createLogger } from './config/logger';
import type { ServerSettings } from './config/settings';
import { openDatabase } from './db/openDatabase';
import type { Mailer } from './gateways/mailer';
import type { PushGateway, PushGatewayDependencies } from './gateways/pushGateway';
import { startJobs } from './jobs/startJobs';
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
  stop: () => Promise<void>;
}

export async function startApiServer({
  settings,
  mailer,
  createPushGateway,
}: ApiServerOptions): Promise<ApiServer> {
  const logger = createLogger(settings.LOG_LEVEL);
  const database = await openDatabase(settings.DATABASE_URL);
  const pushGateway = createPushGateway({ database, settings });
  const context: ServiceContext = { settings, logger, database, mailer, pushGateway };

  const httpServer = createServer(createApp(context));
  const realtime = await startRealtime(httpServer, context);
  await once(httpServer.listen(settings.PORT), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  logger.info('Server is listening', { port });

  const stopJobs = startJobs(context);

  async function stop() {
    await stopJobs();
    await realtime.close();
    await database.destroy();
  }

  return { httpServer, port, stop };
}

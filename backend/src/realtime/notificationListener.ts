import { noop } from 'es-toolkit';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../db/connection';
import type { DatabaseSockets } from '../db/databaseSockets';
import { NOTIFICATION_CHANNEL } from '../repositories/notifications';

const RECONNECT_DELAY_MS = 250;
// The sum of the two bounds how long an API call waits for an unresponsive database.
const HEARTBEAT_INTERVAL_MS = 250;
export const HEARTBEAT_TIMEOUT_MS = 4000;

interface ListenerOptions {
  databaseUrl: string;
  databaseSockets: DatabaseSockets;
  onNotification: (payload: string) => void;
  /** Also runs after each failed reconnection. Notifications are lost until `onReconnect`. */
  onDisconnect: (error: unknown) => void;
  /** A rejection counts as a failed reconnection. */
  onReconnect: () => Promise<void>;
}

/**
 * Keeps one dedicated connection on LISTEN, whose heartbeat tells an unresponsive database from a
 * slow statement for the whole process. Returns the function that closes it.
 */
export async function startNotificationListener(
  options: ListenerOptions,
): Promise<() => Promise<void>> {
  const { createSocket, destroySockets } = options.databaseSockets;
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  /** LISTEN is idempotent, so it also serves as the heartbeat. */
  async function sendListen() {
    const timeoutTimer = setTimeout(destroySockets, HEARTBEAT_TIMEOUT_MS);
    await client.query(`listen ${NOTIFICATION_CHANNEL}`).finally(() => clearTimeout(timeoutTimer));
  }

  async function connectClient() {
    client = new pg.Client({
      connectionString: options.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      stream: createSocket,
    });
    // After a connection error the next heartbeat fails, which starts the reconnection.
    client.on('error', noop);
    client.on('notification', ({ payload = '' }) => options.onNotification(payload));
    await client.connect();
    await sendListen();
  }

  async function reconnectClient() {
    void client.end();
    await connectClient();
    await options.onReconnect();
  }

  function scheduleStep(runStep: () => Promise<void>, delayMs: number) {
    if (!isStopped) {
      timer = setTimeout(() => void runStep().then(scheduleHeartbeat, scheduleReconnect), delayMs);
    }
  }

  function scheduleHeartbeat() {
    scheduleStep(sendListen, HEARTBEAT_INTERVAL_MS);
  }

  function scheduleReconnect(error: unknown) {
    if (!isStopped) {
      options.onDisconnect(error);
      scheduleStep(reconnectClient, RECONNECT_DELAY_MS);
    }
  }

  await connectClient();
  scheduleHeartbeat();
  return async () => {
    isStopped = true;
    clearTimeout(timer);
    await client.end();
  };
}

import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../db/connection';
import { NOTIFICATION_CHANNEL, type Notification } from '../repositories/notifications';

const RECONNECT_DELAY_MS = 500;

interface ListenerOptions {
  databaseUrl: string;
  onNotification: (notification: Notification) => void;
  /** Notifications published while the connection was down are lost. */
  onReconnect: () => void;
  onError: (error: unknown) => void;
}

/** Keeps one dedicated connection on LISTEN. Returns the function that closes it. */
export async function startNotificationListener(
  options: ListenerOptions,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connectClient() {
    client = new pg.Client({
      connectionString: options.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('error', options.onError);
    client.on('notification', ({ payload }) => {
      if (payload) {
        options.onNotification(JSON.parse(payload) as Notification);
      }
    });
    await client.connect();
    await client.query(`listen ${NOTIFICATION_CHANNEL}`);
    client.once('end', scheduleReconnect);
  }

  function scheduleReconnect() {
    if (!isStopped) {
      reconnectTimer = setTimeout(
        () => void connectClient().then(options.onReconnect, scheduleReconnect),
        RECONNECT_DELAY_MS,
      );
    }
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}

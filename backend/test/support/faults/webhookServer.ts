import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Starts a receiver for `PUSH_WEBHOOK_URL` that closes with the test. */
export async function startWebhookServer(responseStatus: number | 'none' = 204) {
  const receivedAlerts: unknown[] = [];
  const server = createServer((request, response) => {
    json(request).then(
      (alert) => {
        receivedAlerts.push(alert);
        if (responseStatus !== 'none') {
          response.writeHead(responseStatus).end();
        }
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, receivedAlerts };
}

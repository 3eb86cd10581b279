import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { StartupError } from '../errors';

/** Resolves with the bound port, which differs from a `port` of 0. */
export async function listenOnPort(httpServer: Server, port: number): Promise<number> {
  try {
    await once(httpServer.listen(port), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot listen on port ${port} (${code}). Free it, or change PORT.`);
  }
  return (httpServer.address() as AddressInfo).port;
}

/**
 * Returns the function that stops listening, waits for the calls in progress and then destroys
 * every connection. `httpServer.close` alone waits for unused connections and unreachable phones.
 */
export function trackHttpConnections(httpServer: Server): () => Promise<void> {
  const sockets = new Set<Socket>();
  // Keyed by socket, because a pipelined response emits no `close` when its client disconnects.
  const responses = new Map<Socket, ServerResponse>();

  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => {
      sockets.delete(socket);
      responses.delete(socket);
    });
  });
  httpServer.on('request', ({ socket }, response) => {
    responses.set(socket, response);
    response.on('close', () => {
      if (responses.get(socket) === response) {
        responses.delete(socket);
      }
    });
  });

  return async () => {
    httpServer.close();
    while (responses.size > 0) {
      await Promise.all([...responses].map(finishResponse));
    }
    sockets.forEach((socket) => socket.destroy());
  };
}

function finishResponse([socket, response]: [Socket, ServerResponse]): Promise<void> {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close');
  }
  return new Promise((resolve) => {
    response.once('close', resolve);
    socket.once('close', () => resolve());
  });
}

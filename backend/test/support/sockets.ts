import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { getTestServer } from './testServer';

/** Connects a socket that closes with the test. Rejects with the server's `connect_error`. */
export function connectSocket(
  session: { token?: unknown },
  serverUrl = getTestServer().url,
): Promise<Socket> {
  const socket = io(serverUrl, {
    auth: { token: session.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForSocketEvent<Payload>(socket: Socket, eventName: string): Promise<Payload> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Returns an array that receives the payload of every later `eventName`. */
export function recordSocketEvents<Payload>(socket: Socket, eventName: string): Payload[] {
  const payloads: Payload[] = [];
  socket.on(eventName, (payload: Payload) => payloads.push(payload));
  return payloads;
}

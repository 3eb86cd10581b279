import { io } from 'socket.io-client';
import type { AppSocket } from './types';

export function createSocket(apiUrl: string, getToken: () => string): AppSocket {
  return io(apiUrl, {
    auth: (provideAuth) => provideAuth({ token: getToken() }),
    // Long polling would need sticky sessions in front of several server processes.
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: 4000,
    timeout: 10_000,
  });
}

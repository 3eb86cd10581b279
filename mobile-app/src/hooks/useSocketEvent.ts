import type { ServerToClientEvents } from '@liftline/domain';
import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';
import { useUserScope } from '@/providers/userScope';

type SocketEvents = ServerToClientEvents & { connect: () => void };

export function useSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  listener: (payload: Parameters<SocketEvents[Name]>[0]) => void,
): void {
  // Socket.IO's listener types do not resolve for a generic event name.
  const socket: Socket = useUserScope().socket;
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent: typeof listener = (payload) => handleEvent(payload);
    socket.on<string>(eventName, forwardEvent);
    return () => void socket.off<string>(eventName, forwardEvent);
  }, [socket, eventName]);
}

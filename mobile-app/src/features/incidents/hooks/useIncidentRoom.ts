import { useEffect } from 'react';
import { useUserScope } from '@/providers/userScope';

// The stack can hold one incident twice. The socket leaves the room with the last screen.
const screenCountByIncidentId = new Map<string, number>();

function changeScreenCount(incidentId: string, increment: number): number {
  const screenCount = (screenCountByIncidentId.get(incidentId) ?? 0) + increment;
  screenCountByIncidentId.set(incidentId, screenCount);
  return screenCount;
}

/** Receives the incident's aircraft positions while the caller is mounted. */
export function useIncidentRoom(incidentId: string): void {
  const { socket } = useUserScope();

  useEffect(() => {
    function joinRoom() {
      socket.emit('incident:join', { incidentId });
    }
    changeScreenCount(incidentId, 1);
    joinRoom();
    socket.on('connect', joinRoom);
    // A join fails while the server has no database, and this event follows the recovery.
    socket.on('sync:required', joinRoom);
    return () => {
      socket.off('connect', joinRoom);
      socket.off('sync:required', joinRoom);
      if (changeScreenCount(incidentId, -1) === 0) {
        socket.emit('incident:leave', { incidentId });
      }
    };
  }, [socket, incidentId]);
}

import { EventEmitter } from 'node:events';
import type { ClientToServerEvents, RefetchPriority } from '@liftline/domain';

const RECONNECTION_DELAY_MS = 1000;

/** Returns the socket's rooms, or undefined if the server is unreachable. Throws if it is refused. */
type PerformHandshake = () => string[] | undefined;

/** The part of a Socket.IO client that the app uses, with the documented reconnection rules. */
export class FakeSocket {
  connected = false;
  /** True while the socket is connected or will reconnect by itself. */
  active = false;
  rooms = new Set<string>();
  readonly io = new EventEmitter();
  private readonly emitter = new EventEmitter();
  private handshakeTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly performHandshake: PerformHandshake,
    private readonly waitForPermit: (priority: RefetchPriority) => Promise<void>,
  ) {}

  on(eventName: string, listener: (payload: unknown) => void): this {
    this.emitter.on(eventName, listener);
    return this;
  }

  off(eventName: string, listener: (payload: unknown) => void): this {
    this.emitter.off(eventName, listener);
    return this;
  }

  emit(eventName: keyof ClientToServerEvents, { incidentId }: { incidentId: string }): this {
    this.rooms[eventName === 'incident:join' ? 'add' : 'delete'](`incident:${incidentId}`);
    return this;
  }

  emitWithAck(_eventName: 'sync:permit', { priority }: { priority: RefetchPriority }) {
    return new Promise((resolve, reject) => {
      const rejectRequest = () => reject(new Error('socket has been disconnected'));
      this.emitter.once('disconnect', rejectRequest);
      void this.waitForPermit(priority).then(() => {
        this.emitter.off('disconnect', rejectRequest);
        resolve({ ok: true });
      });
    });
  }

  connect(): this {
    if (!this.active) {
      this.scheduleHandshake(0);
    }
    return this;
  }

  disconnect(): this {
    this.closeConnection('io client disconnect');
    return this;
  }

  closeConnection(
    reason: 'io client disconnect' | 'io server disconnect' | 'transport close',
  ): void {
    const shouldReconnect = this.active && reason === 'transport close';
    clearTimeout(this.handshakeTimer);
    this.active = false;
    this.rooms.clear();
    if (shouldReconnect) {
      this.scheduleHandshake(RECONNECTION_DELAY_MS);
    }
    if (this.connected) {
      this.connected = false;
      this.emitter.emit('disconnect', reason);
    }
  }

  /** Delivers a copy of `payload` asynchronously, as a network does. */
  deliverEvent(eventName: string, payload: unknown): void {
    const json = JSON.stringify(payload ?? null);
    setTimeout(() => this.connected && this.emitter.emit(eventName, JSON.parse(json)), 0);
  }

  private scheduleHandshake(delayMs: number): void {
    this.active = true;
    this.handshakeTimer = setTimeout(() => this.attemptHandshake(), delayMs);
  }

  private attemptHandshake(): void {
    let rooms;
    try {
      rooms = this.performHandshake();
    } catch (error) {
      this.active = false;
      this.emitter.emit('connect_error', error);
      return;
    }
    if (rooms) {
      this.rooms = new Set(rooms);
      this.connected = true;
      this.emitter.emit('connect');
    } else {
      this.scheduleHandshake(RECONNECTION_DELAY_MS);
      this.emitter.emit('connect_error', new Error('websocket error'));
    }
  }
}

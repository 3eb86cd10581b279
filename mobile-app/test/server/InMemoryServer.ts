import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorCode,
  type ErrorResponse,
  type RefetchPriority,
} from '@liftline/domain';
import express, { type Request, type Response } from 'express';
import { ZodError } from 'zod';
import type { AppSocket } from '@/adapters/types';
import { Database, RouteError, type EmitEvent } from './Database';
import { FakeSocket } from './FakeSocket';
import { ROUTES, type Route, type RouteRequest } from './routes';

/**
 * An error code is returned in place of the route's result. A `request` fault acts before the route
 * runs, and a `response` fault after it. A delay lasts until `clearFaults`.
 */
type Fault = ErrorCode | 'drop_request' | 'drop_response' | 'delay_request' | 'delay_response';

function buildErrorReply(code: ErrorCode) {
  const body: ErrorResponse = { error: { code, message: code } };
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], json: JSON.stringify(body) };
}

function runRoute(route: Route, request: RouteRequest): { status: number; json?: string } {
  const { incidents, messages, users } = request.database;
  const countRecords = () => incidents.length + messages.length + users.length;
  const previousCount = countRecords();
  try {
    const body = ROUTES[route](request);
    return body === undefined
      ? { status: 204 }
      : { status: countRecords() > previousCount ? 201 : 200, json: JSON.stringify(body) };
  } catch (error) {
    if (error instanceof RouteError) {
      return buildErrorReply(error.code);
    }
    return buildErrorReply(error instanceof ZodError ? 'VALIDATION_FAILED' : 'INTERNAL_ERROR');
  }
}

function isErrorCode(fault: Fault | undefined): fault is ErrorCode {
  return fault !== undefined && fault in HTTP_STATUS_BY_ERROR_CODE;
}

/** Serves the API over HTTP on a loopback port, and its events over fake sockets. */
export class InMemoryServer {
  /** While false, calls and socket handshakes fail as they do without a network. */
  isReachable = true;
  /** While true, sockets look connected but receive nothing. */
  areEventsDropped = false;
  /** While set, every socket handshake is refused with this code. */
  socketRefusalCode?: ErrorCode;
  /** Every call that reached the server, oldest first. */
  calls: { route: Route; input: unknown; token: string }[] = [];
  /** A `sync:permit` of these priorities is not acknowledged until `clearFaults`. */
  delayedPriorities: RefetchPriority[] = [];
  /** The priority of every `sync:permit`, oldest first. */
  requestedPriorities: RefetchPriority[] = [];
  readonly sockets: FakeSocket[] = [];

  readonly emitEvent: EmitEvent = (rooms, eventName, ...[payload]) => {
    for (const socket of this.areEventsDropped ? [] : this.sockets) {
      if (rooms.some((room) => socket.rooms.has(room))) {
        socket.deliverEvent(eventName, payload);
      }
    }
  };

  readonly database = new Database(this.emitEvent);

  private readonly faults = new Map<Route, Fault>();
  private readonly delayedCalls: { connection: Socket; resume: () => void }[] = [];
  private readonly delayedPermits: (() => void)[] = [];
  private readonly httpServer = createServer(this.createApp());

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  /** Counts the delayed calls whose client still waits. */
  get delayedCallCount(): number {
    return this.delayedCalls.filter(({ connection }) => !connection.destroyed).length;
  }

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  setFault(route: Route, fault: Fault): void {
    this.faults.set(route, fault);
  }

  /** Lets new calls of `route` through. Those already delayed stay delayed. */
  removeFault(route: Route): void {
    this.faults.delete(route);
  }

  /** Removes every fault and resumes the delayed calls and permits. */
  clearFaults(): void {
    this.faults.clear();
    this.delayedPriorities = [];
    this.delayedPermits.splice(0).forEach((grantPermit) => grantPermit());
    this.delayedCalls.splice(0).forEach(({ resume }) => resume());
  }

  /** Returns the query or body of each call of `route`, oldest first. */
  listInputs(route: Route): unknown[] {
    return this.calls.filter((call) => call.route === route).map(({ input }) => input);
  }

  createSocket(getToken: () => string): AppSocket {
    const performHandshake = () => {
      if (!this.isReachable) {
        return undefined;
      }
      if (this.socketRefusalCode) {
        throw new RouteError(this.socketRefusalCode);
      }
      const { user } = this.database.authenticateToken(getToken());
      return [`user:${user.id}`, `org:${user.orgId}`];
    };
    const socket = new FakeSocket(performHandshake, (priority) => this.waitForPermit(priority));
    this.sockets.push(socket);
    return socket as unknown as AppSocket;
  }

  private async waitForPermit(priority: RefetchPriority): Promise<void> {
    this.requestedPriorities.push(priority);
    if (this.delayedPriorities.includes(priority)) {
      await new Promise<void>((grantPermit) => this.delayedPermits.push(grantPermit));
    }
  }

  private createApp() {
    const app = express().use(express.json());
    for (const route of Object.keys(ROUTES) as Route[]) {
      const [method, path] = route.toLowerCase().split(' ') as [
        'get' | 'post' | 'put' | 'patch',
        string,
      ];
      app[method](path, (request, response) => this.handleCall(route, request, response));
    }
    return app;
  }

  private async handleCall(route: Route, request: Request, response: Response): Promise<void> {
    const fault = this.faults.get(route);
    const connection = request.socket;
    const delayCall = () =>
      new Promise<void>((resume) => this.delayedCalls.push({ connection, resume }));
    if (!this.isReachable || fault === 'drop_request') {
      connection.destroy();
      return;
    }

    const input: unknown = request.method === 'GET' ? { ...request.query } : request.body;
    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    this.calls.push({ route, input, token });
    if (fault === 'delay_request') {
      await delayCall();
    }
    const { status, json } = isErrorCode(fault)
      ? buildErrorReply(fault)
      : runRoute(route, { database: this.database, input, token, id: request.params.id });

    if (fault === 'delay_response') {
      await delayCall();
    }
    if (fault === 'drop_response') {
      connection.destroy();
    } else {
      response.status(status).type('json').end(json);
    }
  }
}

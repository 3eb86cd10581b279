import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

interface Connection {
  client: Socket;
  upstream: Socket;
  isSilent: boolean;
}

function destroyConnection({ client, upstream }: Connection): void {
  client.destroy();
  upstream.destroy();
}

function forwardData(connection: Connection, source: Socket, target: Socket): void {
  function handleEnd() {
    if (!connection.isSilent) {
      target.end();
    }
  }

  source.on('data', (chunk) => {
    if (!connection.isSilent) {
      target.write(chunk);
    }
  });
  source.on('end', handleEnd).on('close', handleEnd).on('error', noop);
}

/** Starts a TCP proxy in front of `databaseUrl` that closes with the test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const connections: Connection[] = [];
  let isSilent = false;
  // A connection that sends matching data is dropped.
  let dropPattern: RegExp | undefined;

  const proxyServer = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    const connection = { client, upstream, isSilent };
    connections.push(connection);
    client.on('data', (chunk) => {
      if (dropPattern?.test(chunk.toString())) {
        destroyConnection(connection);
      }
    });
    forwardData(connection, client, upstream);
    forwardData(connection, upstream, client);
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxyServer.close();
    connections.forEach(destroyConnection);
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxyServer.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    /** Drops every open connection, and each new one until `restoreService`. */
    dropConnections() {
      dropPattern = /^/;
      connections.forEach(destroyConnection);
    },
    dropQueries(pattern: RegExp) {
      dropPattern = pattern;
    },
    /** Discards all traffic, FIN and RST included, like a failed network link. */
    stopForwarding() {
      isSilent = true;
      connections.forEach((connection) => (connection.isSilent = true));
    },
    /** Applies to new connections. A silent one stays silent, as after a failover. */
    restoreService() {
      isSilent = false;
      dropPattern = undefined;
    },
  };
}

import { StartupError } from './errors';
import { startApiServer, type ApiServer, type ApiServerOptions } from './server';

// Above the timeouts of the database, the mailer and the push gateway. It ends a stalled upload.
const SHUTDOWN_TIMEOUT_MS = 25_000;

function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

function shutDownServer(server: ApiServer): void {
  setTimeout(
    () => exitWithError(`Calls were still in progress ${SHUTDOWN_TIMEOUT_MS} ms after the signal`),
    SHUTDOWN_TIMEOUT_MS,
  );
  server.stop().then(() => process.exit(0), exitWithError);
}

/** Runs the API server until SIGTERM or SIGINT. A `StartupError` is printed as one line. */
export async function runServerProcess(createOptions: () => ApiServerOptions): Promise<void> {
  try {
    const server = await startApiServer(createOptions());
    // npm forwards a signal that the process group has already received, so one can arrive twice.
    process.on('SIGTERM', () => shutDownServer(server));
    process.on('SIGINT', () => shutDownServer(server));
  } catch (error) {
    exitWithError(error);
  }
}

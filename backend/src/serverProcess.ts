import { StartupError } from './errors';
import { startApiServer, type ApiServerOptions } from './server';

/** Runs the API server until SIGTERM or SIGINT. A `StartupError` is printed as one line. */
export async function runServerProcess(createOptions: () => ApiServerOptions): Promise<void> {
  try {
    const server = await startApiServer(createOptions());
    process.once('SIGTERM', () => void server.stop());
    process.once('SIGINT', () => void server.stop());
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

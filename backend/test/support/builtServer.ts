// Runs the bundle in backend/dist, which globalSetup.ts builds once for the whole test run.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import type { SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { startSmtpServer } from './smtpServer';
import { createTemporaryDatabase } from './temporaryDatabase';

/** The process sees only `environment`, and is killed if it outlives the test. */
function spawnEntry(entryName: string, commandArguments: string[], environment: NodeJS.ProcessEnv) {
  const entryPath = fileURLToPath(new URL(`../../dist/${entryName}.js`, import.meta.url));
  const childProcess = spawn(process.execPath, [entryPath, ...commandArguments], {
    env: environment,
  });
  const exitCode = new Promise<number | null>((resolve) => childProcess.once('close', resolve));
  onTestFinished(async () => {
    childProcess.kill('SIGKILL');
    await exitCode;
  });
  return { childProcess, exitCode, stderr: text(childProcess.stderr) };
}

/** Creates an empty database and an SMTP server for one test, and the settings that name them. */
export async function createDeployment(smtpOptions?: SMTPServerOptions) {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const { mailSettings, receivedEmails } = await startSmtpServer(smtpOptions);
  const environment = { DATABASE_URL: database.url, JWT_SECRET: randomUUID(), ...mailSettings };
  return { environment, receivedEmails };
}

export async function runBuiltCli(commandArguments: string[], environment: NodeJS.ProcessEnv) {
  const { childProcess, exitCode, stderr } = spawnEntry('cli', commandArguments, environment);
  return {
    stdout: await text(childProcess.stdout),
    stderr: await stderr,
    exitCode: await exitCode,
  };
}

/** Resolves when the server listens, on a free port. `logLines` keeps receiving its stdout. */
export async function startBuiltServer(environment: NodeJS.ProcessEnv) {
  const { childProcess, exitCode, stderr } = spawnEntry('main', [], { PORT: '0', ...environment });
  const logLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server is listening')) {
        resolve((JSON.parse(line) as { port: number }).port);
      }
    });
    void stderr.then((output) =>
      reject(new Error(`The server exited before listening: ${output}`)),
    );
  });

  /** Resolves with the exit code, which is null if `signal` killed the process. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    childProcess.kill(signal);
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, logLines, stderr, stop };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { loadDevEnvironment } from '../dev/environment.ts';
import { resolveServerPath } from '../src/lib/paths.ts';

const SOURCE_ENTRY_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];
const START_LOG_PATTERN = /"port":(\d+),"msg":"server started"/;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry on a free loopback port. If it exits instead, rejects with its output as the message. */
export async function startServerProcess(environment: NodeJS.ProcessEnv, nodeArguments = SOURCE_ENTRY_ARGUMENTS) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: resolveServerPath('.'),
    env: { ...loadDevEnvironment(), LISTEN_ADDRESS: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
  });
  const closeEvent = once(child, 'close');

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    let port: string | undefined;
    function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      port ??= START_LOG_PATTERN.exec(output)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.once('close', (exitCode) => reject(Object.assign(new Error(output), { exitCode })));
  });

  return {
    url,
    pid: child.pid,
    getOutput: () => output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    request: (caller?: { token: string }) => supertest.agent(url).auth(caller?.token ?? '', { type: 'bearer' }),
    /** Resolves to the exit code. */
    async stop(signal: 'SIGTERM' | 'SIGKILL') {
      child.kill(signal);
      await closeEvent;
      return child.exitCode;
    },
  };
}

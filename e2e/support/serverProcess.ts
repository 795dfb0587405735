import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const BUILT_COMMAND = join(import.meta.dirname, '../../dist/server/cli.js');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  output(): string;
  /** Sends a signal and waits for the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The built server in a process of its own, on a free port unless `env` names one. */
export async function spawnServer(
  env: Record<string, string>,
  command = BUILT_COMMAND,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [command], {
    env: { PATH: process.env.PATH, PORT: '0', AUTH_RATE_LIMIT: '100000', ...env },
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        const address = /running at (\S+)\n/.exec((output += chunk))?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), (await exited)[0]);
  return { url, child, output: () => output, stop };
}

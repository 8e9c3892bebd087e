import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves once the process has exited. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs `node` with `nodeArguments`, and resolves once the process prints "listening at <url>". */
export async function startServerProcess(
  nodeArguments: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...settings, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const listeningUrl = /listening at (http:[\d/.:]+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    void exited.then(([code]) => reject(new Error(`node ${nodeArguments.join(' ')} exited with code ${code}`)));
  });

  return {
    url,
    pid: Number(child.pid),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

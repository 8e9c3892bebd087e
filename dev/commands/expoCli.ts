import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

/** Without these, the Expo CLI needs the internet. */
const OFFLINE_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(expoArguments: string[], settings: NodeJS.ProcessEnv = {}): ChildProcess {
  return spawn(process.execPath, [resolvePackageFile('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...OFFLINE_SETTINGS, ...process.env, ...settings },
  });
}

/** Runs the Expo CLI and makes its exit code this process's own. */
export async function runExpo(expoArguments: string[], settings?: NodeJS.ProcessEnv): Promise<void> {
  const expoProcess = spawnExpo(expoArguments, settings);
  process.on('SIGTERM', () => expoProcess.kill());
  const [exitCode] = await once(expoProcess, 'exit');
  process.exitCode = exitCode ?? 1;
}

/** Skia runs in a browser through CanvasKit, which the web build serves from dev/public. */
export function copyCanvasKit(): void {
  mkdirSync('dev/public', { recursive: true });
  copyFileSync(resolvePackageFile('canvaskit-wasm/bin/full/canvaskit.wasm'), 'dev/public/canvaskit.wasm');
}

export function getWebServerArguments(port: number): string[] {
  return ['start', '--localhost', '--port', String(port), '--web', 'dev'];
}

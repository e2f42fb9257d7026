import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs an entry point in a child process that sees only `environment` and the PostgreSQL credentials. */
export function spawnEntry(entryPath: string, environment: Record<string, string>) {
  const { HOME, PGPASSWORD } = process.env;
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: PACKAGE_DIRECTORY,
    env: { HOME, PGPASSWORD, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += String(chunk)));
  const exitCode = once(child, 'close').then(([code]) => code as number);
  onTestFinished(() => void child.kill('SIGKILL'));

  return {
    exitCode,
    getOutput: () => output,
    waitForOutput: (pattern: RegExp) => vi.waitUntil(() => pattern.exec(output), { timeout: 45_000 }),
    terminate() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './paths';

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Ends the command with a message and no stack trace. */
export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a program of an installed package, such as `tsc` of `typescript`, and ends the command if it fails. */
export async function runProgram(
  packageName: string,
  [program, ...args]: string[],
  { cwd = ROOT, env }: RunOptions = {},
): Promise<void> {
  const folder = join(ROOT, 'node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const script = join(folder, typeof bin === 'string' ? bin : bin[program]);
  const child = spawn(process.execPath, [script, ...args], {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const stop = (): boolean => child.kill();
  process.once('SIGTERM', stop);
  const [status] = await once(child, 'exit');
  process.off('SIGTERM', stop);
  if (status !== 0) fail(`${program} failed.`);
}

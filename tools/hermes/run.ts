import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { CACHE, ROOT } from '../support/paths';
import { bundleForHermes } from './bundle';
import { FINISHED } from './finish';

const BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const HERMES = join(
  ROOT,
  'node_modules/hermes-engine-cli',
  BINARIES[process.platform] ?? 'linux64-bin/hermes',
);

function chooseEngine(): string[] {
  if (spawnSync(HERMES, ['-version']).status === 0) return [HERMES, '-O', '-w', '-gc-max-heap=3GiB'];
  console.error('Hermes cannot run on this machine. Using `node --jitless`, whose timings differ from it.');
  return [process.execPath, '--jitless'];
}

const [program, ...flags] = chooseEngine();

/**
 * Bundles and runs a script that ends by calling `finish`, and resolves to whether it got there.
 * The bundle stays in `.cache/hermes`, where the lines of a stack trace can be looked up.
 */
export async function runOnHermes(
  name: string,
  entrySource: string,
  onLine: (line: string) => void,
): Promise<boolean> {
  const script = join(CACHE, 'hermes', `${name}.cjs`);
  await bundleForHermes(entrySource, script);
  const vm = spawn(program, [...flags, script], { stdio: ['ignore', 'pipe', 'inherit'] });
  let finished = false;
  createInterface(vm.stdout).on('line', (line) => {
    if (line === FINISHED) finished = true;
    else onLine(line);
  });
  const [status] = await once(vm, 'close');
  return finished && status === 0;
}

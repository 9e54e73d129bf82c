import { resolve } from 'node:path';

import { ROOT } from './paths';
import { runProgram } from './programs';

function orEverything(files: string[]): string[] {
  return files.length > 0 ? files.map((file) => resolve(file)) : [ROOT];
}

export function runEslint(files: string[]): Promise<void> {
  return runProgram('eslint', ['eslint', '--max-warnings=0', '--no-warn-ignored', ...orEverything(files)]);
}

export function runPrettier(mode: '--check' | '--write', files: string[]): Promise<void> {
  const flags = [mode, '--cache', '--ignore-unknown', '--log-level=warn'];
  return runProgram('prettier', ['prettier', ...flags, ...orEverything(files)]);
}

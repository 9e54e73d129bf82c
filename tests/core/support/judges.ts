import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { findOnPath } from '../../../tools/support/paths';

/** Other people's programs that read what the app exports. */
type Judge = 'admesh' | 'assimp' | 'ffmpeg' | 'ffprobe' | 'usdchecker';

/** For `test.skipIf`. A judge named in REQUIRED_JUDGES is never skipped, so its absence fails the test. */
export function lacks(judge: Judge) {
  return !findOnPath(judge) && !process.env.REQUIRED_JUDGES?.split(' ').includes(judge);
}

/** Runs a judge and returns what it printed. Throws if it is missing or exits with an error. */
export function runJudge(judge: Judge, args: string[]) {
  const { error, status, stdout, stderr } = spawnSync(judge, args, { maxBuffer: 2 ** 29 });
  if (error) throw error;
  if (status !== 0) throw new Error(`${judge} exited with ${status}:\n${stdout}\n${stderr}`);
  return { text: stdout.toString(), bytes: stdout, errors: stderr.toString() };
}

/** Writes a file that lasts until the running test ends, and returns its path. */
export function temporaryFile(name: string, content: Uint8Array | string) {
  const folder = mkdtempSync(join(tmpdir(), 'sculpt-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

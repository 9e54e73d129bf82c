import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { APP, CACHE, ROOT } from '../support/paths';
import { fail, runProgram } from '../support/programs';

/** The stand-in sells Pro for nothing, so a release must never hold it. */
type BillingChoice = 'stand-in' | 'store';

/** Its product id, which survives minifying and compiling to bytecode. */
const STAND_IN_MARK = 'stand-in-pro';

const PLATFORMS = ['web', 'ios', 'android'];

/** The Hermes compiler is published for macOS and for x64 only. */
const CAN_COMPILE_BYTECODE = process.platform === 'darwin' || process.arch === 'x64';

export function runExpo(args: string[], billing: BillingChoice, env = {}): Promise<void> {
  return runProgram('expo', ['expo', ...args], {
    cwd: APP,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', BROWSER: 'none', EXPO_PUBLIC_BILLING: billing, ...env },
  });
}

function runExport(platform: string, folder: string, billing: BillingChoice): Promise<void> {
  const args = ['export', '--platform', platform, '--output-dir', folder];
  // Relative addresses let the web app run from any folder of a server.
  if (platform === 'web') return runExpo(args, billing, { WEB_BASE_URL: '.' });
  if (CAN_COMPILE_BYTECODE) return runExpo(args, billing);
  console.error(`The Hermes compiler cannot run here, so the ${platform} bundle stays JavaScript.`);
  return runExpo([...args, '--no-bytecode'], billing);
}

/** A test build must hold the stand-in, which proves that the search would find it in a release. */
async function exportApp(platform: string, folder: string, billing: BillingChoice): Promise<void> {
  await runExport(platform, folder, billing);
  const holdsStandIn = sourceFiles(folder).some((file) => readFileSync(file).includes(STAND_IN_MARK));
  if (holdsStandIn === (billing === 'stand-in')) return;
  rmSync(folder, { recursive: true });
  fail(`The ${platform} build ${holdsStandIn ? 'holds' : 'lacks'} the stand-in Billing, so it was deleted.`);
}

/** Writes `dist/PLATFORM` for each of the given platforms, or for all three. */
export async function buildRelease(platforms: string[]): Promise<void> {
  for (const platform of platforms.length > 0 ? platforms : PLATFORMS) {
    if (!PLATFORMS.includes(platform)) fail(`No such platform. Choose from: ${PLATFORMS.join(', ')}`);
    await exportApp(platform, join(ROOT, 'dist', platform), 'store');
  }
}

const NOT_SOURCE = /^(\..*|node_modules|ios|android|.*\.tsbuildinfo)$/;

function sourceFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : join(folder, entry.name),
    );
}

function hashSources(): string {
  const files = [
    join(ROOT, 'pnpm-lock.yaml'),
    ...['packages', 'assets'].flatMap((x) => sourceFiles(join(ROOT, x))),
  ];
  return files
    .reduce((sum, file) => sum.update(file).update(readFileSync(file)), createHash('sha1'))
    .digest('hex');
}

/** Builds the web app with the stand-in Billing, unless it is up to date, and returns its folder. */
export async function buildForTests(): Promise<string> {
  const folder = join(CACHE, 'web');
  const stamp = join(folder, 'sources.sha1');
  const hash = hashSources();
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== hash) {
    await exportApp('web', folder, 'stand-in');
    writeFileSync(stamp, hash);
  }
  return folder;
}

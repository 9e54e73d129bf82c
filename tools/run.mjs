// The entry of every npm script. It is plain JavaScript because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const lockfile = join(root, 'pnpm-lock.yaml');

/** Runs a command unless it already succeeded with these very inputs. Its output goes to stderr. */
function runOnce(name, inputs, command) {
  const stamp = join(root, 'node_modules', `.${name}-stamp`);
  const hash = inputs
    .reduce((sum, file) => sum.update(readFileSync(file)), createHash('sha256'))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, hash);
}

const { packageManager } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
// The explicit log level keeps failures visible under `npm run -s`.
runOnce(
  'install',
  [lockfile],
  `npx --yes ${packageManager} install --frozen-lockfile --prefer-offline --prod=false --loglevel=info`,
);

// Each script in tools/generate turns an installed library into files that git ignores.
const generators = join(root, 'tools/generate');
for (const name of existsSync(generators) ? readdirSync(generators) : []) {
  runOnce(name, [lockfile, join(generators, name)], `node --import tsx tools/generate/${name}`);
}

const [entry] = process.argv.splice(2, 1);
if (entry) {
  await import('tsx');
  // npm starts scripts at the root, but paths in the arguments are relative to where they were typed.
  process.chdir(process.env.INIT_CWD ?? root);
  await import(pathToFileURL(join(root, entry)).href);
}
